import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ModelSetupError } from './setup-error';

/** The hub does not have a file, or will not give it to this caller. */
export class HubRefusal extends ModelSetupError {
  static readonly statuses = [401, 403, 404];

  constructor(name: string, status: number) {
    super(`The model hub refused ${name} with status ${status}.`);
  }
}

/** A failure that may pass. */
export class Setback extends Error {}

export interface HubRequest {
  /** What errors call it. */
  name: string;
  address: string;
  signal: AbortSignal;
}

export interface Connection {
  status: number;
  headers: Headers;
  /** The body's next bytes, or undefined at its end. */
  next(): Promise<Uint8Array | undefined>;
  close(): void;
}

const SILENCE_SECONDS = 30;
/** A hub that has never answered is given up on sooner than one that breaks off. */
const PAUSES_MS = { firstContact: [250, 1000], later: [250, 1000, 4000, 15_000, 40_000] };

export const hubAddress = (): string =>
  (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/?$/, '/');

/** `HF_TOKEN`, or the login that the hub's own tools saved. */
export async function hubToken(): Promise<string | undefined> {
  const { HF_TOKEN, HF_TOKEN_PATH, HF_HOME, XDG_CACHE_HOME } = process.env;
  const home = HF_HOME || path.join(XDG_CACHE_HOME || path.join(homedir(), '.cache'), 'huggingface');
  const token =
    HF_TOKEN || (await readFile(HF_TOKEN_PATH || path.join(home, 'token'), 'utf8').catch(() => ''));
  return token.trim() || undefined;
}

export async function connect(
  { name, address, signal }: HubRequest,
  init: RequestInit = {},
): Promise<Connection> {
  const closing = new AbortController();
  const seconds = Number(process.env.HF_HUB_DOWNLOAD_TIMEOUT) || SILENCE_SECONDS;
  function unlessSilent<Value>(waiting: Promise<Value>): Promise<Value> {
    const timer = setTimeout(() => closing.abort(new Setback('the hub stopped answering')), seconds * 1000);
    return waiting.finally(() => clearTimeout(timer));
  }
  const token = await hubToken();
  const { status, headers, body } = await unlessSilent(
    fetch(hubAddress() + address, {
      ...init,
      headers: { ...init.headers, ...(token && { authorization: `Bearer ${token}` }) },
      signal: AbortSignal.any([signal, closing.signal]),
    }),
  );
  if (status >= 400) {
    closing.abort();
    throw HubRefusal.statuses.includes(status)
      ? new HubRefusal(name, status)
      : new Setback(`the hub answered ${status}`);
  }
  const reader = body?.getReader();
  return {
    status,
    headers,
    next: async () => reader && (await unlessSilent(reader.read())).value,
    close: () => closing.abort(),
  };
}

/** Makes an attempt until it works, fails with a `ModelSetupError`, or has had all its pauses. */
export async function persist<Value>(
  request: HubRequest,
  attempt: () => Promise<Value>,
  [pause, ...pauses]: number[] = PAUSES_MS.later,
): Promise<Value> {
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof ModelSetupError) throw error;
    const reason = error instanceof Setback ? error.message : 'the hub could not be reached';
    if (!pause)
      throw new ModelSetupError(
        `The download of ${request.name} failed: ${reason}. It resumes at the next start.`,
      );
  }
  await sleep(pause, undefined, { signal: request.signal });
  return persist(request, attempt, pauses);
}

/** Makes sure that the hub serves an address, and gives its headers. */
export async function contactHub(request: HubRequest, init: RequestInit): Promise<Headers> {
  const { headers, close } = await persist(request, () => connect(request, init), PAUSES_MS.firstContact);
  close();
  return headers;
}
