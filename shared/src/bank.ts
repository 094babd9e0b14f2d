export const TRACKS = ['student', 'newGrad', 'residency', 'experienced'] as const;
export type Track = (typeof TRACKS)[number];

export const CATEGORIES = ['common', 'behavioral', 'clinical', 'ethics', 'specialty'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Criterion {
  id: string;
  label: string;
  description: string;
  weight: number;
}

export interface BankCriterion extends Criterion {
  /** Each point of the description as a plain question. These are never sent for grading. */
  asks: string[];
  /** The whole description and asks of each track whose level adds to the common ones. */
  trackDescriptions?: Partial<Record<Track, string>>;
  trackAsks?: Partial<Record<Track, string[]>>;
}

export interface Question {
  id: string;
  category: Category;
  packId: string | null;
  tracks: Track[];
  prompt: string;
  /** What people type to find it. */
  keywords: string[];
  /** The one place of work, outside the packs, where it is asked. */
  setting?: string;
  model: string;
  /** For each track that the common `model` does not suit. */
  trackModels?: Partial<Record<Track, string>>;
  sharper: string;
  sharperMove: string;
  /** Each is a trap, then `PANEL_HEARS`, then what the panel hears. */
  avoid: string[];
  studentVersion: string;
  newGradVersion: string;
  residencyVersion: string;
  experiencedVersion: string;
  makeover: { weak: string; improved: string };
  rubric: BankCriterion[];
  isPremium: boolean;
  isSample: boolean;
}

export const PANEL_HEARS = ' The panel hears: ';

/** The questions that have a set place in an interview. */
export const OPENING_ID = 'tell-me-about-yourself';
export const WHY_SPECIALTY_ID = 'why-this-unit';
export const CLOSING_ID = 'questions-for-the-panel';

export interface Pack {
  id: string;
  title: string;
  /** What a profile stores as its specialty. */
  specialty: string;
  isPremium: boolean;
  questionIds: string[];
  /** Its own form of `WHY_SPECIALTY_ID`. */
  whyId: string;
}

export interface ResumeSection {
  title: string;
  tips: string[];
}

export interface ConfidenceScript {
  moment: string;
  say: string;
  why: string;
}

export interface Bank {
  version: string;
  questions: Question[];
  packs: Pack[];
  paths: Record<Track, string[]>;
  resumeTips: ResumeSection[];
  confidenceScripts: ConfidenceScript[];
}

/** The free Model answer that this track could give. */
export function modelFor(question: Question, track: Track): string {
  return question.trackModels?.[track] ?? question.model;
}

export function roleVersion(question: Question, track: Track): string {
  return question[`${track}Version`];
}

/** What lists and rules need of a question. */
export type QuestionSummary = Pick<
  Question,
  'id' | 'category' | 'packId' | 'tracks' | 'prompt' | 'setting' | 'isSample'
>;

/** The bank without its coaching text: small enough to load with the first screen. */
export interface Catalog extends Pick<Bank, 'version' | 'packs' | 'paths'> {
  questions: QuestionSummary[];
}

export function catalogOf({ version, questions, packs, paths }: Bank): Catalog {
  return {
    version,
    packs,
    paths,
    questions: questions.map(({ id, category, packId, tracks, prompt, setting, isSample }) => ({
      id,
      category,
      packId,
      tracks,
      prompt,
      setting,
      isSample,
    })),
  };
}
