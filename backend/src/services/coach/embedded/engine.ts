import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { GgufFileInfo, LlamaContextSequence, Token } from 'node-llama-cpp';
import { CACHE_DIRECTORY } from '../../model-file/obtain';
import { ModelSetupError } from '../../model-file/setup-error';
import { type Page, pageOf, readUpTo } from './page';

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
  const name = createHash('sha256')
    .update(JSON.stringify([stamp, tokens]))
    .digest('hex');
  const file = path.join(CACHE_DIRECTORY, 'openings', name);
  if (existsSync(file))
    await sequence.loadStateFromFile(file, { acceptRisk: true }).catch(() => sequence.clearHistory());
  if (sequence.nextTokenIndex === tokens.length) return;
  await readUpTo(sequence, tokens, signal);
  try {
    await mkdir(path.dirname(file), { recursive: true });
    await sequence.saveStateToFile(`${file}.${process.pid}`);
    await rename(`${file}.${process.pid}`, file);
  } catch {
    // A read-only cache only makes the next start as slow as this one.
  }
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
      await readOnce(sequence, tokens, [size, mtimeMs, llama.llamaCppRelease, llama.gpu], signal);
      return pageOf(sequence, tokens);
    },
    close: () => llama.dispose(),
  };
}
