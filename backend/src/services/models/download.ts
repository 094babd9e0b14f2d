import { existsSync } from 'node:fs';
import path from 'node:path';
import { ModelSetupError } from './engine';

export interface DownloadOptions {
  directory: string;
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

const HUB_NAME = /^(?:hf:)?(\w[\w.-]*\/\w[\w.-]*)(?:\/(.+\.gguf)|:([\w.-]+))?$/;
const HUB_TIMEOUT_MS = 15_000;
const REFUSALS = [401, 403, 404];

/** The downloader retries an absent hub for hours, so one plain request goes first. */
async function checkHub(url: string, name: string, signal: AbortSignal): Promise<void> {
  const token = process.env.HF_TOKEN;
  const response = await fetch(url, {
    headers: { range: 'bytes=0-0', ...(token && { authorization: `Bearer ${token}` }) },
    signal: AbortSignal.any([signal, AbortSignal.timeout(HUB_TIMEOUT_MS)]),
  }).catch(() => {
    signal.throwIfAborted();
    throw new ModelSetupError(`The model hub refused ${name}: it could not be reached.`);
  });
  await response.body?.cancel();
  if (REFUSALS.includes(response.status))
    throw new ModelSetupError(`The model hub refused ${name} with status ${response.status}.`);
  if (!response.ok)
    throw new ModelSetupError(`The download of ${name} failed: the hub answered ${response.status}.`);
}

/** The path of a model given as a file or a hub name. A hub model is fetched once, and a broken fetch resumes. */
export async function fetchModel(model: string, options: DownloadOptions): Promise<string> {
  if (existsSync(model)) return path.resolve(model);
  const [, repository, file, quantization] = HUB_NAME.exec(model) ?? [];
  if (!repository || repository.endsWith('.gguf'))
    throw new ModelSetupError(`MODEL is neither a file nor a hub name (user/repo/file.gguf): ${model}`);

  const { directory, signal, onProgress } = options;
  const { resolveModelFile } = await import('node-llama-cpp');
  const name = model.replace(/^hf:/, '');
  const cached = await resolveModelFile(`hf:${name}`, { directory, download: false, cli: false }).catch(
    () => null,
  );
  if (cached) return cached;

  const hub = (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/?$/, '/');
  const address = file
    ? `${repository}/resolve/main/${file}`
    : `v2/${repository}/manifests/${quantization ?? 'latest'}`;
  await checkHub(hub + address, name, signal);
  onProgress(0);
  try {
    const fetched = await resolveModelFile(`hf:${name}`, {
      directory,
      signal,
      endpoints: { huggingFace: hub },
      deleteTempFileOnCancel: false,
      onProgress: ({ downloadedSize, totalSize }) =>
        onProgress(Math.floor((100 * downloadedSize) / Math.max(1, totalSize))),
    });
    // A cancelled download resolves as if it were whole.
    signal.throwIfAborted();
    return fetched;
  } catch (error) {
    signal.throwIfAborted();
    const { statusCode, code } = error as { statusCode?: number; code?: string };
    if (statusCode && REFUSALS.includes(statusCode))
      throw new ModelSetupError(`The model hub refused ${name} with status ${statusCode}.`);
    throw new ModelSetupError(
      `The download of ${name} failed (${statusCode ?? code ?? 'connection lost'}). It resumes at the next start.`,
    );
  }
}
