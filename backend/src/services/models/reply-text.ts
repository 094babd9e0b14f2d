import { jsonrepair } from 'jsonrepair';

/** A reply without the reasoning that some models write before it. Unfinished reasoning leaves nothing. */
export function withoutThoughts(reply: string): string {
  return reply
    .replace(/^[\s\S]*<\/(?:think|thinking|reasoning)>/i, '')
    .replace(/<(?:think|thinking|reasoning)>[\s\S]*$/i, '')
    .trim();
}

/** The last flat JSON object in a reply for each value of its `key`, whatever prose, fences or nesting surround it. */
export function objectsByKey(reply: string, key: string): Map<string, Record<string, unknown>> {
  const found = new Map<string, Record<string, unknown>>();
  for (const [source] of reply.matchAll(/\{[^{}]*\}/g)) {
    try {
      const value = JSON.parse(jsonrepair(source)) as Record<string, unknown>;
      if (key in value) found.set(String(value[key]), value);
    } catch {
      // Braces in prose are not the reply.
    }
  }
  return found;
}
