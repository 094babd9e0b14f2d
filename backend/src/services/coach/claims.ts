import { NEGATIONS } from './vocabulary';
import { isContent, wordsOf } from './words';

/** A content word, with the little grammar that decides whether it is true. */
export interface Claim {
  word: string;
  /** It comes soon after "not", "never" or "without". */
  isDenied: boolean;
  /** It is the first content word after a denial. */
  headsDenial: boolean;
  /** Set on the verb of a clause that a pronoun starts: who acts. */
  actor: 'speaker' | 'other' | null;
  /** The speaker is the latest subject named. */
  followsSpeaker: boolean;
  /** It follows "would", "will" or the like: a plan rather than an event. */
  isPlanned: boolean;
}

const MODALS = new Set(['would', 'will', 'should', 'could', 'might', 'may', 'can']);
const OTHERS = new Set(['he', 'she', 'they', 'we']);
const CLAUSE_STARTS = new Set(['i', ...OTHERS, 'but', 'so', 'because', 'and', 'then', 'until', 'before']);
const DENIALS = new Set([...NEGATIONS, 'instead', 'rather']);
const DENIAL_REACH = 4;
const STAFF =
  /^(?:preceptor|instructor|nurse|doctor|provider|physician|manager|aide|coworker|pharmacist|team)$/;
const PAST = /ed$|^(?:told|gave|took|said|saw|found|made|caught|came)$/;

export function claimsOf(text: string): Claim[] {
  const claims: Claim[] = [];
  let followsSpeaker = true;
  let isPlanned = false;
  for (const clause of text.split(/[,;:.!?]/)) {
    const words = wordsOf(clause);
    let denialLeft = 0;
    let actor: Claim['actor'] = null;
    for (const [index, word] of words.entries()) {
      if (CLAUSE_STARTS.has(word)) denialLeft = 0;
      if (word === 'i' || OTHERS.has(word)) {
        followsSpeaker = word === 'i';
        actor = followsSpeaker ? 'speaker' : 'other';
        isPlanned = false;
      }
      if (MODALS.has(word)) isPlanned = true;
      if (DENIALS.has(word)) denialLeft = DENIAL_REACH;
      if (!isContent(word)) continue;
      const [isDenied, headsDenial] = [denialLeft > 0, denialLeft === DENIAL_REACH];
      claims.push({ word, isDenied, headsDenial, actor, followsSpeaker, isPlanned });
      // "My preceptor called" changes the subject; "I told my preceptor" does not.
      if (STAFF.test(word) && PAST.test(words[index + 1] ?? '')) followsSpeaker = false;
      denialLeft = Math.max(0, denialLeft - 1);
      actor = null;
    }
  }
  return claims;
}
