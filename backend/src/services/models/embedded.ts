import { availableParallelism } from 'node:os';
import path from 'node:path';
import envPaths from 'env-paths';
import type { ChatHistoryItem, Llama, LlamaModel, Token } from 'node-llama-cpp';
import { ReviewError } from '../review-error';
import { defaultModel } from './default-model';
import { fetchModel } from './download';
import { type Engine, ModelSetupError, type Reading, type Verdict } from './engine';
import { nextLogits, readUpTo, writeAfter } from './token-stream';

export interface LoadOptions {
  signal: AbortSignal;
  report: (line: string) => void;
  onStatus: (status: string) => void;
}

export const CACHE_DIRECTORY = envPaths('nursing-interview-practice').cache;
const CONTEXT_TOKENS = 4096;
/** Past this, more threads only contend for memory. */
const MAX_THREADS = 12;

const logSumExp = (values: number[]): number => {
  const top = Math.max(...values);
  return top + Math.log(values.reduce((sum, value) => sum + Math.exp(value - top), 0));
};

const sharedStart = (one: Token[], other: Token[]): Token[] =>
  one.slice(
    0,
    one.findIndex((token, index) => token !== other[index]),
  );

async function startEngine(llama: Llama, model: LlamaModel, threads: number): Promise<Engine> {
  const { resolveChatWrapper } = await import('node-llama-cpp');
  const wrapper = resolveChatWrapper(model, {
    warningLogs: false,
    customWrapperSettings: { qwen: { thoughts: 'discourage' }, jinjaTemplate: { reasoning: false } },
  });
  const context = await model.createContext({ contextSize: CONTEXT_TOKENS, threads });
  const sequence = context.getSequence();
  const firstTokens = (words: string[]): Token[] => words.flatMap((word) => model.tokenize(word).slice(0, 1));
  const yes = firstTokens(['Yes', 'yes']);
  const no = firstTokens(['No', 'no']);

  // The wrapper tokenizes message text as plain text, so an answer cannot forge a control token.
  function tokenize({ instructions, examples = [], material }: Reading, task: string, opening = ''): Token[] {
    const { contextText } = wrapper.generateContextState({
      chatHistory: [
        { type: 'system', text: instructions },
        ...examples.flatMap(({ request, reply }): ChatHistoryItem[] => [
          { type: 'user', text: request },
          { type: 'model', response: [reply] },
        ]),
        { type: 'user', text: `${material}\n\n${task}` },
        { type: 'model', response: opening ? [opening] : [] },
      ],
    });
    const tokens = contextText.tokenize(model.tokenizer);
    if (tokens.length >= sequence.contextSize)
      throw new ReviewError('malformed_reply', 'The answer is more than the model can read.');
    return tokens;
  }

  /**
   * Logits shift with how tokens are batched, enough to move a score. So every review starts from the end of the
   * prompt's fixed opening, whatever it shares with the last one. A recurrent model can return only to a checkpoint.
   */
  async function startReading(reading: Reading, signal: AbortSignal): Promise<void> {
    const opening = sharedStart(
      tokenize({ ...reading, material: 'A' }, ''),
      tokenize({ ...reading, material: 'B' }, ''),
    );
    if (sequence.compareContextTokens(opening).firstDifferentIndex < opening.length)
      await sequence.clearHistory();
    for (const part of [opening, sharedStart(tokenize(reading, 'A'), tokenize(reading, 'B'))]) {
      await readUpTo(sequence, part, signal);
      if (sequence.needsCheckpoints) await sequence.takeCheckpoint();
    }
  }

  return {
    lanes: 1,
    async ask(reading, questions, signal) {
      await startReading(reading, signal);
      const verdicts: Verdict[] = [];
      for (const question of questions) {
        const logits = await nextLogits(sequence, tokenize(reading, question), [...yes, ...no], signal);
        const weigh = (tokens: Token[]): number => logSumExp(tokens.map((token) => logits.get(token) ?? NaN));
        const logOdds = weigh(yes) - weigh(no);
        if (!Number.isFinite(logOdds)) throw new ReviewError('malformed_reply', 'The model gave no verdict.');
        verdicts.push({ logOdds, quote: null });
      }
      return verdicts;
    },
    async write(reading, { task, maxTokens, opening, isDone }, signal) {
      const written: Token[] = [];
      for await (const token of writeAfter(sequence, tokenize(reading, task, opening), signal)) {
        written.push(token);
        if (written.length >= maxTokens || isDone?.(model.detokenize(written))) break;
      }
      return model.detokenize(written);
    },
    fault: async () => null,
    close: () => llama.dispose(),
  };
}

/** Fetches and loads `name`, or this machine's default, and runs it in this process. */
export async function loadEmbedded(
  name: string | undefined,
  options: LoadOptions,
): Promise<Engine & { modelId: string }> {
  const { signal, report, onStatus } = options;
  const threads = Math.min(availableParallelism(), MAX_THREADS);
  const llama = await import('node-llama-cpp')
    .then(({ getLlama, LlamaLogLevel }) =>
      getLlama({ build: 'never', skipDownload: true, maxThreads: threads, logLevel: LlamaLogLevel.disabled }),
    )
    .catch(() => {
      throw new ModelSetupError('No prebuilt llama.cpp runs on this system.');
    });
  try {
    if (!name) {
      const hasFastGpu = llama.gpu === 'metal' || llama.gpu === 'cuda';
      const choice = defaultModel({ threads, gpuBytes: hasFastGpu ? (await llama.getVramState()).total : 0 });
      report(choice.notice);
      name = choice.uri;
    }
    const modelPath = await fetchModel(name, {
      directory: path.join(CACHE_DIRECTORY, 'models'),
      signal,
      onProgress: (percent) => onStatus(`Downloading the model: ${percent}%.`),
    });
    onStatus('Loading the model.');
    const model = await llama.loadModel({ modelPath, loadSignal: signal }).catch(() => {
      throw new ModelSetupError(`${modelPath} is not a GGUF model that fits in this machine's memory.`);
    });
    const engine = await startEngine(llama, model, Math.min(threads, llama.cpuMathCores));
    return { ...engine, modelId: `${path.basename(modelPath)}:${model.size}` };
  } catch (error) {
    await llama.dispose();
    throw error;
  }
}
