import type { InferType } from 'yup';
import type { reportSchema } from './review-schema';

/** Why feedback can be reported: the value that is sent, and its label. */
export const REPORT_REASONS = {
  unsafe: 'Unsafe or wrong clinical advice',
  invented: 'It made up something about me',
  unfair: 'The score is unfair',
  offensive: 'Offensive or inappropriate',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASONS;

export type Report = InferType<typeof reportSchema>;
