export interface Machine {
  threads: number;
  /** Memory of a Metal or CUDA device; 0 without one. */
  gpuBytes: number;
}

export interface ModelChoice {
  uri: string;
  /** Tells the operator which model this is and why. */
  notice: string;
}

const ROOMY_GPU_BYTES = 6 * 1024 ** 3;
const ENOUGH_THREADS = 4;

/** The best open-weights model that this machine can be expected to run inside a review's deadline. */
export function defaultModel({ threads, gpuBytes }: Machine): ModelChoice {
  if (gpuBytes >= ROOMY_GPU_BYTES)
    return {
      uri: 'hf:unsloth/Qwen3-4B-Instruct-2507-GGUF/Qwen3-4B-Instruct-2507-Q4_K_M.gguf',
      notice: 'The coach runs Qwen3 4B on the GPU.',
    };
  if (threads >= ENOUGH_THREADS)
    return {
      uri: 'hf:unsloth/Qwen3-1.7B-GGUF/Qwen3-1.7B-Q4_K_M.gguf',
      notice: 'The coach runs Qwen3 1.7B.',
    };
  return {
    uri: 'hf:Qwen/Qwen2.5-1.5B-Instruct-GGUF/qwen2.5-1.5b-instruct-q4_0.gguf',
    notice: `With fewer than ${ENOUGH_THREADS} cores the coach steps down to Qwen2.5 1.5B. Expect rougher grades, and timeouts on long answers.`,
  };
}
