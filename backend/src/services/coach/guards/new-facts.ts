import { distance } from 'fastest-levenshtein';

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const VALUES = new Map<string, number>([
  ...UNITS.split(' ').map((word, value) => [word, value] as const),
  ...TENS.split(' ').flatMap((word, index) =>
    [word, word.replace(/y$/, 'ies')].map((form) => [form, 20 + 10 * index] as const),
  ),
  ['oh', 0],
  ['hundred', 100],
  ['thousand', 1000],
]);
const NUMBER_WORD = `(?:${[...VALUES.keys()].join('|')})\\b`;
const NUMBER = new RegExp(
  `\\d+(?:,\\d{3}\\b)*|\\b(?!oh\\b)${NUMBER_WORD}(?:(?:[ -]|(?<=hundred) and )${NUMBER_WORD}){0,7}`,
  'gi',
);
/** A capitalised word that does not open a sentence or a quotation. */
const NAME = /(?<=[\p{L}\p{N},;)] |\b(?:Dr|St)\. |[(/-])\p{Lu}\p{L}+/gu;
const LONGEST_ACRONYM = 5;

const partsOf = (number: string): string[] => number.toLowerCase().split(/ and |[ -]/);

/** Reads a number as nurses say it, so that "one twenty" is 120. */
function valueOf(parts: string[]): number {
  return parts.reduce((sum, part) => {
    const value = VALUES.get(part);
    if (value === undefined) return Number(part.replaceAll(',', ''));
    if (value >= 100) return sum - (sum % value) + (sum % value || 1) * value;
    const hasRoom = sum % 100 === 0 || (sum % 10 === 0 && sum % 100 >= 20 && value < 10);
    return hasRoom ? sum + value : Number(`${sum}${value}`);
  }, 0);
}

/** Every run of up to `longest` neighbours. */
function runsOf(items: string[], longest: number): string[][] {
  return items.flatMap((_, start) =>
    items.slice(start, start + longest).map((__, more) => items.slice(start, start + more + 1)),
  );
}

/** The hours and minutes of times such as 1430, as they are spoken. */
const hoursOf = (text: string): number[] =>
  [...text.matchAll(/\b([01]\d|2[0-3])([0-5]\d)\b/g)].flatMap(([, hour, minute]) => [
    Number(hour) % 12 || 12,
    Number(minute),
  ]);

/** The numbers in `text` that `source` gives neither in figures nor in words. */
export function newNumbers(text: string, source: string): string[] {
  // Dictation runs neighbouring numbers together.
  const given = (source.match(NUMBER) ?? []).flatMap((number) => runsOf(partsOf(number), Infinity));
  const known = new Set([1, ...given.map(valueOf), ...hoursOf(source)]);
  // "One" is mostly a pronoun, and the figure in O2 counts nothing.
  return (text.replace(/(?<=\p{L})\d+/gu, '').match(NUMBER) ?? []).filter(
    (number) => ![number, number.replace(/^one /i, '')].some((form) => known.has(valueOf(partsOf(form)))),
  );
}

/** The names and acronyms in `text` that `source` does not give, even misspelt, spelt out or letter by letter. */
export function newNames(text: string, source: string): string[] {
  const names = text.match(NAME);
  if (!names) return [];
  const words = source.toLowerCase().match(/\p{L}+/gu) ?? [];
  const known = new Set(
    runsOf(words, LONGEST_ACRONYM).flatMap((run) => [run.join(''), run.map(([first]) => first).join('')]),
  );
  const isKnown = (name: string): boolean =>
    known.has(name) ||
    known.has(name.replace(/s$/, '')) ||
    words.some((word) => distance(word, name) <= Math.floor((name.length - 1) / 4));
  return names.filter((name) => !isKnown(name.toLowerCase()));
}
