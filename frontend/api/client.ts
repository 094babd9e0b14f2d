import { create } from 'axios';
import { REVIEW_TIMEOUT_MS } from '@nursing/shared/review';
import { API_URL } from '@/device/config';

export const client = create({ baseURL: API_URL, timeout: REVIEW_TIMEOUT_MS });

/** Whether the server that serves the web build accepts local purchases. */
export async function fetchIsPreview(): Promise<boolean> {
  const { data } = await client.get<{ preview?: unknown }>('/v1/preview');
  return data.preview === true;
}
