import MiniSearch, { type SearchResult } from 'minisearch';
import { stemmer } from 'stemmer';
import { foldForSearch } from './text';

/** Words that frame a question and say nothing of its subject. */
const STOP_WORDS = new Set(
  `a about am an and answer any are as at be been by can could deal dealing dealt describe did do does example
  for from give had handle handled handling has have he her him his how i if im in interview is it its me my of on
  or our question she should so tell that the their them they this to us was we were what whats when where which
  will with would you your youre youve`.split(/\s+/),
);

/** Phrases that splitting into words would lose or mistake. */
const PHRASES: [RegExp, string][] = [
  [/\bl ?(?:&|\+|\/|and|n) ?d\b/g, 'labor delivery'],
  [/(?<=^|\b(?:the|an|why) )or\b/g, 'operating room'],
  [/\bmedsurg\b/g, 'med surg'],
  [/\b(pre|post) op\b/g, '$1op'],
  [/\bco work/g, 'cowork'],
  [/\ba time\b(?! out)/g, 'a'],
];

/** The fewest letters at which a word also finds longer ones, and at which it may hold one typo or two. */
const LETTERS_FOR = { prefix: 4, oneTypo: 4, twoTypos: 7 };
/** When nothing has every word, the share of the query that a result must have. Rare words weigh more. */
const ENOUGH_OF_QUERY = 0.4;

function wordsOf(text: string): string[] {
  return text.split('\n').flatMap((line) => {
    const folded = foldForSearch(line).replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '');
    const spelled = PHRASES.reduce((rest, [phrase, words]) => rest.replace(phrase, words), folded);
    return spelled.match(/[\p{L}\p{N}]+/gu) ?? [];
  });
}

/** Each looser reading is tried only if the last found nothing, so "ER" is not "error" and "fall" is not "call". */
function lookUp(index: MiniSearch, word: string): SearchResult[] {
  const asTyped = { queries: [word], prefix: word.length >= LETTERS_FOR.prefix };
  const readings = [
    { queries: [asTyped, stemmer(word)] },
    { queries: [word], prefix: true },
    ...(word.length >= LETTERS_FOR.oneTypo ? [{ queries: [word], fuzzy: 1 }] : []),
    ...(word.length >= LETTERS_FOR.twoTypos ? [{ queries: [word], fuzzy: 2 }] : []),
  ];
  for (const reading of readings) {
    const hits = index.search(reading);
    if (hits.length > 0) return hits;
  }
  return [];
}

/** The positions of the matching items, best first. */
function rank(index: MiniSearch, words: string[]): number[] {
  const matches = new Map<number, { words: number; weight: number; score: number }>();
  let wholeWeight = 0;
  for (const word of words) {
    const hits = lookUp(index, word);
    const weight = Math.log(1 + index.documentCount / Math.max(1, hits.length));
    wholeWeight += weight;
    for (const { id, score } of hits) {
      const sum = matches.get(id) ?? { words: 0, weight: 0, score: 0 };
      matches.set(id, { words: sum.words + 1, weight: sum.weight + weight, score: sum.score + score });
    }
  }
  const ranked = [...matches].sort(([, a], [, b]) => b.score - a.score);
  const whole = ranked.filter(([, match]) => match.words === words.length);
  const near = ranked.filter(([, match]) => match.weight >= ENOUGH_OF_QUERY * wholeWeight);
  return (whole.length > 0 ? whole : near).map(([position]) => position);
}

export interface SearchField<Item> {
  text: (item: Item) => string;
  /** How much a match here counts; 1 unless given. */
  boost?: number;
}

export interface Search<Item> {
  /** Builds the index now, and not at the first query. */
  prepare(): void;
  /** The items that match, best first. A query with no words matches all, in their own order. */
  find(query: string): readonly Item[];
}

function buildIndex<Item>(items: readonly Item[], fields: readonly SearchField<Item>[]): MiniSearch {
  const index = new MiniSearch({
    fields: Object.keys(fields),
    tokenize: wordsOf,
    processTerm: (word) => [...new Set([word, stemmer(word)])],
    searchOptions: {
      tokenize: (word) => [word],
      processTerm: (word) => word,
      boost: Object.fromEntries(fields.map(({ boost = 1 }, name) => [name, boost])),
    },
  });
  index.addAll(items.map((item, id) => ({ id, ...fields.map(({ text }) => text(item)) })));
  return index;
}

export function createSearch<Item>(
  items: readonly Item[],
  fields: readonly SearchField<Item>[],
): Search<Item> {
  let index: MiniSearch | undefined;
  const prepare = (): MiniSearch => (index ??= buildIndex(items, fields));
  return {
    prepare,
    find(query) {
      const words = [...new Set(wordsOf(query))];
      if (words.length === 0) return items;
      const subject = words.filter((word) => !STOP_WORDS.has(word));
      return rank(prepare(), subject.length > 0 ? subject : words).flatMap(
        (position) => items[position] ?? [],
      );
    },
  };
}
