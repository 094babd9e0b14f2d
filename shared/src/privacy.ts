import { ADDRESS_RULES } from './privacy/addresses';
import { EMAIL_RULES, PHONE_RULES } from './privacy/contacts';
import { DATE_RULES } from './privacy/dates';
import { NAME_RULES } from './privacy/names';
import { PLACE_RULES } from './privacy/places';
import { readPlainly } from './privacy/plain';
import { RECORD_RULES } from './privacy/records';
import { applyRules, type Rule } from './privacy/rule';

export type IdentifierKind = 'date' | 'phone' | 'email' | 'record' | 'place' | 'address' | 'name';

export interface Identifier {
  kind: IdentifierKind;
  /** The words to change. */
  words: string;
  /** Where they first stand in the text as it was typed. */
  start: number;
  end: number;
}

/** What the words look like, and how to put them. */
export const IDENTIFIER_ADVICE: Record<IdentifierKind, { why: string; instead: string }> = {
  date: { why: 'A full date', instead: 'Say “last spring”, or give only the month or year.' },
  phone: { why: 'A phone number', instead: 'Say who you called.' },
  email: { why: 'An e-mail address', instead: 'Say who you wrote to.' },
  record: { why: 'A record number', instead: 'Leave it out. If it is an amount, add commas: 500,000.' },
  place: { why: 'A room or bed number', instead: 'Say “my patient” or “her room”.' },
  address: { why: 'A street address', instead: 'Say “at home”.' },
  name: { why: 'A name', instead: 'Say “my patient” or “a woman in her 70s”.' },
};

const RULES: [IdentifierKind, Rule[]][] = [
  ['date', DATE_RULES],
  ['phone', PHONE_RULES],
  ['email', EMAIL_RULES],
  ['record', RECORD_RULES],
  ['place', PLACE_RULES],
  ['address', ADDRESS_RULES],
  ['name', NAME_RULES],
];

/**
 * Finds details that could identify a patient. The app runs it before sending, the server again on arrival,
 * and the bank's build on every example.
 */
export function findIdentifiers(input: string): Identifier[] {
  const plain = readPlainly(input);
  const matches = RULES.flatMap(([kind, rules]) =>
    applyRules(rules, plain).map((range) => ({ kind, ...range })),
  ).sort((a, b) => a.start - b.start || b.end - a.end);

  const found = new Map<string, Identifier>();
  let covered = 0;
  for (const { kind, start, end } of matches) {
    if (end <= covered) continue;
    covered = end;
    const words = plain.text.slice(start, end);
    if (!found.has(words)) found.set(words, { kind, words, ...plain.asTyped({ start, end }) });
  }
  return [...found.values()];
}
