import { grammarShare } from './screening';
import { contentWordsOf, senseOf, wordsOf } from './words';

const senses = (words: string): Set<string> => new Set(words.trim().split(/\s+/).map(senseOf));

/** Words that praise or generalise, and so fit any answer. */
const EMPTY = senses(`
  always usually never important huge great good best really definitely truly strongly feel think believe try hope
  people person everybody nursing career passion love compassion empathy dedication excellence integrity commitment
  holistic synergy leverage utilize optimize empower champion dynamic framework continuum outcomes centered evidence
  based interdisciplinary interprofessional multidisciplinary multimodal stewardship culture approach practice
  professional proactive robust seamless innovative collaboration communication teamwork advocacy accountability
  critical judgment quality world class standard mindset resilience lens paradigm alignment stakeholder`);
const VAGUE =
  /\b(?:always|usually|important|i (?:just|think|feel|believe|guess|try)|a lot|stuff|would probably|hope\w*|kind of|(?:people|every(?:body|one)) (?:is|are|has|have))\b/g;

/** Distinct concrete words at which an answer has room for a whole rubric. More earns nothing. */
const ENOUGH_WORDS = 45;
const VAGUENESS_WEIGHT = 0.08;

/** From 0 to 1: how much the answer says that is concrete. Repeating, padding and generalising add nothing. */
export function substanceOf(passages: readonly string[]): number {
  const text = passages.join(' ');
  const concrete = new Set(
    contentWordsOf(text)
      .map(senseOf)
      .filter((sense) => !EMPTY.has(sense)),
  );
  const vague = wordsOf(text).join(' ').match(VAGUE)?.length ?? 0;
  return Math.max(0, Math.min(1, concrete.size / ENOUGH_WORDS) - VAGUENESS_WEIGHT * vague);
}

const STALLING =
  /\b(?:(?:good|great|tough|hard) (?:question|one)$|(?:not|never) (?:really )?think of|nothing (?:really )?comes to mind|hard to (?:pick|say|think)|not big on|knock on wood)\b/;
const FILLER_SUBSTANCE = 0.1;

const isVague = (passage: string): boolean => wordsOf(passage).join(' ').search(VAGUE) >= 0;

/** A passage that stalls, or that generalises and says little else. */
export const isFiller = (passage: string): boolean =>
  STALLING.test(wordsOf(passage).join(' ')) ||
  (isVague(passage) && substanceOf([passage]) <= FILLER_SUBSTANCE);

const BUZZ = { mostGrammar: 0.4, leastEmpty: 0.2 };

/** Jargon strung into sentences: little grammar, and many words that would fit any answer. */
export function isBuzzwords(passages: readonly string[]): boolean {
  const text = passages.join(' ');
  const content = contentWordsOf(text);
  const empty = content.filter((word) => EMPTY.has(senseOf(word))).length;
  return grammarShare(wordsOf(text)) < BUZZ.mostGrammar && empty >= BUZZ.leastEmpty * content.length;
}
