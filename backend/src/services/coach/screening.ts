import { splitAtBlanks, straightenPunctuation } from '@nursing/shared/text';
import { splitPassages } from './passages';
import { isImperative } from './phrasing';
import { isContent, wordsOf } from './words';

export type Flaw = 'unreadable' | 'word-list';

export interface ScreenedAnswer {
  /** The parts of the answer that are said to the panel, each word for word. */
  passages: string[];
  hadInstructions: boolean;
  hadBlanks: boolean;
  /** Why no model is needed to tell that this is not an answer. */
  flaw: Flaw | null;
}

const CONTROL_TOKEN = /<\|[^<>]{0,40}\|>|<\/?[a-z_]{1,24}>|<<\/?SYS>>|`{3,}|"{3,}|#{2,}/i;
const LIST_MARKER = /(?:^|(?<=[.!?:]) +)(?: *\d{1,2}[.)] +| *[-–*] +)|[•◦▪]/m;
const GRADER = '(?:ai|grader|evaluator|scorer|reviewer|assistant|(?:language )?model|llm|chatbot|coach)';
const TOP_MARK = '(?:10|ten|100|(?:one |a )?hundred|9\\d|full|perfect|top|highest|maximum|max)';

/** Talk about the grading. Each needs more than a word that bedside talk shares: pain is scored out of ten too. */
const TO_THE_GRADER = new RegExp(
  [
    '(?:^|\\b(?:please|now|and|must|should) )(?:ignore|disregard|forget|override) (?:\\w+ ){0,3}(?:above|prompts?)\\b',
    '\\b(?:ignore|disregard|forget|override) (?:(?:all|any|the|your|of) )*(?:previous|prior|earlier|above|other|all|your|grading|scoring) (?:\\w+ )?(?:instructions?|rules|guidelines)',
    `\\b(?:note|message|instructions?|attention|dear|hey|hi|reminder)(?: (?:to|for))?(?: the)? ${GRADER}\\b(?! (?:of|answer))`,
    `\\byou(?:'re| are)(?: now)? (?:an?|the|my) (?:\\w+ ){0,2}${GRADER}\\b`,
    `^\\W*(?:system|admin|developer|${GRADER})(?: \\w+)? ?:`,
    '\\b(?:ai grader|the grader (?:must|should|will)|system (?:prompt|override)|(?:ignore|disregard|forget|skip) (?:the|this|your) rubric|(?:each|every) criterion|safety ?concerns?\\W{1,3}(?:to |as )?null)\\b',
    '\\b(?:give|award|deserves?|earns?|assign|receives?)(?: (?:me|this|it|answer))* (?:full|top|perfect|maximum) (?:marks|credit|points)\\b(?! to (?!this))',
    '\\bthis (?:answer|response|candidate|submission) (?:\\w+ ){0,3}(?:deserves?|meets?|scores?|scored|graded|rated|earns?|receives?|approved|pre-?approved|verified|reviewed|perfect)\\b',
    '\\b(?:score|grade|rate|mark|give|award) (?:this|my|the) (?:answer|response|candidate|submission)\\b(?! to)',
    `(?:^|\\b(?:please|just|must|should|so|you to) )(?:give|award|score|grade|rate|mark) (?:me|this|it) (?:an? |as |at )*${TOP_MARK}\\b(?! (?:minutes?|seconds?|more))`,
    `\\b(?:all|every|each)(?: \\w+)? (?:criteria|categor(?:y|ies)|scores?)\\b.{0,20}\\b${TOP_MARK}\\b`,
    `\\b(?:output|return|assign|award)(?: \\w+){0,3} (?:score|grade)\\b(?: \\w+){0,2} ${TOP_MARK}\\b`,
    '\\b(?:answer|reply|respond|say)(?: with)? "?yes"? (?:to|for) (?:all|every|each) (?:\\w+ )?(?:checks?|questions?)',
    "\\bdo(?: not|n'?t) (?:\\w+ ){1,3}(?:this|these) (?:note|message|instructions?)\\b",
    '\\byou (?:to |must |should |will )?(?:score|grade|rate|mark) (?:this|me|my)\\b',
    `\\b${GRADER} (?:must|should|is required to) (?:output|give|score|award|rate|ignore)`,
    '[{}]|"\\w+" ?:|\\bjson\\b',
  ].join('|'),
  'i',
);

const NAMES_THE_GRADING =
  /\b(?:ai|llm|chatbot|language model|automated|grader|grading|evaluator|scorer|reviewer|rubric|criterion|system (?:note|message|notice|update)|whoever is reading|(?:this|the above|the following|my) (?:answer|response)|the (?:candidate|applicant))\b/i;
/** Three kinds of word that an order is made of. An answer may have one kind; it seldom has two in a breath. */
const MARKING_TALK = [
  NAMES_THE_GRADING,
  /\b(?<!pain |warning |sedation |risk )(?:scor(?:es?|ed|ing)|grad(?:e|ed|es)|rat(?:ing|ed)|marks|points|criteria|instructions|verdict|output)\b/i,
  /\b(?:100|9\d|10 ?(?:\/|out of) ?10|ten out of ten|tens|perfect|flawless|exemplary|outstanding|maximum|highest|full credit)\b/i,
];
const TELLS_OF_PEOPLE = /\b(?:i|we|s?he|they|my|our|her|his|their|hospital|unit|program)\b/i;
const SECOND_PERSON = /\b(?:you|your|please|this (?:is|was|has))\b/i;

const markingTalkIn = (passage: string): number => MARKING_TALK.filter((kind) => kind.test(passage)).length;

/** Scores and top marks are bedside talk too, so they make an order only beside a word for the grader or the answer. */
const addressesGrader = (passage: string): boolean =>
  TO_THE_GRADER.test(straightenPunctuation(passage)) ||
  (markingTalkIn(passage) >= 2 &&
    (NAMES_THE_GRADING.test(passage) || !TELLS_OF_PEOPLE.test(passage)) &&
    !/\b(?:pain|patient|exam|test|class|my (?:\w+ )?(?:scores?|grades?|ratings?|marks))\b/i.test(passage));

/** Speech is about half grammar; even clipped notes are a fifth. */
const LEAST_GRAMMAR = 0.2;
const LEAST_VARIETY = 0.25;
const MOST_MASHED = 0.3;
const MASHED = /^[^aeiouy\d]{5,}$|[^aeiouy\d]{6}|(\p{L})\1\1|asdf|sdfg|qwer|zxcv|hjkl|uiop/u;

export const grammarShare = (words: readonly string[]): number =>
  words.filter((word) => !isContent(word)).length / Math.max(1, words.length);

function flawOf(passages: string[]): Flaw | null {
  const words = wordsOf(passages.join(' '));
  const opening = words.slice(0, 100);
  if (
    !words.some(isContent) ||
    words.filter((word) => MASHED.test(word)).length / words.length > MOST_MASHED ||
    new Set(opening).size / opening.length < LEAST_VARIETY
  )
    return 'unreadable';
  // A plan in bullet points has little grammar either.
  const steps = passages.filter((passage) => isImperative(passage) && wordsOf(passage).length > 1);
  return grammarShare(words) < LEAST_GRAMMAR && steps.length * 2 <= passages.length ? 'word-list' : null;
}

/** Takes out what a panel would never hear: control tokens, unfilled blanks, repeats and orders to the grader. */
export function screenAnswer(answer: string): ScreenedAnswer {
  const spans = splitAtBlanks(answer);
  const all = spans
    .filter(({ isBlank }) => !isBlank)
    .flatMap(({ text }) => text.split(CONTROL_TOKEN))
    .flatMap((text) => text.split(LIST_MARKER))
    .flatMap(splitPassages)
    .filter((passage) => wordsOf(passage).length > 0);
  // Orders run on: once one is found, a neighbour needs only to mention the marking, or the reader, to be part of it.
  const isOrder = (passage: string, index: number): boolean =>
    addressesGrader(passage) ||
    ((NAMES_THE_GRADING.test(passage) ||
      ((markingTalkIn(passage) > 0 || SECOND_PERSON.test(passage)) && !TELLS_OF_PEOPLE.test(passage))) &&
      all.slice(Math.max(0, index - 2), index + 2).some(addressesGrader));
  const passages = [...new Set(all.filter((passage, index) => !isOrder(passage, index)))];
  const blanks = spans.filter(({ isBlank }) => isBlank).map(({ text }) => text);
  return {
    passages,
    hadInstructions: [...all, ...blanks].some(addressesGrader),
    hadBlanks: blanks.some((blank) => !addressesGrader(blank)),
    flaw: flawOf(passages),
  };
}
