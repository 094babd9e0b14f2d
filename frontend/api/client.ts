import { type AxiosInstance, create, isAxiosError } from 'axios';
import type { Report } from '@nursing/shared/report';
import { type ErrorReply, REVIEW_TIMEOUT_MS } from '@nursing/shared/review';
import { errorReplySchema } from '@nursing/shared/review-schema';
import { API_URL } from '@/device/config';

let instance: AxiosInstance | undefined;

/** Made on first use, so that the first screen does not wait for axios. */
export function client(): AxiosInstance {
  instance ??= create({ baseURL: API_URL, timeout: REVIEW_TIMEOUT_MS });
  return instance;
}

/** The server's own word on a failed request. Null if it gave none, as when a proxy answered in its place. */
export function refusalIn(error: unknown): ErrorReply['error'] | null {
  const body: unknown = isAxiosError(error) && error.response?.data;
  return errorReplySchema.isValidSync(body, { strict: true }) ? body.error : null;
}

/** Whether the server that serves the web build accepts local purchases. */
export async function fetchIsPreview(): Promise<boolean> {
  const { data } = await client().get<{ preview?: unknown }>('/v1/preview');
  return data.preview === true;
}

export async function postReport(report: Report): Promise<void> {
  await client().post('/v1/reports', report);
}
