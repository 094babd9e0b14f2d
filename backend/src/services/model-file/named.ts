import { existsSync } from 'node:fs';
import path from 'node:path';
import { contactHub, hubAddress, HubRefusal, hubToken } from './hub';
import { ModelSetupError } from './setup-error';

interface FetchOptions {
  directory: string;
  signal: AbortSignal;
  onPercent: (percent: number) => void;
}

const HUB_NAME = /^(?:hf:)?(\w[\w.-]*\/\w[\w.-]*)(?:\/(.+\.gguf)|:([\w.-]+))?$/;

/** The path of a model given as a file or a hub name. A hub model is fetched once, and a broken fetch resumes. */
export async function fetchNamed(
  model: string,
  { directory, signal, onPercent }: FetchOptions,
): Promise<string> {
  if (existsSync(model)) return path.resolve(model);
  const [, repository, file, quantization] = HUB_NAME.exec(model) ?? [];
  if (!repository || repository.endsWith('.gguf'))
    throw new ModelSetupError(`MODEL is neither a file nor a hub name (user/repo/file.gguf): ${model}`);

  const { resolveModelFile } = await import('node-llama-cpp');
  const name = model.replace(/^hf:/, '');
  const cached = await resolveModelFile(`hf:${name}`, { directory, download: false }).catch(() => null);
  if (cached) return cached;

  // The downloader retries an absent hub for hours, so one plain request goes first.
  const address = file
    ? `${repository}/resolve/main/${file}`
    : `v2/${repository}/manifests/${quantization ?? 'latest'}`;
  await contactHub({ name, address, signal }, { headers: { range: 'bytes=0-0' } });
  onPercent(0);
  const fetched = await resolveModelFile(`hf:${name}`, {
    directory,
    signal,
    cli: false,
    endpoints: { huggingFace: hubAddress() },
    tokens: { huggingFace: await hubToken() },
    deleteTempFileOnCancel: false,
    onProgress: ({ downloadedSize, totalSize }) => onPercent((100 * downloadedSize) / Math.max(1, totalSize)),
  }).catch(({ statusCode, code }: { statusCode?: number; code?: string }) => {
    if (statusCode && HubRefusal.statuses.includes(statusCode)) throw new HubRefusal(name, statusCode);
    throw new ModelSetupError(
      `The download of ${name} failed (${statusCode ?? code ?? 'connection lost'}). It resumes at the next start.`,
    );
  });
  // A cancelled download resolves as if it were whole.
  signal.throwIfAborted();
  return fetched;
}
