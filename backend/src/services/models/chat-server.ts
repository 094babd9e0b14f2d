import OpenAI, { APIError } from 'openai';
import type { ChatCompletionCreateParamsNonStreaming as ChatRequest } from 'openai/resources/chat/completions';
import { ReviewError } from '../review-error';
import type { Engine, Reading, Verdict } from './engine';
import { objectsByKey, withoutThoughts } from './reply-text';

export interface ChatServer {
  url: string;
  name?: string | undefined;
  key?: string | undefined;
}

const LANES = 8;
/** Room for a model that reasons before it replies. */
const THINKING_TOKENS = 3000;
const TOKENS_PER_VERDICT = 40;
/** Only a backstop: a review's own signal ends a request sooner. */
const REQUEST_TIMEOUT_MS = 300_000;
const HEALTH_TIMEOUT_MS = 3000;

/** A spoken verdict, on the scale of a calibrated one. */
const LOG_ODDS = new Map([
  ['yes', 6],
  ['partly', 0],
  ['no', -6],
]);

const closed = (properties: Record<string, unknown>): Record<string, unknown> => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

const VERDICT_SCHEMA = closed({
  number: { type: 'integer' },
  sentence: { type: 'integer' },
  verdict: { type: 'string', enum: [...LOG_ODDS.keys()] },
});

/** A field for each check: a portable schema cannot set a list's length, and a small model ends a list early. */
const verdictsSchema = (count: number): Record<string, unknown> =>
  closed(
    Object.fromEntries(Array.from({ length: count }, (_, index) => [`check${index + 1}`, VERDICT_SCHEMA])),
  );

// Some servers never show the schema to the model, so the task spells it out.
const verdictsTask = (questions: readonly string[], guidance = ''): string =>
  [
    `Work through these ${questions.length} checks. Judge meaning, not wording, spelling or punctuation. ${guidance}`,
    ...questions.map((question, index) => `${index + 1}. ${question.replace(/\s+/g, ' ')}`),
    'Reply with JSON only, one field for each check: {"check1":{"number":1,"sentence":2,"verdict":"yes"},"check2":...}',
    '"sentence" is the number of the sentence that decides the check, or 0 if none does.',
    '"verdict" is "yes", "no", or "partly" when the answer only gestures at it.',
  ].join('\n');

function readVerdicts(reply: string, count: number, passages = 0): Verdict[] {
  const entries = objectsByKey(reply, 'number');
  return Array.from({ length: count }, (_, index) => {
    const { verdict, sentence } = entries.get(String(index + 1)) ?? {};
    const logOdds = LOG_ODDS.get(String(verdict).trim().toLowerCase());
    if (logOdds === undefined) throw new ReviewError('malformed_reply', 'The model left a check unanswered.');
    const passage = Number(/\d+/.exec(String(sentence))) - 1;
    return { logOdds, passage: passage >= 0 && passage < passages ? passage : null };
  });
}

const statusOf = (error: unknown): number | undefined =>
  error instanceof APIError ? (error.status as number | undefined) : undefined;

// A server's own error text can quote the prompt, so only its status is passed on.
const describe = (status: number | undefined): string =>
  status ? `The model server answered ${status}.` : 'The model server could not be reached.';

/** Any server that speaks chat completions. A review is two requests and needs no logprobs. */
export function connectChatServer({ url, name, key }: ChatServer): Engine {
  const client = new OpenAI({
    baseURL: url,
    apiKey: key || 'none',
    organization: null,
    project: null,
    timeout: REQUEST_TIMEOUT_MS,
    maxRetries: 0,
    logLevel: 'off',
  });
  const refused = new Set<string>();

  async function complete(
    { instructions, material }: Reading,
    task: string,
    options: Pick<ChatRequest, 'response_format'> & { max_tokens: number },
    signal: AbortSignal,
  ): Promise<string> {
    const optional = Object.entries({ temperature: 0, ...options }).filter(([field]) => !refused.has(field));
    try {
      const { choices } = await client.chat.completions.create(
        {
          model: name || 'default',
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: `${material}\n\n${task}` },
          ],
          ...Object.fromEntries(optional),
        },
        { signal },
      );
      const content: unknown = choices?.[0]?.message?.content;
      const reply = typeof content === 'string' ? withoutThoughts(content) : '';
      if (!reply) throw new ReviewError('malformed_reply', 'The model gave an empty reply.');
      return reply;
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof ReviewError) throw error;
      if (error instanceof SyntaxError) throw new ReviewError('malformed_reply', 'The reply was not JSON.');
      const status = statusOf(error);
      const complaint = status === 400 || status === 422 ? (error as APIError).message : '';
      const culprit = optional.find(([field]) =>
        complaint.match(field === 'response_format' ? /response.format|schema/i : field),
      );
      if (!culprit) throw new ReviewError(status === 429 ? 'busy' : 'model_unavailable', describe(status));
      refused.add(culprit[0]);
      return complete({ instructions, material }, task, options, signal);
    }
  }

  return {
    lanes: LANES,
    async ask(reading, questions, signal) {
      const reply = await complete(
        reading,
        verdictsTask(questions, reading.guidance),
        {
          max_tokens: questions.length * TOKENS_PER_VERDICT + THINKING_TOKENS,
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'checks', strict: true, schema: verdictsSchema(questions.length) },
          },
        },
        signal,
      );
      return readVerdicts(reply, questions.length, reading.passages);
    },
    write: (reading, { task, maxTokens }, signal) =>
      complete(reading, task, { max_tokens: maxTokens + THINKING_TOKENS }, signal),
    async fault() {
      try {
        await client.models.list({ timeout: HEALTH_TIMEOUT_MS });
        return null;
      } catch (error) {
        const status = statusOf(error);
        // Not every server lists its models.
        return status === 404 || status === 405 ? null : describe(status);
      }
    },
    close: async () => undefined,
  };
}
