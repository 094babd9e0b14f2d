import MiniSearch, { type Query, type SearchResult } from 'minisearch';
import { foldForSearch } from './text';

/** Words that frame a question and say nothing of its subject. */
const STOP_WORDS = new Set(
  `a about am an and answer any are as at be become been by can could deal dealing dealt describe did do does example
  for from give had handle handled handling has have he her him his how i if im in interview is it its me my of on
  or our question questions she should so tell that the their them they this to us want was we were what whats when where which
  will with work would you your youre youve`.split(/\s+/),
);

/** Phrases that splitting into words would lose or mistake. */
const PHRASES: [RegExp, string][] = [
  [/\bl ?(?:&|\+|\/|and|n) ?d\b/g, 'labor delivery'],
  [/(?<=^|\b(?:the|an|why) )or\b/g, 'operating room'],
  [/\bmedsurg\b/g, 'med surg'],
  [/\b(pre|post) op\b/g, '$1op'],
  [/\bco work/g, 'cowork'],
  [/\bbehaviou?ral health\b/g, 'mental health'],
  [/\bstar\b(?: method)?/g, 'behavioral'],
  [/\ba time\b(?! out)/g, 'a'],
];

/** A full stemmer would go too far: it takes "diversity" for "diversion", and "weekness" for "week". */
const ENDING = /(?<=.{3})(?:ies|es|ed|ing|(?<=at)ions?|[esy])$/;
const ENDINGS = ['', 'e', 's', 'y', 'es', 'ed', 'ies', 'ing'];

/** The fewest letters at which a word or its root also finds longer words, and at which it may hold one typo or two. */
const LETTERS_FOR = { prefix: 4, rootPrefix: 5, typos: [4, 7] };
/** When nothing has every word, the share of the query that a result must have. Rare words weigh more. */
const ENOUGH_OF_QUERY = 0.4;

function wordsOf(text: string): string[] {
  return text.split('\n').flatMap((line) => {
    const folded = foldForSearch(line).replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '');
    const spelled = PHRASES.reduce((rest, [phrase, words]) => rest.replace(phrase, words), folded);
    return spelled.match(/[\p{L}\p{N}]+/gu) ?? [];
  });
}

function formsOf(word: string): Query {
  const root = word.replace(ENDING, '');
  if (word.length < LETTERS_FOR.prefix) return { queries: [word, `${word}s`] };
  if (root.length >= LETTERS_FOR.rootPrefix) return { queries: [word, { queries: [root], prefix: true }] };
  return { queries: [{ queries: [word], prefix: true }, ...ENDINGS.map((ending) => root + ending)] };
}

/** Each looser reading is tried only if the last found nothing, so "ER" is not "error" and "fall" is not "call". */
function lookUp(index: MiniSearch, word: string): SearchResult[] {
  const corrected = (fuzzy: number): Query => {
    const terms = index.search(word, { fuzzy }).flatMap((hit) => hit.terms);
    return { queries: [...new Set(terms)].map(formsOf) };
  };
  const readings = [
    () => formsOf(word),
    () => ({ queries: [word], prefix: true }),
    ...LETTERS_FOR.typos
      .filter((letters) => word.length >= letters)
      .map((_, extra) => () => corrected(1 + extra)),
  ];
  for (const read of readings) {
    const hits = index.search(read());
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
  const ranked = [...matches].sort(([, a], [, b]) => b.words - a.words || b.score - a.score);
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
  /** Short steps that build the index ahead of the first query. */
  preparation: (() => void)[];
  /** The items that match, best first. A query with no words matches all, in their own order. */
  find(query: string): readonly Item[];
}

const ITEMS_PER_STEP = 10;

export function createSearch<Item>(
  items: readonly Item[],
  fields: readonly SearchField<Item>[],
): Search<Item> {
  const index = new MiniSearch({
    fields: Object.keys(fields),
    tokenize: wordsOf,
    searchOptions: {
      tokenize: (word) => [word],
      boost: Object.fromEntries(fields.map(({ boost = 1 }, name) => [name, boost])),
    },
  });
  function indexNext(count: number): void {
    for (const item of items.slice(index.documentCount, index.documentCount + count))
      index.add({ id: index.documentCount, ...fields.map(({ text }) => text(item)) });
  }
  return {
    preparation: Array.from(
      { length: Math.ceil(items.length / ITEMS_PER_STEP) },
      () => () => indexNext(ITEMS_PER_STEP),
    ),
    find(query) {
      const words = [...new Set(wordsOf(query))];
      if (words.length === 0) return items;
      const subject = words.filter((word) => !STOP_WORDS.has(word));
      indexNext(items.length);
      return rank(index, subject.length > 0 ? subject : words).flatMap((position) => items[position] ?? []);
    },
  };
}
