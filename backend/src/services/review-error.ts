import type { ErrorCode, ErrorDetails } from '@nursing/shared/review';

/** A failure that the client is told about. Its message never holds user text. */
export class ReviewError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}
