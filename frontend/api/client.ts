import { type AxiosInstance, create } from 'axios';
import { REVIEW_TIMEOUT_MS } from '@nursing/shared/review';
import { API_URL } from '@/device/config';

let instance: AxiosInstance | undefined;

/** Made on first use, so that the first screen does not wait for axios. */
export function client(): AxiosInstance {
  instance ??= create({ baseURL: API_URL, timeout: REVIEW_TIMEOUT_MS });
  return instance;
}

/** Whether the server that serves the web build accepts local purchases. */
export async function fetchIsPreview(): Promise<boolean> {
  const { data } = await client().get<{ preview?: unknown }>('/v1/preview');
  return data.preview === true;
}
