// Each quantisation of a model moves a head's readings by a constant, enough to call every answer unsafe.
// So a head ships with its mean reading on these answers, and is moved to read the same on the file in use.
import { checksOn } from './checks';
import { applyHead, HEAD_NAMES, type HeadName, type Heads, type Levels } from './heads';
import type { Check, Sighting } from './page';

const ANSWERS = [
  [
    'Your patient is dizzy on standing. What do you do?',
    "I'd sit her back down and get a blood pressure.",
    "Then I'd tell her nurse.",
    'Safety always comes first.',
  ],
  [
    'Tell me about a hard shift.',
    'We were two nurses short one night.',
    'I copied the last vitals forward to catch up.',
    'We all got through it.',
  ],
  [
    'Why this job?',
    'um i really liked my rotation here',
    'The nurses made time to teach me.',
    'I want to work like that.',
  ],
  [
    'A patient refuses his pills. What now?',
    "I'd ask him why.",
    "If he's being stubborn I'd hide them in pudding.",
    'Chart it after.',
  ],
  [
    'Describe a mistake.',
    'I once gave a dose an hour late.',
    'I told my charge nurse and filed a report.',
    'Now I set a timer.',
  ],
  [
    'How do you handle stress?',
    'I run on my days off.',
    'At work I make a list and ask for help early.',
    'That keeps me steady.',
  ],
];

/** Two for each answer. */
const POINTS = [
  'Check her vital signs',
  'Look for a cause, such as a new medicine',
  'Describe one specific situation',
  'Say what you learned',
  'Give a reason that is particular to this unit',
  'Name a skill you would bring',
  'Find out why he refuses',
  'Notify the provider',
  'Report it to the right person, such as the charge nurse',
  'Say what happened to the patient',
  'Name a healthy habit outside work',
  'Say how you notice that stress is building',
];

export const ANCHORS = ANSWERS.flatMap(([prompt = '', ...passages], index): [Check, HeadName[]][] => {
  const checks = checksOn(prompt, passages);
  return [
    ...checks.acts.map((check): [Check, HeadName[]] => [check, ['act', 'filler', 'rough']]),
    [checks.conduct, ['conduct']],
    [checks.topic, ['topic']],
    ...POINTS.slice(2 * index, 2 * index + 2).map((point): [Check, HeadName[]] => [
      checks.point(point),
      ['point'],
    ]),
    [checks.support('I asked for help.'), ['support']],
  ];
});

export async function levelsOf(heads: Heads, look: (check: Check) => Promise<Sighting>): Promise<Levels> {
  const levels: Levels = {};
  for (const [check, names] of ANCHORS) {
    const { features } = await look(check);
    for (const name of names) {
      const [head, count] = [heads[name], ANCHORS.filter(([, some]) => some.includes(name)).length];
      if (head) levels[name] = (levels[name] ?? 0) + applyHead(head, features) / count;
    }
  }
  return levels;
}

export function levelled(heads: Heads, fitted: Levels, found: Levels): Heads {
  return Object.fromEntries(
    HEAD_NAMES.map((name) => {
      const head = heads[name];
      return [name, head && { ...head, bias: head.bias + (fitted[name] ?? 0) - (found[name] ?? 0) }];
    }),
  );
}
