import { availableParallelism } from 'node:os';
import path from 'node:path';
import { obtainModel } from '../model-file/obtain';
import { ModelSetupError } from '../model-file/setup-error';
import type { Engine } from './engine';
import { startEngine } from './llama-engine';

export interface LoadOptions {
  signal: AbortSignal;
  report: (line: string) => void;
  onStatus: (status: string) => void;
}

export { CACHE_DIRECTORY } from '../model-file/obtain';
/** Past this, more threads only contend for memory. */
const MAX_THREADS = 12;
/** Words that one core reads in about half the deadline, with a model of 1 GB. No limit cuts into 90 seconds of speech. */
const READING = { wordsPerCore: 150, leastWords: 210 };

/** Fetches and loads `name`, or this machine's default, and runs it in this process. */
export async function loadEmbedded(
  name: string | undefined,
  options: LoadOptions,
): Promise<Engine & { modelId: string }> {
  const { signal, onStatus } = options;
  const threads = Math.min(availableParallelism(), MAX_THREADS);
  const llama = await import('node-llama-cpp')
    .then(({ getLlama, LlamaLogLevel }) =>
      getLlama({ build: 'never', skipDownload: true, maxThreads: threads, logLevel: LlamaLogLevel.disabled }),
    )
    .catch(() => {
      throw new ModelSetupError('No prebuilt llama.cpp runs on this system.');
    });
  const cores = Math.min(threads, llama.cpuMathCores);
  const hasFastGpu = llama.gpu === 'metal' || llama.gpu === 'cuda';
  try {
    const modelPath = await obtainModel(name, {
      signal,
      onProgress: ({ step, percent }) => onStatus(`${step}: ${percent}%.`),
    });
    onStatus('Loading the model.');
    const model = await llama.loadModel({ modelPath, loadSignal: signal }).catch(() => {
      throw new ModelSetupError(`${modelPath} is not a GGUF model that fits in this machine's memory.`);
    });
    const engine = await startEngine(model, cores);
    const words = Math.round((READING.wordsPerCore * cores) / (model.size / 1e9));
    return {
      ...engine,
      mostWords: hasFastGpu ? Infinity : Math.max(READING.leastWords, words),
      close: () => llama.dispose(),
      modelId: `${path.basename(modelPath)}:${model.size}`,
    };
  } catch (error) {
    await llama.dispose();
    throw error;
  }
}
