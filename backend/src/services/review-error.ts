import type { ErrorCode } from '@nursing/shared/review';

/** A failure that the client is told about. Its message never holds user text. */
export class ReviewError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
