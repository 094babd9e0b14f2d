import { cleanText } from './text';

/** Offsets in a text, as a text field reports its selection. */
export interface Range {
  start: number;
  end: number;
}

export function capitalized(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

export function endsSentence(text: string): boolean {
  return /[.!?…]["'”’)]?$/.test(text);
}

export function withFullStop(text: string): string {
  return endsSentence(text) ? text : `${text.replace(/[\s,;:]+$/, '')}.`;
}

export function asSentence(text: string): string {
  return capitalized(withFullStop(text));
}

/** Her replies to the guide's steps as one answer, a paragraph each. No word is added or dropped. */
export function joinReplies(replies: readonly string[]): string {
  return replies.map(cleanText).filter(Boolean).map(asSentence).join('\n\n');
}

/** Puts a passage at the cursor as its own paragraph, and tells where it ends. */
export function insertPassage(text: string, cursor: number, passage: string): { text: string; end: number } {
  const restOfWord = /\S$/.test(text.slice(0, cursor)) ? text.slice(cursor).search(/\s|$/) : 0;
  const at = cursor + restOfWord;
  const head = [text.slice(0, at).trimEnd(), passage].filter(Boolean).join('\n\n');
  return { text: [head, text.slice(at).trimStart()].filter(Boolean).join('\n\n'), end: head.length };
}
