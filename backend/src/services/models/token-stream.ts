import type { ControlledEvaluateInputItem, LlamaContextSequence, Token } from 'node-llama-cpp';

/** Tokens read between looks at the abort signal: about a second's work on a small CPU. */
const READ_STEP = 64;
/** A CPU checks four tokens in about the time that it takes to write two, and eight in the time of four. */
const GUESS_LENGTHS = { first: 3, afterHit: 7 };
const GUESS_PATTERN = 2;

/** Makes the sequence hold exactly `tokens`, reading only what it does not hold already. */
export async function readUpTo(
  sequence: LlamaContextSequence,
  tokens: Token[],
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  await sequence.adaptStateToTokens(tokens, false);
  while (sequence.nextTokenIndex < tokens.length) {
    const from = sequence.nextTokenIndex;
    await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(from, from + READ_STEP));
    signal.throwIfAborted();
  }
}

/** Tokens to read, and the candidates for the token after them. */
export interface Probe {
  tokens: Token[];
  candidates: Token[];
}

/** Reads the probes one after another behind `start`, in one batch, and returns each one's logits. */
export async function logitsAfter(
  sequence: LlamaContextSequence,
  start: Token[],
  probes: Probe[],
  signal: AbortSignal,
): Promise<Map<Token, number>[]> {
  signal.throwIfAborted();
  await sequence.adaptStateToTokens([...start, ...(probes[0]?.tokens.slice(0, -1) ?? [])], false);
  const inputs = probes.flatMap(({ tokens, candidates }) =>
    tokens.map((token, index): ControlledEvaluateInputItem => {
      const logits = { filter: { tokens: candidates } };
      return index === tokens.length - 1 ? [token, { generateNext: { logits } }] : token;
    }),
  );
  const outputs = await sequence.controlledEvaluate([...start, ...inputs].slice(sequence.nextTokenIndex));
  return outputs.flatMap((output) => output?.next.logits ?? []);
}

/** What followed the longest earlier run that matches the end of `tokens`. A rewrite often repeats its source. */
export function guessAhead<Item>(tokens: readonly Item[], length: number): Item[] {
  const last = tokens.length - 1;
  let best = { end: -1, run: GUESS_PATTERN - 1 };
  for (let end = 0; end < last; end++) {
    let run = 0;
    while (run <= end && tokens[end - run] === tokens[last - run]) run++;
    if (run > best.run) best = { end, run };
  }
  return best.end < 0 ? [] : tokens.slice(best.end + 1, best.end + 1 + length);
}

/** Greedy decoding. Guessed tokens are checked in one batch and kept only where the model chooses them too. */
export async function* writeAfter(
  sequence: LlamaContextSequence,
  prompt: Token[],
  signal: AbortSignal,
): AsyncGenerator<Token> {
  const tokens = [...prompt];
  let guessLength = GUESS_LENGTHS.first;
  while (tokens.length + GUESS_LENGTHS.afterHit < sequence.contextSize) {
    await readUpTo(sequence, tokens.slice(0, -1), signal);
    // A recurrent model cannot cheaply take a wrong guess back.
    const guess = sequence.needsCheckpoints ? [] : guessAhead(tokens, guessLength);
    const outputs = await sequence.controlledEvaluate(
      [...tokens.slice(-1), ...guess].map((token) => [token, { generateNext: { token: true } }]),
    );
    guessLength = guess.length > 0 ? GUESS_LENGTHS.afterHit : GUESS_LENGTHS.first;
    for (const [index, output] of outputs.entries()) {
      const token = output?.next.token;
      if (token == null || sequence.model.isEogToken(token)) return;
      tokens.push(token);
      yield token;
      if (index < guess.length && token !== guess[index]) {
        guessLength = GUESS_LENGTHS.first;
        break;
      }
    }
  }
}
