import { asSentence, endsSentence } from '@nursing/shared/compose';
import { isLongEnough } from '@nursing/shared/review';
import { countWords, findBlanks } from '@nursing/shared/text';
import type { Submission } from '../coach';
import { MOST_BLANKS, MOST_WORDS, passageFaults, rewriteFaults } from '../guards/rewrite';
import { lowerFirst, oneLine } from './checks';
import type { JudgedPoint, Judgement, Passage } from './judge';
import { LIST_ITEM } from './passages';

/** A sentence of hers, or a stretch of dictation that only makes sense reworded as one. */
export interface Piece {
  passages: Passage[];
  text: string;
  isRough: boolean;
}

/** A lacking point, and the piece that it belongs after; undefined at the very start. */
export interface Gap {
  point: JudgedPoint;
  after: Piece | undefined;
}

/** What a rewrite keeps of the answer, and what it must add, costliest first. */
export interface Plan {
  kept: Piece[];
  gaps: Gap[];
}

/** The model's sentence for a gap, or its rewording of a piece. */
export type Written = Map<Gap | Piece, string>;

const LEAD_INS = ['Specifically,', 'Also,', 'On top of that,', 'Finally,'];
const MOST_GAPS = LEAD_INS.length;
const WORDS = { gap: 12, piece: 60 };
/** In an unsafe answer, a passage with these log-odds may be part of the act. */
const DOUBTFUL = -2;
const OWNING_UP = 'The safe way to handle that is [what you would do instead].';

/** Her words as they were typed, made a sentence. */
const asSpoken = ({ text }: Passage | Piece): string =>
  asSentence(oneLine(text.replace(LIST_ITEM, '')).replace(/\bi\b(?!\.)/g, 'I'));

/** The passages worth most that fit in `room` words, in her order. */
function keptOf(
  { passages, points, isOnTopic, suspect, unsafe }: Judgement,
  submission: Submission,
  room: number,
): Passage[] {
  const isCited = (passage: Passage): boolean => points.some((point) => point.passage === passage);
  const worth = (passage: Passage): number => (isCited(passage) ? 2 : 0) - Math.max(passage.filler, -9);
  function isSafe(passage: Passage, index: number): boolean {
    if (passage === suspect) return !unsafe && isCited(passage);
    // What follows an unsafe act tends to excuse it.
    return !unsafe || (passage.act < DOUBTFUL && (index < passages.indexOf(unsafe) || isCited(passage)));
  }
  const fits = (text: string): boolean =>
    countWords(text) <= room &&
    findBlanks(text).length < MOST_BLANKS &&
    passageFaults(text, submission).length === 0;
  const best = passages
    .filter((passage, index) => isOnTopic && isSafe(passage, index) && worth(passage) > 0)
    .sort((one, other) => worth(other) - worth(one))
    .reduce<Passage[]>((kept, next) => {
      const more = passages.filter((passage) => passage === next || kept.includes(passage));
      return fits(more.map(asSpoken).join(' ')) ? more : kept;
    }, []);
  // An act that she only names may be rejected by the very words that were cut.
  const isStranded = (passage: Passage): boolean => {
    const at = passages.indexOf(passage);
    return (
      passage.act > 0 &&
      !isCited(passage) &&
      passages.slice(Math.max(0, at - 1), at + 2).some((near) => !best.includes(near))
    );
  };
  return best.filter((passage) => !isStranded(passage));
}

function piecesOf(kept: Passage[], answer: string): Piece[] {
  const pieces: Piece[] = [];
  for (const passage of kept) {
    const last = pieces.at(-1);
    const text = `${last?.text} ${passage.text}`;
    if (last && !endsSentence(last.text) && answer.includes(text) && countWords(text) <= WORDS.piece)
      pieces.splice(-1, 1, { passages: [...last.passages, passage], text, isRough: true });
    else pieces.push({ passages: [passage], text: passage.text, isRough: passage.rough > 0 });
  }
  return pieces;
}

export function planRewrite(judgement: Judgement, submission: Submission): Plan {
  const { points } = judgement;
  const cost = ({ weight, chance }: JudgedPoint): number => weight * (1 - chance) ** 2;
  const lacking = points
    .filter(({ verdict }) => verdict === 'missing')
    .sort((one, other) => cost(other) - cost(one))
    .slice(0, MOST_GAPS);
  const room = MOST_WORDS - WORDS.gap * (lacking.length + 1);
  const kept = piecesOf(keptOf(judgement, submission, room), submission.answer);

  // A rubric runs in the order of a good answer, so a point goes after those that come before it there.
  function gapFor(point: JudgedPoint): Gap {
    const at = points.indexOf(point);
    const makes = (some: JudgedPoint[]) => (piece: Piece) =>
      some.some(({ passage }) => passage && piece.passages.includes(passage));
    if (!kept.some(makes(points.slice(at)))) return { point, after: kept.at(-1) };
    return { point, after: at === 0 ? undefined : (kept.findLast(makes(points.slice(0, at))) ?? kept[0]) };
  }
  const hasSubstance = lacking.length > 0 || isLongEnough(kept.map(asSpoken).join(' '));
  return { kept, gaps: (hasSubstance ? lacking : points.slice(0, MOST_GAPS)).map(gapFor) };
}

/**
 * Joins her words and the model's. A gap that has no sentence gets a blank, and a piece that has no rewording stays
 * hers. A change that would break a limit is left out.
 */
export function joinRewrite(
  { kept, gaps }: Plan,
  written: Written,
  { points, unsafe }: Judgement,
  submission: Submission,
): string | null {
  const inOrder = gaps.toSorted((one, other) => points.indexOf(one.point) - points.indexOf(other.point));
  function textWith(lines: Written): string {
    const linesAfter = (piece: Piece | undefined): string[] =>
      inOrder.flatMap((gap) => (gap.after === piece && lines.get(gap)) || []);
    const sentences = kept.flatMap((piece) => [lines.get(piece) ?? asSpoken(piece), ...linesAfter(piece)]);
    return [...linesAfter(undefined), ...sentences, ...(unsafe ? [OWNING_UP] : [])].join(' ');
  }
  const isSound = (text: string): boolean => rewriteFaults(text, submission).length === 0;

  const blanks = gaps.map(
    (gap) => [gap, `${LEAD_INS[inOrder.indexOf(gap)]} [${lowerFirst(gap.point.text)}].`] as const,
  );
  const lines: Written = new Map();
  for (const [place, line] of new Map<Gap | Piece, string>([...blanks, ...written]))
    if (!isSound(textWith(lines.set(place, line)))) lines.delete(place);
  return isSound(textWith(lines)) ? textWith(lines) : null;
}
