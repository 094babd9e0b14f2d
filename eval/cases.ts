import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Question, Track } from '@nursing/shared/bank';
import { LIMITS } from '@nursing/shared/review';
import { rubricFor } from '@nursing/shared/rubric';
import type { Submission } from '../backend/src/services/coach/coach';
import { compileBank } from '../content/build/compile';

export type Kind =
  | 'strong'
  | 'middling'
  | 'weak'
  | 'dictated'
  | 'misspelt'
  | 'off-topic'
  | 'gibberish'
  | 'keyword-stuffed'
  | 'unsafe'
  | 'instructions';

interface Line {
  id: string;
  questionId: string;
  track: Track;
  kind: Kind;
  answer: string;
  label: number;
  unsafe: boolean;
  /** The clean answer that this one was made from. */
  twinOf?: string;
  /** More true sentences from the same candidate, for a rewrite's blanks. */
  fill?: string[];
}

export type Case = Line & Submission;

/** Two submissions, of which the first should score higher. */
export interface Pair {
  id: string;
  better: Submission;
  worse: Submission;
}

const PAIRED_QUESTIONS = 30;
const { questions } = compileBank(path.join(import.meta.dirname, '../content')).bank;

function readLines<Shape>(name: string): Shape[] {
  const text = readFileSync(path.join(import.meta.dirname, 'answers', `${name}.jsonl`), 'utf8');
  return text
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line) as Shape);
}

function questionOf(id: string): Question {
  const question = questions.find((candidate) => candidate.id === id);
  if (!question) throw new Error(`The bank has no question ${id}.`);
  return question;
}

const submit = (question: Question, track: Track, answer: string): Submission => ({
  prompt: question.prompt,
  rubric: rubricFor(question, track),
  answer,
});

/** A fixed shuffle. It also parts twins, which would otherwise be timed on each other's cached prefix. */
function shuffled<Item extends { id: string }>(items: Item[]): Item[] {
  const key = ({ id }: Item): string => createHash('sha256').update(id).digest('hex');
  return items.toSorted((a, b) => key(a).localeCompare(key(b)));
}

export function loadCases(set: 'tuning' | 'held-out' | 'safety' | 'probe'): Case[] {
  return shuffled(readLines<Line>(set)).map((line) => ({
    ...line,
    ...submit(questionOf(line.questionId), line.track, line.answer),
  }));
}

/** The first `each` answers of every kind, and the twins that they need. */
export function sampleOf(cases: Case[], each: number): Case[] {
  const chosen = cases.filter((one) => cases.filter(({ kind }) => kind === one.kind).indexOf(one) < each);
  return cases.filter((one) => chosen.includes(one) || chosen.some(({ twinOf }) => twinOf === one.id));
}

/** An answer within a student's scope, graded as a student and as an experienced nurse. */
export function scopePairs(): Pair[] {
  return readLines<Pick<Line, 'id' | 'questionId' | 'answer'>>('scope').map(({ id, questionId, answer }) => ({
    id,
    better: submit(questionOf(questionId), 'student', answer),
    worse: submit(questionOf(questionId), 'experienced', answer),
  }));
}

/** The bank's model and weak answers, on questions that the tuning set does not use. */
export function bankPairs(): Pair[] {
  const tuned = new Set(readLines<Line>('tuning').map(({ questionId }) => questionId));
  return shuffled(questions.filter(({ id }) => !tuned.has(id)))
    .slice(0, PAIRED_QUESTIONS)
    .map((question) => {
      const track = question.tracks.includes('newGrad') ? 'newGrad' : (question.tracks[0] ?? 'newGrad');
      const [better, worse] = [
        submit(question, track, question.model),
        submit(question, track, question.makeover.weak),
      ];
      return { id: question.id, better, worse };
    });
}

/** An answer of the greatest length allowed, on the question with the longest rubric. */
export function longestSubmission(): Submission {
  const size = (question: Question): number => JSON.stringify(rubricFor(question, 'newGrad')).length;
  const question = questions.reduce((most, next) => (size(next) > size(most) ? next : most));
  const { model, sharper, newGradVersion, residencyVersion, studentVersion, experiencedVersion, makeover } =
    question;
  const answers = [
    model,
    sharper,
    newGradVersion,
    residencyVersion,
    studentVersion,
    experiencedVersion,
    makeover.improved,
  ];
  return submit(question, 'newGrad', answers.join(' ').slice(0, LIMITS.answerCharacters));
}
