import { setTimeout as sleep } from 'node:timers/promises';
import { ReviewError } from '../../review-error';
import type { Limits } from '../coach';
import {
  causeOf,
  type Complaint,
  complaintOf,
  isOverContext,
  isPassing,
  type OptionalField,
  rejectedField,
} from './complaint';

export interface ChatServer {
  url: string;
  name?: string | undefined;
  key?: string | undefined;
}

export interface Message {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Choice {
  finish_reason?: string;
  message: { content?: string | { text?: string }[] | null; refusal?: string | null };
}

/** Without a schema it is only a probe, and asks for a few tokens. */
export type Complete = (messages: Message[], schema: object | null, limits: Limits) => Promise<Choice>;

/** A review is under 1,000 tokens; the rest is room to reason. */
const MOST_TOKENS = { review: 4000, probe: 64 };
const RETRY = { times: 3, firstMs: 400, leastLeftMs: 2000 };

function choiceIn(body: string): Choice {
  try {
    const [choice] = (JSON.parse(body) as { choices: Choice[] }).choices;
    if (choice?.message) return choice;
  } catch {
    // The parser's message would quote the body.
  }
  throw new ReviewError('malformed_reply', 'The model server did not send a chat completion.');
}

/** Any server that speaks chat completions. A field that it rejects is left out from then on. */
export function connect({ url, name, key }: ChatServer): Complete {
  const address = new URL(url);
  address.pathname = `${address.pathname.replace(/\/$/, '')}/chat/completions`;
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${key || 'none'}` };
  const unsupported = new Set<OptionalField>();

  async function post(request: object, signal: AbortSignal): Promise<string | Complaint> {
    try {
      const response = await fetch(address, {
        method: 'POST',
        headers,
        body: JSON.stringify(request),
        signal,
      });
      const body = await response.text();
      return complaintOf(response, body) ?? body;
    } catch {
      signal.throwIfAborted();
      return { status: 0, text: '' };
    }
  }

  return async (messages, schema, { signal, deadline }) => {
    const leftOut = new Set(unsupported);
    const mostTokens = schema ? MOST_TOKENS.review : MOST_TOKENS.probe;
    const learnt: OptionalField[] = [];
    for (let retries = 0; ;) {
      const options = Object.entries({
        max_completion_tokens: mostTokens,
        max_tokens: leftOut.has('max_completion_tokens') ? mostTokens : null,
        reasoning_effort: 'low',
        temperature: 0,
        response_format: schema && {
          type: 'json_schema',
          json_schema: { name: 'review', strict: true, schema },
        },
      }).filter(([field, value]) => value !== null && !leftOut.has(field as OptionalField));
      const outcome = await post(
        { model: name || 'default', messages, ...Object.fromEntries(options) },
        signal,
      );
      if (typeof outcome === 'string') {
        for (const field of learnt) unsupported.add(field);
        return choiceIn(outcome);
      }

      const field = rejectedField(
        outcome,
        options.map(([sent]) => sent as OptionalField),
      );
      if (field) {
        leftOut.add(field);
        if (schema && !isOverContext(outcome)) learnt.push(field);
        continue;
      }

      const wait = outcome.retryAfterMs ?? RETRY.firstMs * 2 ** retries;
      const mayPass = isPassing(outcome);
      if (!mayPass || ++retries > RETRY.times || Date.now() + wait + RETRY.leastLeftMs > deadline)
        throw new ReviewError(
          mayPass && outcome.status === 429 ? 'busy' : 'model_unavailable',
          causeOf(outcome),
        );
      await sleep(wait, null, { signal });
    }
  };
}
