import type { ControlledEvaluateInputItem, LlamaContextSequence, Token } from 'node-llama-cpp';
import { ReviewError } from '../../review-error';
import type { Limits } from '../coach';

/** Text for the model to read. It is looked at where each of `parts` ends. */
export interface Check {
  before: string[];
  parts: [string, string];
}

/** What the model computes for a check. */
export interface Sighting {
  /** The logits of a fixed spread of tokens, at the end of each part in turn. */
  features: Float32Array;
  /** ln(P(Yes) / P(No)) after the part that asks. */
  logOdds: number;
  /** The logit of each passage's number, from 1, after the last part. */
  citations: number[];
}

export interface Line {
  cue: string[];
  mostTokens: number;
  /** The line is over once this matches. The match and what follows are left out. */
  end: RegExp;
}

/** An opening, read. Each call goes on from its end, and reads again nothing that the last call read. */
export interface Page {
  look(check: Check, signal: AbortSignal): Promise<Sighting>;
  /** Null if the line is not over by its last token, or by the deadline. */
  write(line: Line, limits: Limits): Promise<string | null>;
}

export const MOST_PASSAGES = 12;
/** Tokens read between looks at the abort signal. */
const READ_STEP = 64;
/** Logits are linear in the last hidden state, so enough of them stand in for it. The heads depend on this spread. */
const SPREAD = Array.from({ length: 1024 }, (_, index) => (256 + 24 * index) as Token);

/** Makes the sequence hold exactly `tokens`, reading only what it does not hold already. */
export async function readUpTo(
  sequence: LlamaContextSequence,
  tokens: Token[],
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  await sequence.adaptStateToTokens(tokens, false);
  for (let from = sequence.nextTokenIndex; from < tokens.length; from += READ_STEP) {
    await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(from, from + READ_STEP));
    signal.throwIfAborted();
  }
  // A recurrent model can return only to a checkpoint.
  if (sequence.needsCheckpoints) await sequence.takeCheckpoint();
}

export function pageOf(sequence: LlamaContextSequence, opening: Token[]): Page {
  const { model } = sequence;
  // Read as plain text, an answer cannot forge a control token.
  const tokensOf = (text: string): Token[] => model.tokenize(text, false, 'trimLeadingSpace');
  const firstOf = (text: string): Token => tokensOf(text)[0] as Token;
  const [yes, no] = [firstOf(' Yes'), firstOf(' No')];
  const numbers = Array.from({ length: MOST_PASSAGES }, (_, index) => firstOf(`${index + 1}`));
  const logits = { filter: { tokens: [...new Set([...SPREAD, yes, no, ...numbers])] } };

  /** Goes back to what the sequence shares with `tokens`, short of the last, and returns the rest of them. */
  async function unread(tokens: Token[], more: number, signal: AbortSignal): Promise<Token[]> {
    if (tokens.length + more >= sequence.contextSize)
      throw new ReviewError('malformed_reply', 'The answer is more than the model can read.');
    const { firstDifferentIndex } = sequence.compareContextTokens(tokens.slice(0, -1));
    await readUpTo(
      sequence,
      tokens.slice(0, Math.max(firstDifferentIndex, tokens.length - 2 * READ_STEP)),
      signal,
    );
    return tokens.slice(sequence.nextTokenIndex);
  }

  return {
    async look({ before, parts: [first, second] }, signal) {
      const last = tokensOf(second);
      const rest = await unread([...opening, ...[...before, first].flatMap(tokensOf)], last.length, signal);
      const outputs = await sequence.controlledEvaluate(
        [rest, last].flatMap((part) =>
          part.map((token, index): ControlledEvaluateInputItem =>
            index < part.length - 1 ? token : [token, { generateNext: { logits } }],
          ),
        ),
      );
      const ends = outputs.flatMap((output) => output?.next.logits ?? []);
      const at = (end: number, token: Token): number => {
        const logit = ends[end]?.get(token);
        if (logit === undefined || Number.isNaN(logit)) throw new Error('The model gave no logit.');
        return logit;
      };
      const asking = second.endsWith('?') ? 1 : 0;
      return {
        features: Float32Array.from([0, 1].flatMap((end) => SPREAD.map((token) => at(end, token)))),
        logOdds: at(asking, yes) - at(asking, no),
        citations: numbers.map((token) => at(1, token)),
      };
    },

    async write({ cue, mostTokens, end }, { signal, deadline }) {
      const tokens = [...opening, ...cue.flatMap(tokensOf)];
      if (Date.now() >= deadline || tokens.length + mostTokens >= sequence.contextSize) return null;
      const written: Token[] = [];
      let text = '';
      for await (const token of sequence.evaluate(await unread(tokens, mostTokens, signal))) {
        signal.throwIfAborted();
        written.push(token);
        text = model.detokenize(written, false, tokens);
        if (end.test(text)) return text.slice(0, text.search(end));
        if (written.length >= mostTokens || Date.now() >= deadline) return null;
      }
      return text;
    },
  };
}
