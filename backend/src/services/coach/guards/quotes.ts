const WORD = /[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu;

const fold = (word: string): string => word.toLowerCase().replace(/['’]/, '');

/** A text's words, without case or punctuation. */
export function wordsOf(text: string): string[] {
  return (text.match(WORD) ?? []).map(fold);
}

/** The passage of `answer` that a model quoted, exactly as it was typed; null if those words are not there. */
export function locate(quote: string, answer: string): string | null {
  const wanted = wordsOf(quote);
  if (wanted.length === 0) return null;
  const matches = [...answer.matchAll(WORD)];
  const words = wordsOf(answer);
  const start = words.findIndex((_, at) => wanted.every((word, index) => words[at + index] === word));
  const [first, last] = [matches[start], matches[start + wanted.length - 1]];
  if (!first || !last) return null;
  return answer.includes(quote.trim())
    ? quote.trim()
    : answer.slice(first.index, last.index + last[0].length);
}

/** What `text` puts in double quotation marks that `source` does not say. */
export function misquotes(text: string, source: string): string[] {
  return [...text.matchAll(/["“]([^"“”]+)["”]/g)]
    .flatMap(([, quote = '']) => quote.split(/…|\.{3}/))
    .filter((quote) => wordsOf(quote).length > 0 && locate(quote, source) === null);
}
