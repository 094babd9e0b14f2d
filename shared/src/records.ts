import { TRACKS } from './bank';
import { VERDICTS } from './rubric';
import { flag, type Infer, listOf, number, oneOf, optional, orNull, shape, text, time } from './shape';

/** What the device stores. Times are ISO 8601 in UTC, so they sort as text. */

const texts = listOf(text);

export const isProfile = shape({
  track: oneOf(TRACKS),
  specialty: orNull(text),
  disclaimerAcceptedAt: time,
  /** "HH:mm". */
  reminderTime: orNull(text),
  ratingAsked: flag,
});
export type Profile = Infer<typeof isProfile>;

/** What decides which questions suit a user. */
export type Audience = Pick<Profile, 'track' | 'specialty'>;

const isFailure = oneOf([
  'timeout',
  'unreachable',
  'server',
  'unusable',
  'busy',
  'daily_cap',
  'unavailable',
  'preparing',
  'receipt',
  'interrupted',
]);
export type Failure = Infer<typeof isFailure>;

const evidence = orNull(text);
const scored = {
  criterionId: text,
  score: number,
  /** The coach's verdicts, or her own ticks. Records of format 1 have none. */
  points: optional(listOf(shape({ text, verdict: oneOf(VERDICTS), evidence }))),
};

const isSelfRated = shape(scored);
export type SelfRated = Infer<typeof isSelfRated>;

export const isAttempt = shape({
  id: text,
  questionId: text,
  /** The prompt and rubric are kept as they were graded, whatever later happens to the track or the bank. */
  prompt: text,
  rubric: listOf(shape({ id: text, label: text, description: text, weight: number })),
  text,
  status: oneOf(['draft', 'submitted', 'graded', 'failed']),
  failure: orNull(isFailure),
  score: orNull(number),
  criterionScores: listOf(shape({ ...scored, evidence })),
  worked: texts,
  improve: texts,
  rewrite: orNull(text),
  /** The graded attempt whose rewrite began this one. */
  rewriteOf: orNull(text),
  safetyConcern: orNull(text),
  selfRating: orNull(listOf(isSelfRated)),
  flagged: flag,
  source: oneOf(['practice', 'daily', 'mock']),
  createdAt: time,
  /** When it was last edited, sent or rated. */
  updatedAt: time,
});
export type Attempt = Infer<typeof isAttempt>;

/** Her own best answer to a question: a copy, which no draft can change. */
export const isKeptAnswer = shape({
  questionId: text,
  prompt: text,
  text,
  /** Null until she edits the cues that come from her sentences. */
  cues: orNull(texts),
  keptAt: time,
  rehearsedAt: orNull(time),
});
export type KeptAnswer = Infer<typeof isKeptAnswer>;

export const isStarStory = shape({
  id: text,
  title: text,
  situation: text,
  task: text,
  action: text,
  result: text,
  tags: texts,
  updatedAt: time,
});
export type StarStory = Infer<typeof isStarStory>;

export const isSavedQuestion = shape({ questionId: text, savedAt: time });

export const isMockSession = shape({
  id: text,
  title: text,
  questionIds: texts,
  /** One for each question. A skipped question's id has no attempt. */
  attemptIds: texts,
  /** By position. A question without an entry has had no time yet. */
  secondsSpent: listOf(number),
  /** Set while the timer runs for the question at `position`. */
  runningSince: optional(time),
  position: number,
  timed: flag,
  startedAt: time,
  lastActiveAt: time,
  endedAt: orNull(time),
  status: oneOf(['active', 'finished', 'abandoned']),
});
export type MockSession = Infer<typeof isMockSession>;

export const isDailyState = shape({
  /** "YYYY-MM-DD" on the device's calendar. */
  date: time,
  questionId: text,
  /** An answer was sent in time, so the day stays open until it is completed. */
  answerSent: optional(flag),
  completed: flag,
  streak: number,
});
export type DailyState = Infer<typeof isDailyState>;

export const isEntitlement = shape({
  isPro: flag,
  purchasedAt: orNull(time),
  introReviewsUsed: number,
  /** "YYYY-MM" in the device's time. */
  monthKey: text,
  monthlyReviewsUsed: number,
  /** Pro was restored this month, and the server has yet to say how much of it is used. */
  isMonthUncounted: optional(flag),
});
export type Entitlement = Infer<typeof isEntitlement>;

export type ById<Value> = Readonly<Record<string, Value>>;
