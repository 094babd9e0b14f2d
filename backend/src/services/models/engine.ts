/** What the model reads before every question and task of one review, so that an engine can cache it. */
export interface Reading {
  instructions: string;
  /** How the questions are meant, for an engine that asks them all in one request. */
  guidance?: string;
  /** Worked examples for a small model. An engine that cannot cache them leaves them out. */
  examples?: readonly { request: string; reply: string }[];
  material: string;
  /** How many passages the material has, numbered from [1], for a verdict to point at. */
  passages?: number;
  /** The examples' words for yes and no, where they are not Yes and No. */
  labels?: readonly [yes: string, no: string];
  /** Each verdict is to come with its `logits`. */
  isProbed?: boolean;
}

/** The reply to one yes-or-no question. */
export interface Verdict {
  /** ln(P(yes) / P(no)), before calibration. */
  logOdds: number;
  /** The passage, from 0, that comes closest to making it a yes. */
  passage: number | null;
  /** The logits of a fixed spread of tokens, from an engine that can see them. */
  logits?: number[];
}

export interface WritingTask {
  task: string;
  maxTokens: number;
  /** Words that the reply starts with, on an engine that can set them. They are not returned. */
  opening?: string;
  /** Sees the reply as it grows, and ends it early by returning true. */
  isDone?: (written: string) => boolean;
}

/** A language model, in this process or behind a server. Failures are `ReviewError`s. */
export interface Engine {
  /** How many reviews it can work on at once. */
  readonly lanes: number;
  /** The longest answer that it can read and check inside the deadline, where that is a limit. */
  readonly mostWords?: number;
  /** The model's architecture and width, where they are known. */
  readonly family?: string;
  ask(reading: Reading, questions: readonly string[], signal: AbortSignal): Promise<Verdict[]>;
  write(reading: Reading, task: WritingTask, signal: AbortSignal): Promise<string>;
  /** Why it cannot serve just now, or null. */
  fault(): Promise<string | null>;
  close(): Promise<void>;
}

export { ModelSetupError } from '../model-file/setup-error';
