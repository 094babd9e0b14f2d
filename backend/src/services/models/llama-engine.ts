import type { ChatHistoryItem, LlamaContextSequence, LlamaModel, Token } from 'node-llama-cpp';
import { ReviewError } from '../review-error';
import type { Engine, Reading, Verdict } from './engine';
import { logitsAfter, readUpTo, writeAfter } from './token-stream';

const CONTEXT_TOKENS = 4096;
/** Kept free behind the prompt for a question or the start of a reply. */
const REPLY_TOKENS = 256;
/** A review has three prompts, and each keeps its fixed opening in a sequence of its own. */
const SEQUENCES = 3;
/** A template that tells the model today's date would give an answer another grade tomorrow. */
const TODAY = /strftime_now\([^)]*\)/g;
/** Any spread of common tokens gives a view of the model's last layer. Learnt probes depend on this one. */
const PROBED = Array.from({ length: 256 }, (_, index) => (48 * (index + 1)) as Token);

const sharedStart = (one: Token[], other: Token[]): Token[] =>
  one.slice(
    0,
    one.findIndex((token, index) => token !== other[index]),
  );

const holds = (sequence: LlamaContextSequence, tokens: Token[]): boolean =>
  sequence.compareContextTokens(tokens).firstDifferentIndex >= tokens.length;

/** Runs a loaded model. A verdict is read from its logits for the next word, so a check writes nothing. */
export async function startEngine(model: LlamaModel, threads: number): Promise<Omit<Engine, 'close'>> {
  const { resolveChatWrapper } = await import('node-llama-cpp');
  const template = model.fileInfo.metadata.tokenizer.chat_template?.replace(TODAY, '"01 July 2025"');
  const wrapper = resolveChatWrapper(model, {
    warningLogs: false,
    customWrapperSettings: {
      qwen: { thoughts: 'discourage' },
      jinjaTemplate: { template, reasoning: false },
    },
  });
  const context = await model.createContext({ contextSize: CONTEXT_TOKENS, sequences: SEQUENCES, threads });
  const byLastUse: LlamaContextSequence[] = [];

  // Both tokenize users' text as plain text, so an answer cannot forge a control token.
  const tokensOf = (text: string): Token[] => model.tokenize(text, false, 'trimLeadingSpace');
  function promptFor({ instructions, examples = [], material }: Reading, task = '', opening = ''): Token[] {
    const { contextText } = wrapper.generateContextState({
      chatHistory: [
        { type: 'system', text: instructions },
        ...examples.flatMap(({ request, reply }): ChatHistoryItem[] => [
          { type: 'user', text: request },
          { type: 'model', response: [reply] },
        ]),
        { type: 'user', text: task ? `${material}\n\n${task}` : material },
        { type: 'model', response: opening ? [opening] : [] },
      ],
    });
    const tokens = contextText.tokenize(model.tokenizer);
    if (tokens.length > CONTEXT_TOKENS - REPLY_TOKENS)
      throw new ReviewError('malformed_reply', 'The answer is more than the model can read.');
    return tokens;
  }

  /**
   * Logits shift with how tokens are batched, enough to move a score. So a prompt is read from the end of its fixed
   * opening, whatever part it shares with the last one. A recurrent model can return only to a checkpoint.
   */
  async function read(reading: Reading, signal: AbortSignal): Promise<[LlamaContextSequence, Token[]]> {
    const prompt = promptFor(reading);
    const opening = sharedStart(
      promptFor({ ...reading, material: 'A' }),
      promptFor({ ...reading, material: 'B' }),
    );
    const held = byLastUse.findIndex((one) => holds(one, opening));
    const [sequence = context.getSequence()] =
      held >= 0 || context.sequencesLeft === 0 ? byLastUse.splice(Math.max(0, held), 1) : [];
    byLastUse.push(sequence);
    if (!holds(sequence, opening)) await sequence.clearHistory();
    for (const part of holds(sequence, prompt) ? [prompt] : [opening, prompt]) {
      await readUpTo(sequence, part, signal);
      if (sequence.needsCheckpoints) await sequence.takeCheckpoint();
    }
    return [sequence, prompt];
  }

  async function judge(
    sequence: LlamaContextSequence,
    prompt: Token[],
    question: string,
    { passages = 0, labels = ['Yes', 'No'], isProbed }: Reading,
    signal: AbortSignal,
  ): Promise<Verdict> {
    const [yes, no] = labels.map((label) => tokensOf(` ${label}`)[0]) as [Token, Token];
    const [asked, citing] = [tokensOf(question), tokensOf(` ${labels[0]} [`)];
    let numbers = Array.from({ length: passages }, (_, passage) => ({
      passage,
      tokens: tokensOf(`${passage + 1}]`),
    }));
    const nextTokens = (at: number): Token[] => numbers.flatMap(({ tokens }) => tokens[at] ?? []);
    const probes = [{ tokens: asked, candidates: [yes, no, ...(isProbed ? PROBED : [])] }];
    if (passages > 1) probes.push({ tokens: citing, candidates: nextTokens(0) });
    const [verdict, firstDigits] = await logitsAfter(sequence, prompt, probes, signal);
    const logOdds = (verdict?.get(yes) ?? NaN) - (verdict?.get(no) ?? NaN);
    if (!Number.isFinite(logOdds)) throw new ReviewError('malformed_reply', 'The model gave no verdict.');

    // Some models write a number a digit at a time, so that 1 and 12 begin alike.
    const written = [...asked, ...citing];
    for (let at = 0; numbers.length > 1; at++) {
      const probe = { tokens: written, candidates: nextTokens(at) };
      const [digits] = at === 0 ? [firstDigits] : await logitsAfter(sequence, prompt, [probe], signal);
      const logit = (token: Token): number => digits?.get(token) ?? -Infinity;
      const best = nextTokens(at).reduce((one, other) => (logit(other) > logit(one) ? other : one));
      numbers = numbers.filter(({ tokens }) => tokens[at] === best);
      written.push(best);
    }
    const logits = isProbed ? PROBED.map((token) => verdict?.get(token) ?? 0) : undefined;
    return { logOdds, passage: numbers[0]?.passage ?? null, logits };
  }

  return {
    lanes: 1,
    family: `${model.fileInfo.metadata.general.architecture}-${model.embeddingVectorSize}`,
    async ask(reading, questions, signal) {
      const [sequence, prompt] = await read(reading, signal);
      const verdicts: Verdict[] = [];
      for (const question of questions)
        verdicts.push(await judge(sequence, prompt, question, reading, signal));
      return verdicts;
    },
    async write(reading, { task, maxTokens, opening, isDone }, signal) {
      const [sequence] = await read(reading, signal);
      const written: Token[] = [];
      for await (const token of writeAfter(sequence, promptFor(reading, task, opening), signal)) {
        written.push(token);
        if (written.length >= maxTokens || isDone?.(model.detokenize(written))) break;
      }
      return model.detokenize(written);
    },
    fault: async () => null,
  };
}
