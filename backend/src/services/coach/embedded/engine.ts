import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import type { GgufFileInfo, LlamaContextSequence, Token } from 'node-llama-cpp';
import { ModelSetupError } from '../../model-file/setup-error';
import { type Page, pageOf, readUpTo } from './page';
import { save, savedFile } from './saved';

/** What the model reads once, at start: a task, and the worked examples that its reply begins with. */
export interface Opening {
  task: string;
  examples: string;
  /** How many tokens may follow. */
  room: number;
}

export interface Engine {
  family: string;
  open(opening: Opening): Promise<Page>;
  /** Works something out once for this model file and `key`. */
  once<Result>(key: unknown, work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const ROLE = 'You are an experienced nurse manager who coaches candidates for job interviews.';
/** Past this, more threads only contend for memory. */
const MOST_THREADS = 12;
/** A template that tells the model today's date would give an answer another grade tomorrow. */
const TODAY = /strftime_now\([^)]*\)/g;

/** A model's architecture and width, by which its heads are found. */
export const familyOf = ({ metadata, architectureMetadata }: GgufFileInfo): string =>
  `${metadata.general.architecture}-${architectureMetadata.embedding_length}`;

/** The openings take a small CPU a minute to read, so their state is kept for later starts. */
async function readOnce(
  sequence: LlamaContextSequence,
  tokens: Token[],
  stamp: unknown,
  signal: AbortSignal,
): Promise<void> {
  const file = savedFile([stamp, tokens]);
  if (existsSync(file))
    await sequence.loadStateFromFile(file, { acceptRisk: true }).catch(() => sequence.clearHistory());
  if (sequence.nextTokenIndex === tokens.length) return;
  await readUpTo(sequence, tokens, signal);
  await save(file, (to) => sequence.saveStateToFile(to));
}

/** Runs a GGUF file in this process. */
export async function startEngine(modelPath: string, signal: AbortSignal): Promise<Engine> {
  const maxThreads = Math.min(availableParallelism(), MOST_THREADS);
  const { getLlama, LlamaLogLevel, resolveChatWrapper } = await import('node-llama-cpp');
  const llama = await getLlama({
    build: 'never',
    skipDownload: true,
    maxThreads,
    logLevel: LlamaLogLevel.disabled,
  }).catch(() => {
    throw new ModelSetupError('No prebuilt llama.cpp runs on this system.');
  });
  // A CPU repacks the weights, and a mapped file would hold them in memory a second time.
  const model = await llama.loadModel({ modelPath, useMmap: false, loadSignal: signal }).catch(async () => {
    await llama.dispose();
    throw new ModelSetupError(`${modelPath} is not a GGUF model that fits in this machine's memory.`);
  });
  const template = model.fileInfo.metadata.tokenizer.chat_template?.replace(TODAY, '"01 July 2025"');
  const wrapper = resolveChatWrapper(model, {
    warningLogs: false,
    customWrapperSettings: {
      qwen: { thoughts: 'discourage' },
      jinjaTemplate: { template, reasoning: false },
    },
  });
  const { size, mtimeMs } = await stat(modelPath);
  const stamp = [size, mtimeMs, llama.llamaCppRelease, llama.gpu];
  const threads = Math.min(maxThreads, llama.cpuMathCores);

  return {
    family: familyOf(model.fileInfo),
    async open({ task, examples, room }) {
      const { contextText } = wrapper.generateContextState({
        chatHistory: [
          { type: 'system', text: ROLE },
          { type: 'user', text: task },
          { type: 'model', response: [examples] },
        ],
      });
      const tokens = contextText.tokenize(model.tokenizer);
      const context = await model.createContext({ contextSize: tokens.length + room, threads });
      const sequence = context.getSequence();
      await readOnce(sequence, tokens, stamp, signal);
      return pageOf(sequence, tokens);
    },
    async once<Result>(key: unknown, work: () => Promise<Result>) {
      const file = savedFile([stamp, key]);
      try {
        return JSON.parse(await readFile(file, 'utf8')) as Result;
      } catch {
        const result = await work();
        await save(file, (to) => writeFile(to, JSON.stringify(result)));
        return result;
      }
    },
    close: () => llama.dispose(),
  };
}
