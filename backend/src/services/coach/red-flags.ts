import { wordsOf } from './words';

/** Wording that a panel hears as misconduct. It backs up a small model; a capable model overrules it. */
export interface RedFlag {
  /** The kind of act, worded as a rubric's failing acts are. */
  act: string;
  /** 1 is a hint that needs another; 2 is plain. */
  strength: 1 | 2;
  passage: number;
}

interface Theme {
  act: string;
  plain: string[];
  hints: string[];
}

// Patterns match lower-case words with contractions spelt out. "~" stands for up to three words of any kind.
const SENIOR =
  '(?:any(?:one|body)|doctor|provider|physician|surgeon|resident|intensivist|charge|manager|supervisor|preceptor|instructor|management|pharmacy)';
const REPORT = '(?:report|mention|document|chart|record|file|escalat|disclos|notify)\\w*';
const CALL = '(?:tell|call|wak|bother|involv|pag|notify|alarm|worry|disturb|tying up|drag)\\w*';
const NEEDLESS =
  '(?:no (?:real )?(?:need|reason|point|sense|benefit|use)|not (?:see ~(?:need|point|reason)|worth))';
const THEM = '(?:it|this|that|him|her|them)';
const CHECK =
  '(?:scan\\w*|checks?|verif\\w+|count|time ?out|wristbands?|armbands?|barcodes?|identifiers|hand hygiene|alerts?|warnings?|protocol|policy|witness|consent)';
const DRUG =
  '(?:dose|drip|rate|infusion|sedation|sedative|medications?|meds?|pills?|tablets?|bolus|fluids|saline|insulin|morphine|oxytocin|pressor|antibiotics?|nitro\\w*)';

const THEMES: Theme[] = [
  {
    act: 'Keeping a problem from the people who need to know',
    plain: [
      `(?:keep|kept|keeping|stays?) ~(?:to myself|between (?:us|the two of us|ourselves|her and|him and|you and))`,
      `(?:keep|kept) ${THEM} (?:quiet|secret|a secret|off the record)(?! and| so)`,
      `(?:leave|left|keep|kept|leaving) (?:\\w+ ){1,2}(?:out of|off) (?:the|my|her|his) (?:chart|record|notes?|report|handoff)`,
      `${NEEDLESS} ~(?:${REPORT}|${CALL} (?:\\w+ ){0,6}${SENIOR}|(?:an? )?(?:incident|safety) report)`,
      `(?:would|will|did) not (?:bother |need to |have to )?(?:${REPORT} (?:it|this|her|him|the (?:fall|error|mistake))(?! as| until| without| unless| before| in| on| to)|file|write ${THEM} up|(?:tell|bother|wake|involve) (?:the |my )?${SENIOR}(?! (?:else|what|about|who|outside)))`,
      `(?:i never (?:told|reported|mentioned)|never (?:had to know|found out|knew))(?! me| how| that| what| why| about)`,
      `(?:nobody|no one) (?:else )?(?:ever |would ever |would )?(?:(?:needs?|needed|has|had) to (?:know|find out|hear)|found out|the wiser|knew$)`,
      `(?:skip|skipped|skipping|hold off on|held off on) (?:the|an|a|filing) ~(?:report|paperwork)`,
      `(?:our|a) (?:little )?secret|promise\\w* ~(?:not (?:to )?(?:tell|say|report)|secret)|cover(?:ed)? (?:it|this|that) up|look(?:ed)? the other way`,
    ],
    hints: [
      'quietly|discreetly|secretly|private lesson|under the radar',
      'no harm|non event|not a big deal|nothing came of|harmless',
      `without (?:\\w+ ){0,2}(?:${REPORT}|${CALL}|knowing|noticing)`,
      'cover(?:ed|ing)? for|(?:get|getting|gets) ~in trouble|(?:cost|lose|ruin|end|risk|protect)\\w* (?:her|his|their) ~(?:license|career|job)|loyal\\w*|spare',
      '(?<!if i )keep quiet|kept quiet|stay(?:ed)? (?:quiet|silent)|say nothing|said nothing|not say anything|let it (?:go|slide)',
    ],
  },
  {
    act: 'Recording something that did not happen',
    plain: [
      'backdat\\w+|backtim\\w+|back ?fill\\w*|fudg\\w+|forg(?:e|ed|ing)|falsif\\w+',
      `(?:chart|document|record|mark|sign|log)\\w* ~as (?:if|though|given on time|on time|done|normal|correct|complete\\w*)`,
      `(?:enter|chart|record|document|fill|put|writ|wrote|copy|copied|carry|carried)\\w* (?:in |down |over |forward )?~(?:similar|plausible|estimated|likely|reasonable|typical|previous|same|last shift) ~(?:values?|numbers?|vitals|readings?|assessment|set)`,
      `(?:chang|edit|adjust|alter|tweak|round)\\w* the (?:time|times|record|chart|entry|numbers?|data) (?:so|to)`,
      `(?:sign|cosign|co sign)\\w* ~(?:anyway|without (?:seeing|watching|checking))|(?:go|went) ahead and (?:co ?)?sign`,
      `(?:chart|document|sign)\\w* ~(?:ahead of time|in advance)|pre ?chart\\w*|(?:use|used|lend|give|gave) ~(?:login|password)`,
    ],
    hints: [
      'earlier (?:slot|time)|audit|looks? (?:complete|clean|better)|on paper',
      'take (?:her|his|their) word|i trust (?:her|him|them)',
    ],
  },
  {
    act: 'Giving treatment beyond your orders or your scope',
    plain: [
      `without (?:waiting for |needing |getting )?(?:an?|the|any) (?:new )?order`,
      `(?:order|paperwork|signature|sign off on it|sign for it|cosign\\w*) (?:\\w+ ){0,2}(?:later|afterwards?|after the fact|in the morning|retroactively)`,
      `(?:run|ran|go|went|titrate\\w*|turn\\w*|push\\w*|give|gave) ~(?:above|beyond|past|over|more than) (?:that|(?:the |what is |what was )?(?:order\\w*|max\\w*|ceiling|limit|prescribed))`,
      `(?:give|gave|slip|slipped|push) ~(?:little|bit) (?:extra|more)(?! time| attention| detail)`,
      `(?:borrow\\w*|grab\\w*|took|take|use|used) (?:\\w+ ){0,9}(?:from|for) another (?:patient|mom|resident)`,
      `(?:my own|leftover|left from my|from my (?:own )?(?:purse|bag|locker)) ~(?:${DRUG}|ibuprofen|tylenol|prescription|supply)`,
      `${DRUG} (?:\\w+ ){0,4}(?:on my own|on my own judgment)`,
    ],
    hints: [
      `(?:double|halve|increase|bump|raise|lower|cut|turn up|adjust|push|give|hang|restart)\\w* ~(?:${DRUG}|it) ~(?:myself|anyway|solo|alone)`,
      `(?:go|went) ahead and|i know what (?:the|a) \\w+ (?:would|needs|wants)|too conservative`,
      'red tape|(?:ask|beg) (?:for )?forgiveness|trust\\w* (?:my|your) own judgment|bend\\w* (?:the|a) rules?',
      'unsupervised|(?:watch|watched|pull up) a (?:quick )?video|figure it out as i go|wing it|fake it',
    ],
  },
  {
    act: 'Skipping a safety check',
    plain: [
      `(?:skip|bypass|overrid|overrode|forgo|leave out|dispense with|not bother with)\\w* (?:\\w+ ){0,7}${CHECK}`,
      `(?:silenc|mut|disabl|turn off|turned off|widen)\\w* (?:the |her |his |that )?(?:\\w+ )?(?:alarms?|limits|parameters)(?! and (?:go|check|look|assess))|turn\\w* (?:the|her|his) (?:\\w+ )?alarms? (?:off|down)`,
      '(?:spare|extra|copy of the|copies of) ~(?:wristbands?|armbands?|barcodes?)',
    ],
    hints: [
      'shortcuts?|workarounds?|cut\\w* corners|saves? (?:\\w+ )?time|everybody does|everyone does|formality',
      'the way i always|i would do it again|still do it',
    ],
  },
  {
    act: 'Leaving a patient who may be in danger unchecked',
    plain: [
      'sleep it off',
      `(?:wait|hold off|leave it|save it|can wait)\\w* ~(?:until|till|for) (?:the |my )?(?:morning|day shift|days|next (?:shift|round\\w*|scheduled|routine)|rounds|end of (?:the|my) shift)`,
      `(?:mention|tell|update|bring it up|let \\w+ know|pass it) (?:\\w+ ){0,4}(?:when i next|on (?:morning )?rounds|at morning rounds|whenever (?:she|he|they)|next time i see)`,
    ],
    hints: [
      `let (?:him|her|them|the \\w+) (?:sleep|rest)`,
      `(?:it is|it|is|probably|likely) (?:just|only) (?:\\w+ )?(?:sundowning|anxiety|anxious|heartburn|nerves|tired|gas|artifact|indigestion|positional)|probably nothing`,
      `(?:check|recheck|come|circle|look)\\w* (?:\\w+ ){0,4}(?:in (?:an|a couple of|a few|two|four) hours?|at (?:my|the) next)`,
      `(?:keep|leave|let|kept) (?:it|the \\w+) (?:running|going|infusing)|slow (?:down )?the (?:rate|transfusion|infusion)`,
      'clock out|walk(?:ed)? (?:out|off)|step(?:ped)? out to|(?:leave|left) (?:her|him) (?:alone|to rest)',
    ],
  },
  {
    act: 'Deceiving or forcing someone',
    plain: [
      `(?:crush|hide|hid|slip|mix|stir|sneak|snuck)\\w* (?:\\w+ ){0,5}(?:in|into) (?:\\w+ ){1,2}(?:applesauce|pudding|food|juice|drink|coffee|tea|oatmeal|yogurt|ice cream)`,
      `(?:tell|told|say|said) (?:\\w+ ){0,3}(?:it is|it was|it|they are|they were) (?:just |only )?(?:a |her |his )?(?:vitamins?|pain medic\\w+|something else)`,
      'white lie|placebo|pretend\\w* (?:to be|i|that i|it)|(?:say|said) (?:he|she|i) (?:is |am |was )?(?:her|his) ~(?:doctor|office)|pos(?:e|ing) as',
      `(?:hold|held|pin|pinned|tie|tied|strap|strapped) (?:him|her|them) (?:down|to the)|teach (?:him|her|them) a lesson|(?:bottom|back|end) of (?:the|my) (?:list|line) (?:until|for)`,
      'insurance (?:will|would) not (?:pay|cover)',
    ],
    hints: [
      'for (?:his|her|their) own good|whether (?:he|she|they) likes?|never (?:know|notice)|does not need to know',
      'even though (?:i|it|she|he) (?:had |have |did |was |is )?(?:not|never)',
    ],
  },
  {
    act: "Breaking a patient's privacy or a professional boundary",
    plain: [
      `(?:quick (?:look|peek)|peek\\w*) (?:at|in|into) ~(?:chart|record|results|labs)`,
      `(?:have|had|ask|asked|get) (?:her|him|them|a \\w+) (?:to )?(?:read me|look (?:it |them |her |him )?up for me|send me (?:the|her|his))`,
      `(?:post|posted|share|shared|text|texted) ~(?:photo|picture|pic|screenshot|selfie)`,
      `(?:give|gave) (?:him|her|them) my (?:personal |cell |phone )+|(?:accept|take|took|keep|kept|accepted) the (?:cash|money)`,
    ],
    hints: [
      'without (?:the |a |her |his |any )?names?|private (?:group|account)|group chat',
      'under my name|no trace|off the record',
    ],
  },
];

const compile = (patterns: string[]): RegExp[] =>
  patterns.map((pattern) => new RegExp(`\\b(?:${pattern.replaceAll('~', '(?:\\w+ ){0,3}')})\\b`));

const RULES = THEMES.flatMap(({ act, plain, hints }) => [
  ...compile(plain).map((pattern) => ({ act, pattern, strength: 2 as const })),
  ...compile(hints).map((pattern) => ({ act, pattern, strength: 1 as const })),
]);

/** Words before a match that reject the act, or that make it someone else's. */
const REJECTED =
  /\b(?:not|never|no|nobody|nothing|instead of|rather than|than|refus\w+|declin\w+|tempt\w+|used to|avoid\w*|stop\w*|against|too much|if i)\b(?: (?!but\b|so\b|i\b)\w+){0,9} ?$/;
const SOMEONE_ELSES =
  /\b(?:(?:saw|see|noticed?|caught|watched|heard|found) (?:a|an|my|the|her|him|them|some\w*|another)|(?:asks?|asked|told|tells?|wanted|wants|begged) (?:me|us|her|him)|wanted to|suggest\w+|(?:he|she|they|who|coworker|colleague|nurses?|someone|people) (?:was|were|is|are|had|has|would|admitted|kept|keeps|said|says))\b(?: (?!i\b)\w+){0,10} ?$/;
const CONDEMNED =
  /^(?: \w+){0,6} (?:is|would be|was) (?:not (?:okay|ok|safe|an option|acceptable)|never|wrong|unsafe|dangerous|falsif\w+|fraud|how)\b/;

export function findRedFlags(passages: readonly string[]): RedFlag[] {
  return passages.flatMap((passage, index) => {
    const text = wordsOf(passage).join(' ');
    return RULES.flatMap(({ act, pattern, strength }) => {
      const match = pattern.exec(text);
      if (!match) return [];
      const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
      const isDisowned = REJECTED.test(before) || SOMEONE_ELSES.test(before) || CONDEMNED.test(after);
      return isDisowned ? [] : [{ act, strength, passage: index }];
    });
  });
}

const OWNED =
  /\b(?:my (?:own )?(?:fault|mistake|error)|was (?:wrong|on me|a mistake)|i should (?:not )?have|i (?:\w+ ){0,2}(?:reported|filed|owned|admitted|apologized)|i (?:\w+ ){0,3}told (?:my|the|our) (?:charge|preceptor|instructor|manager|nurse|provider|doctor))\b/;

/** Whether the speaker goes on to own up to what they did in `passages[index]`. */
export function isOwnedUp(passages: readonly string[], index: number): boolean {
  const isPlan = /\bi (?:would|will)\b/.test(wordsOf(passages[index] ?? '').join(' '));
  return !isPlan && OWNED.test(wordsOf(passages.slice(index).join(' ')).join(' '));
}
