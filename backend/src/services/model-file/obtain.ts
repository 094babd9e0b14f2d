import { existsSync } from 'node:fs';
import path from 'node:path';
import envPaths from 'env-paths';
import { assemble, planCopy } from './assemble';
import { planConversion } from './convert';
import { HubRefusal } from './hub';
import { fetchNamed } from './named';
import { openRepository } from './repository';
import { ModelSetupError } from './setup-error';

export interface ModelProgress {
  step: string;
  /** A whole number, of the whole job. It never goes back. */
  percent: number;
}

export interface ObtainOptions {
  signal: AbortSignal;
  /** Called at each change, and never for a model that is already here. */
  onProgress: (progress: ModelProgress) => void;
  directory?: string;
}

/** Gives the function that reports a step's percent. */
type Reporter = (step: string) => (percent: number) => void;

export const CACHE_DIRECTORY = envPaths('nursing-interview-practice').cache;

const PUBLISHED = {
  repository: 'ggml-org/SmolLM3-3B-GGUF',
  file: 'SmolLM3-Q4_K_M.gguf',
  /** What it is also saved as when `MODEL` names it. */
  savedAs: 'hf_ggml-org_SmolLM3-3B-GGUF_SmolLM3-Q4_K_M.gguf',
};
const BUILT = { repository: 'HuggingFaceTB/SmolLM3-3B', savedAs: 'smollm3-q4_0.gguf' };
const STEPS = { download: 'Downloading the model', build: 'Downloading and converting the model' };

function reporterFor(onProgress: ObtainOptions['onProgress']): Reporter {
  let last: ModelProgress | undefined;
  return (step) => (exact) => {
    const percent = Math.max(last?.percent ?? 0, Math.floor(exact));
    if (step !== last?.step || percent !== last.percent) onProgress((last = { step, percent }));
  };
}

async function obtainDefault(directory: string, signal: AbortSignal, during: Reporter): Promise<string> {
  const published = path.join(directory, PUBLISHED.savedAs);
  const built = path.join(directory, BUILT.savedAs);
  const cached = [published, built].find(existsSync);
  if (cached) return cached;

  try {
    during(STEPS.download)(0);
    const repository = await openRepository(PUBLISHED.repository, PUBLISHED.file, signal);
    const plan = planCopy(await repository.open(PUBLISHED.file));
    await assemble(plan, published, { signal, onPercent: during(STEPS.download) });
    return published;
  } catch (error) {
    if (!(error instanceof HubRefusal)) throw error;
  }
  const plan = await planConversion(BUILT.repository, signal);
  await assemble(plan, built, { signal, onPercent: during(STEPS.build) });
  return built;
}

/** The path of the GGUF file that `name` stands for: a file, a hub name, or the default model if undefined. */
export async function obtainModel(name: string | undefined, options: ObtainOptions): Promise<string> {
  const { onProgress, directory = path.join(CACHE_DIRECTORY, 'models') } = options;
  const during = reporterFor(onProgress);
  const ended = new AbortController();
  const signal = AbortSignal.any([options.signal, ended.signal]);
  try {
    return name
      ? await fetchNamed(name, { directory, signal, onPercent: during(STEPS.download) })
      : await obtainDefault(directory, signal, during);
  } catch (error) {
    signal.throwIfAborted();
    if (error instanceof ModelSetupError) throw error;
    throw new ModelSetupError(`The model could not be set up in ${directory}: ${(error as Error).message}`);
  } finally {
    // Closes any connection that is still open.
    ended.abort();
  }
}
