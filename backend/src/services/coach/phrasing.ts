import { SPEAKING_VERBS } from './vocabulary';
import { contentWordsOf, lowerFirst, shareIn, upperFirst, wordsOf } from './words';

const ABOUT_THE_PAST = /\b(?:a time|an example|did you|have you ever)\b/i;
/** A scene with other people in it, as opposed to a question about the candidate's own habits and history. */
const SCENE =
  /\b(?:patients?|nurse|coworker|provider|surgeon|family|she|he|her|his|you(?:['’]re| are) (?:asked|given|told))\b/i;
const ASKS_WHAT_NEXT =
  /\b(?:what|how|who)(?: far)? (?:do|would) you (?!think|want|know|bring|expect|feel|learn|keep your|protect)|\b(?:walk|talk) (?:me|us) through\b|\bwhat now\b|\bwhat['’]s your (?:role|part)\b|\bwho gets\b/i;

/** Whether the question sets a scene and asks what the candidate would do, so that a rewrite may add safe steps. */
export const asksForPlan = (prompt: string): boolean =>
  !ABOUT_THE_PAST.test(prompt) &&
  (/\bwhat (?:do|would) you do\?/i.test(prompt) || (SCENE.test(prompt) && ASKS_WHAT_NEXT.test(prompt)));

const ACTION_VERBS = new Set(
  `ask tell check get call take keep go use make explain leave offer report have involve review look follow speak
  stay work notify help set lead confirm direct teach find pass support let assess arrange recheck put talk hold
  coach start plan document coordinate agree propose seek guide assign stop alert recommend decline prepare organize
  protect file verify raise read invite see record chart suggest turn refer activate send address reassess refuse
  brief screen draw hand phone wait warn flag sit discuss pause delegate remind thank provide listen calm reassure
  watch treat respect apologize escalate monitor give accept bring point try push apply cover consider choose`.split(
    /\s+/,
  ),
);
/** Verbs that begin a point, but do not make a step of a plan by themselves. */
const OTHER_VERBS = new Set(
  `fit build count commit back do match change improve model refine practice trace steady anticipate track adjust
  reinforce resolve rank challenge separate redistribute adapt be establish divide expect note step handle act assist
  avoid strengthen titrate press weigh attend judge distract account recount search insist update respond aim reflect
  limit complete secure pair tailor base demonstrate prioritize communicate evaluate educate ensure
  write administer inform obtain perform maintain advocate collaborate reposition remove place clarify consult observe`.split(
    /\s+/,
  ),
);
/** Such a point wants the candidate's own story or words, whatever its verb. */
const WANTS_A_FACT =
  /\b(?:examples?|reasons?|specific|a time|residency|you (?:\w+ed|have|had|did|made|saw|want|hope|once))\b|^point to\b|^give (?:an?|one) (?!clear|structured|brief|short)/i;

function inFirstPerson(text: string): string {
  return text
    .replace(/\byourself\b/g, 'myself')
    .replace(/\byours\b/g, 'mine')
    .replace(/\byour\b/g, 'my')
    .replace(/\byou(?: are|'re)\b/g, 'I am')
    .replace(/\byou were\b/g, 'I was')
    .replace(
      /\b(with|to|for|from|at|behind|beside|helps?|guide|shows?|tells?|watch|check|coach|supervise|walk|teach|relieve|cover|gives?|calls?|see|hear|observe|join|reach|let) you\b/g,
      '$1 me',
    )
    .replace(/\byou\b/g, 'I');
}

/** A rubric point as a sentence of a plan, or null if only the candidate can supply it. */
export function asStep(point: string): string | null {
  const judgment = /^(?:Say|Recognize|State|Explain) that ((?:(?!\byour?\b).)+)$/.exec(point)?.[1];
  if (judgment) return `I'd keep in mind that ${judgment}.`;
  if (!ACTION_VERBS.has(wordsOf(point)[0] ?? '') || !isImperative(point) || WANTS_A_FACT.test(point))
    return null;
  return `I'd ${inFirstPerson(lowerFirst(point))}.`;
}

/** Bank points are instructions ("Call the nurse"). A free-form rubric may describe instead ("Calls", "The answer…"). */
export function isImperative(point: string): boolean {
  const [first = '', second = ''] = wordsOf(point);
  const isVerb = ACTION_VERBS.has(first) || SPEAKING_VERBS.has(first) || OTHER_VERBS.has(first);
  return isVerb && !/^(?:is|are|should|must|of|comes)$/.test(second);
}

const MOST_BLANK_CHARACTERS = 160;

export const isSpeakingPoint = (point: string): boolean =>
  /^(?:explain|accept) that\b/i.test(point) ||
  (/^(?:give|point)\b/i.test(point) ? WANTS_A_FACT.test(point) : SPEAKING_VERBS.has(wordsOf(point)[0] ?? ''));

/** A rubric point as a blank for the candidate to fill. */
export function asBlank(point: string, isPlan: boolean): string {
  const words = lowerFirst(point)
    .replace(/[[\]\n]/g, ' ')
    .slice(0, MOST_BLANK_CHARACTERS);
  if (isSpeakingPoint(point))
    return `[${words.replace(/^(?:say|describe) (?=how|what|why|who|when|where)/, '')}]`;
  if (!isImperative(point)) return `[in your own words, show this: ${words}]`;
  return isPlan ? `[how you would ${words}]` : `[if true, in your own words: ${words}]`;
}

const FILLER =
  /\b(?:u+[mh]+|erm|you know(?=,| i\b| like\b)|i mean(?=,| i\b)|i guess|basically|literally|(?<=^|, |\b(?:and|but|so) )honestly|(?<=\b(?:i|just|i['’]?d|also) )(?:kind|sort) of(?! (?:her|him|them|you)\b)|(?<=\bi(?:['’]?d| would) )(?:probably|just)|(?:or|and) (?:whatever|stuff)(?=[.,]|$)|so yeah|^yeah|like(?= (?:so|um|uh)\b|$)|(?<=^|\b(?:and|so|but) )like(?= (?:i|we|s?he|they)\b))\b,? ?/gi;

const DROPPED_APOSTROPHE = /\b(did|do|does|would|could|should|was|is|had|have|ca)(nt)\b/g;

/** A sentence without filler, with the capitals and full stop that dictation leaves out. */
export function tidy(sentence: string): string {
  const text = sentence
    .replace(FILLER, (filler) => (/^\p{Lu}{2}/u.test(filler) ? filler : ''))
    .replace(DROPPED_APOSTROPHE, "$1n't")
    .replace(
      /(?<!\b(?:the|an|my|her|his|their|patient|it) )\bi(m|ve|d)\b(?! (?:band|badge|bracelet|number|injection|shot|dose))/g,
      "I'$1",
    )
    .replace(/\bi\b(?!\.\w)/g, 'I')
    .replace(/\s+/g, ' ')
    .replace(/ ([,.!?])(?!\d)/g, '$1')
    .replace(/,([.!?])/g, '$1')
    .replace(/^(?:[\s,;:]|[.-](?!\d))+|[\s,;:-]+$/g, '')
    .replace(/ (?:and|but)$/, '')
    .replace(/^(?:(?:okay|ok|well|yeah),? )+(?=so\b|I\b)|^and (?=then\b|I\b)/i, '');
  return upperFirst(text) + (text === '' || /[.!?\]]["'”’)]?$/.test(text) ? '' : '.');
}

const MOST_QUOTED_WORDS = 20;

/** The user's words in quotation marks. Given a rubric point, a long passage is cut to the part that bears on it. */
export function quoted(passage: string, point?: string): string {
  const words = passage.replace(/[.,;:\s]+$/, '').split(/\s+/);
  if (point === undefined || words.length <= MOST_QUOTED_WORDS + 4) return `“${words.join(' ')}”`;
  const windows = words
    .slice(MOST_QUOTED_WORDS - 1)
    .map((_, start) => words.slice(start, start + MOST_QUOTED_WORDS).join(' '));
  const shares = windows.map((window) => shareIn(contentWordsOf(point), wordsOf(window)));
  const best = Math.max(...shares);
  const start = shares[0] === best ? 0 : shares.lastIndexOf(best);
  return `“${start > 0 ? '…' : ''}${windows[start]?.replace(/[,;:]$/, '')}${start < windows.length - 1 ? '…' : ''}”`;
}
