import type { Criterion, Track } from './bank';
import type { GradedCriterion } from './review';
import type { CriterionScore } from './rubric';

/** What the device stores. Times are ISO 8601 in UTC, so they sort as text. */

export interface Profile {
  track: Track;
  specialty: string | null;
  disclaimerAcceptedAt: string;
  /** "HH:mm". */
  reminderTime: string | null;
  ratingAsked: boolean;
}

/** What decides which questions suit a user. */
export type Audience = Pick<Profile, 'track' | 'specialty'>;

export const FAILURES = [
  'timeout',
  'unreachable',
  'server',
  'unusable',
  'busy',
  'unavailable',
  'receipt',
  'interrupted',
] as const;
export type Failure = (typeof FAILURES)[number];

export interface Attempt {
  id: string;
  questionId: string;
  /** The prompt and rubric are kept as they were graded, whatever later happens to the track or the bank. */
  prompt: string;
  rubric: Criterion[];
  text: string;
  status: 'draft' | 'submitted' | 'graded' | 'failed';
  failure: Failure | null;
  score: number | null;
  criterionScores: GradedCriterion[];
  worked: string[];
  improve: string[];
  rewrite: string | null;
  safetyConcern: string | null;
  selfRating: CriterionScore[] | null;
  flagged: boolean;
  source: 'practice' | 'daily' | 'mock';
  createdAt: string;
  /** When it was last edited, sent or rated. */
  updatedAt: string;
}

export interface StarStory {
  id: string;
  title: string;
  situation: string;
  task: string;
  action: string;
  result: string;
  tags: string[];
  updatedAt: string;
}

export interface SavedQuestion {
  questionId: string;
  savedAt: string;
}

export interface MockSession {
  id: string;
  title: string;
  questionIds: string[];
  /** One for each question. A skipped question's id has no attempt. */
  attemptIds: string[];
  position: number;
  timed: boolean;
  startedAt: string;
  lastActiveAt: string;
  endedAt: string | null;
  status: 'active' | 'finished' | 'abandoned';
}

export interface DailyState {
  /** "YYYY-MM-DD" on the device's calendar. */
  date: string;
  questionId: string;
  completed: boolean;
  streak: number;
}

export type ById<Value> = Readonly<Record<string, Value>>;
