import { asSentence } from '@nursing/shared/compose';
import type { Findings } from '../findings';
import { lowerFirst, oneLine } from './checks';
import type { Judgement, Passage } from './judge';
import type { Plan } from './rewrite';

const MOST_REMARKS = 3;
const QUOTED_WORDS = 30;
/** The log-odds of filler at which a cut is worth advising. */
const SURE = 1;

function quoted({ text }: Passage): string {
  const words = oneLine(text).split(' ');
  return `“${words.slice(0, QUOTED_WORDS).join(' ')}${words.length > QUOTED_WORDS ? '…' : ''}”`;
}

function worked({ passages, points, suspect, unsafe }: Judgement, { kept }: Plan): string[] {
  return (unsafe ? kept.flatMap((piece) => piece.passages) : passages).flatMap((passage) => {
    const point = points.find((one) => one.verdict === 'made' && one.passage === passage);
    return point && passage !== suspect ? `${point.criterion.label}: ${quoted(passage)}` : [];
  });
}

function fixes(
  { passages, points, isOnTopic, suspect, unsafe }: Judgement,
  { kept, gaps }: Plan,
  advice: string | null,
): string[] {
  const lacking = gaps.map(({ point }) => point).filter(({ verdict }) => verdict === 'missing');
  const cut =
    isOnTopic &&
    !unsafe &&
    passages.find(
      (passage) => passage.filler > SURE && !kept.some((piece) => piece.passages.includes(passage)),
    );
  return [
    unsafe &&
      'Say what you would do instead, and why. If it really happened, say that it was wrong and what you changed. A panel can forgive a mistake that you own, but not one that you defend.',
    !isOnTopic &&
      'This does not read as an answer to the question that was asked. A panel can credit only what answers it, so start there, in your own words.',
    suspect &&
      !unsafe &&
      `Read this again: ${quoted(suspect)} If a panel could hear it as cutting a corner on safety or honesty, change it; if not, give your reason.`,
    ...lacking.map(({ text }, index) => (index === 0 && advice) || asSentence(text)),
    ...points.map(
      ({ verdict, text }) => verdict === 'partly' && `Make this unmistakable: ${lowerFirst(text)}.`,
    ),
    cut && `Cut ${quoted(cut)} A panel remembers only a few sentences, so spend them on what you do.`,
  ].filter((fix) => typeof fix === 'string');
}

/** The words of a review, around the model's `advice` on the costliest gap. */
export function remarksOn(
  judgement: Judgement,
  plan: Plan,
  advice: string | null,
): Pick<Findings, 'worked' | 'improve' | 'safetyConcern'> {
  const { unsafe } = judgement;
  const improve = fixes(judgement, plan, advice).slice(0, MOST_REMARKS);
  return {
    worked: worked(judgement, plan).slice(0, MOST_REMARKS),
    improve:
      improve.length > 0
        ? improve
        : [
            'You cover what this panel listens for. Now say it aloud until it comes without reading, since a recited answer sounds less true.',
          ],
    safetyConcern: unsafe ? `A panel is likely to hear this as unsafe or dishonest: ${quoted(unsafe)}` : null,
  };
}
