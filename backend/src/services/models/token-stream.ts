import type { LlamaContextSequence, Token } from 'node-llama-cpp';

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

/** The logits of `candidates` as the token after `tokens`. */
export async function nextLogits(
  sequence: LlamaContextSequence,
  tokens: Token[],
  candidates: Token[],
  signal: AbortSignal,
): Promise<Map<Token, number>> {
  const held = sequence.compareContextTokens(tokens.slice(0, -1)).firstDifferentIndex;
  await readUpTo(sequence, tokens.slice(0, Math.max(held, tokens.length - READ_STEP)), signal);
  const rest = tokens.slice(sequence.nextTokenIndex);
  const generateNext = { logits: { filter: { tokens: candidates } } };
  const outputs = await sequence.controlledEvaluate(
    rest.map((token, index) => (index === rest.length - 1 ? [token, { generateNext }] : token)),
  );
  return outputs.at(-1)?.next.logits ?? new Map();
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
