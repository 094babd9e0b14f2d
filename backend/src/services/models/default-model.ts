export interface Machine {
  cores: number;
  /** Memory of a Metal or CUDA device; 0 without one. */
  gpuBytes: number;
}

export interface ModelChoice {
  uri: string;
  /** Tells the operator which model this is and why. */
  notice: string;
}

const ROOMY_GPU_BYTES = 6 * 1024 ** 3;
const ENOUGH_CORES = 4;

/** The best open-weights model that this machine can be expected to run inside a review's deadline. */
export function defaultModel({ cores, gpuBytes }: Machine): ModelChoice {
  if (gpuBytes >= ROOMY_GPU_BYTES)
    return {
      uri: 'hf:unsloth/Qwen3-4B-Instruct-2507-GGUF/Qwen3-4B-Instruct-2507-Q4_K_M.gguf',
      notice: 'The coach runs Qwen3 4B on the GPU.',
    };
  if (cores >= ENOUGH_CORES)
    return {
      uri: 'hf:ggml-org/SmolLM3-3B-GGUF/SmolLM3-Q4_K_M.gguf',
      notice: 'The coach runs SmolLM3 3B.',
    };
  return {
    uri: 'hf:Qwen/Qwen2.5-1.5B-Instruct-GGUF/qwen2.5-1.5b-instruct-q4_0.gguf',
    notice: `With fewer than ${ENOUGH_CORES} cores the coach steps down to Qwen2.5 1.5B. Expect rougher grades, and timeouts on long answers.`,
  };
}
