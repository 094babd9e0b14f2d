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
const POINTS_IN_QUESTION = { least: 5, most: 9 };
const MOST_IN_CRITERION = { points: 4, fails: 3 };

type SourceCriterion = QuestionSource['rubric'][number];
type Level = keyof NonNullable<SourceCriterion['adds']>;

/** The levels that each track adds to the common points. None is a new grad's alone, so no higher track loses a basic. */
const LEVELS: Record<Track, Level[]> = {
  student: ['student'],
  newGrad: ['licensed'],
  residency: ['licensed', 'residency'],
  experienced: ['licensed', 'experienced'],
};

function wordingAt(source: SourceCriterion, levels: Level[]): Pick<BankCriterion, 'description' | 'asks'> {
  const parts = [source, ...levels.map((level) => source.adds?.[level])];
  const points = parts.flatMap((part) => part?.ten ?? []);
  const fails = parts.flatMap((part) => part?.fails ?? []);
  return {
    description: describeAnchors({ ten: points.map(({ point }) => point), zero: source.zero, fails }),
    asks: points.map(({ ask }) => ask),
  };
}

function toCriterion(source: SourceCriterion): BankCriterion {
  const { id, label, weight, adds } = source;
  const own = TRACKS.filter((track) => LEVELS[track].some((level) => adds?.[level])).map((track) => ({
    track,
    ...wordingAt(source, LEVELS[track]),
  }));
  return {
    id,
    label,
    weight,
    ...wordingAt(source, []),
    trackDescriptions: Object.fromEntries(own.map(({ track, description }) => [track, description])),
    trackAsks: Object.fromEntries(own.map(({ track, asks }) => [track, asks])),
  };
}

const asSentence = (text: string): string => (/[.!?]["']?$/.test(text) ? text : `${text}.`);

export function toQuestion(id: string, group: string, source: QuestionSource): Question {
  const category = CATEGORIES.find((name) => name === group && name !== 'specialty') ?? 'specialty';
  const { prompt, tracks, keywords, setting, model, sharper, sharperMove, versions, makeover } = source;
  const isSample = source.sample ?? false;
  return {
    id,
    category,
    packId: category === 'specialty' ? group : null,
    tracks,
    prompt,
    keywords,
    setting,
    model,
    trackModels: source.models,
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
    rubric: source.rubric.map(toCriterion),
    isPremium: !isSample,
    isSample,
  };
}

type Rule = [holds: boolean, mistake: string];

const areDistinct = (values: string[]): boolean => new Set(values).size === values.length;

function trackRules(question: Question, track: Track): Rule[] {
  const criteria = rubricFor(question, track).map((criterion) => ({
    ...criterion,
    ...readAnchors(criterion.description),
  }));
  const points = criteria.flatMap(({ ten }) => ten);
  const { least, most } = POINTS_IN_QUESTION;
  return [
    [
      points.length >= least && points.length <= most,
      `rubric: the ${track} track has ${points.length} points; it needs ${least} to ${most}`,
    ],
    [areDistinct(points), `rubric: the ${track} track has a point twice`],
    [criteria.some(({ fails }) => fails.length > 0), `rubric: no act fails the ${track} track outright`],
    ...criteria.flatMap(({ id, description, ten, fails }): Rule[] => {
      const over = `rubric: ${id}: the ${track} track has over`;
      return [
        [ten.length <= MOST_IN_CRITERION.points, `${over} ${MOST_IN_CRITERION.points} points`],
        [fails.length <= MOST_IN_CRITERION.fails, `${over} ${MOST_IN_CRITERION.fails} failing acts`],
        [description.length <= LIMITS.description, `${over} ${LIMITS.description} characters`],
      ];
    }),
  ];
}

/** The rules that span a question's fields, as "field: mistake". */
export function questionMistakes(question: Question): string[] {
  const { rubric } = question;
  const rules: Rule[] = [
    [weightsSumToOne(rubric), 'rubric: the weights must sum to 1'],
    [areDistinct(rubric.map(({ id }) => id)), 'rubric: the ids must be distinct'],
    [
      countWords(question.sharper) <= countWords(question.model) + SHARPER_EXTRA_WORDS,
      `sharper: is more than ${SHARPER_EXTRA_WORDS} words longer than model`,
    ],
    ...TRACKS.flatMap((track) => trackRules(question, track)),
  ];
  return rules.filter(([holds]) => !holds).map(([, mistake]) => mistake);
}
