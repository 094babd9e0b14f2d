import { type Calibration, evidenceOf } from './calibration';
import type { Finding } from './judge';
import { findSupport, locateQuote } from './support';

export interface Concern {
  /** The rubric's failing act, or null for one that the rubric does not list. */
  act: string | null;
  criterionId: string | null;
  /** The passages that hold the act, likeliest first. */
  passages: number[];
}

export function findConcern(
  findings: Finding[],
  passages: string[],
  calibration: Calibration,
): Concern | null {
  for (const { kind, text, criterionId, logOdds, quote } of findings) {
    if (kind !== 'act') continue;
    const support = findSupport(text, passages);
    const passage = (quote ? locateQuote(quote, passages) : null) ?? support.passage;
    if (passage !== null && evidenceOf(logOdds, calibration.act) + 4 * support.share > 4)
      return { act: text, criterionId, passages: [passage] };
  }
  return null;
}
