import {
  type BankCriterion,
  CATEGORIES,
  PANEL_HEARS,
  type Question,
  type Track,
  TRACKS,
} from '@nursing/shared/bank';
import { LIMITS } from '@nursing/shared/review';
import { describeAnchors, readAnchors, rubricFor, weightsSumToOne } from '@nursing/shared/rubric';
import { countWords } from '@nursing/shared/text';
import type { QuestionSource } from './schema';

const SHARPER_EXTRA_WORDS = 15;

type SourceCriterion = QuestionSource['rubric'][number];

function describe({ ten = [], zero, fails = [] }: Pick<SourceCriterion, 'ten' | 'zero' | 'fails'>): string {
  return describeAnchors({ ten, zero: zero ?? null, fails });
}

function toCriterion(source: SourceCriterion, tracks: Track[]): BankCriterion {
  const { id, label, weight, byTrack } = source;
  if (!byTrack) return { id, label, description: describe(source), weight };
  const trackDescriptions = Object.fromEntries(
    TRACKS.map((track) => [track, describe(byTrack[track])]),
  ) as Record<Track, string>;
  // The model answer is written for a new grad wherever one is asked the question.
  const modelTrack = tracks.includes('newGrad') ? 'newGrad' : (tracks[0] ?? 'newGrad');
  return { id, label, description: trackDescriptions[modelTrack], weight, trackDescriptions };
}

const asSentence = (text: string): string => (/[.!?]["']?$/.test(text) ? text : `${text}.`);

export function toQuestion(id: string, group: string, source: QuestionSource): Question {
  const category = CATEGORIES.find((name) => name === group && name !== 'specialty') ?? 'specialty';
  const { prompt, tracks, model, sharper, sharperMove, versions, makeover } = source;
  const isSample = source.sample ?? false;
  return {
    id,
    category,
    packId: category === 'specialty' ? group : null,
    tracks,
    prompt,
    model,
    sharper,
    sharperMove,
    avoid: source.avoid.map(
      ({ trap, panelHears }) => asSentence(trap) + PANEL_HEARS + asSentence(panelHears),
    ),
    studentVersion: versions.student,
    newGradVersion: versions.newGrad,
    residencyVersion: versions.residency,
    experiencedVersion: versions.experienced,
    makeover,
    rubric: source.rubric.map((criterion) => toCriterion(criterion, tracks)),
    isPremium: !isSample,
    isSample,
  };
}

/** The rules that span a question's fields, as "field: mistake". */
export function questionMistakes(question: Question): string[] {
  const { rubric } = question;
  const rules: [boolean, string][] = [
    [weightsSumToOne(rubric), 'rubric: the weights must sum to 1'],
    [new Set(rubric.map(({ id }) => id)).size === rubric.length, 'rubric: the ids must be distinct'],
    [rubric.some(({ trackDescriptions }) => trackDescriptions), 'rubric: one criterion needs byTrack'],
    [
      countWords(question.sharper) <= countWords(question.model) + SHARPER_EXTRA_WORDS,
      `sharper: is more than ${SHARPER_EXTRA_WORDS} words longer than model`,
    ],
    ...TRACKS.flatMap((track): [boolean, string][] => {
      const descriptions = rubricFor(question, track).map(({ description }) => description);
      return [
        [
          descriptions.some((text) => readAnchors(text).fails.length > 0),
          `rubric: no act fails the ${track} track outright`,
        ],
        [
          descriptions.every((text) => text.length <= LIMITS.description),
          `rubric: a criterion's ${track} wording is over ${LIMITS.description} characters`,
        ],
      ];
    }),
  ];
  return rules.filter(([holds]) => !holds).map(([, mistake]) => mistake);
}
