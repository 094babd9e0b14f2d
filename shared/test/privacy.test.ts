import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findIdentifiers } from '../src/privacy';

const cases = readFileSync(new URL('privacy-cases.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const blocks = (text) => findIdentifiers(text).length > 0;

describe('the privacy check', () => {
  it.each(cases)('$kind: $text', ({ text, block }) => {
    expect(blocks(text)).toBe(block);
  });

  it.each(cases)('gives the same result however it is typed: $text', ({ text, block, needsCapitals }) => {
    const forms = [
      ...(needsCapitals ? [] : [text.toLowerCase(), text.toUpperCase()]),
      `**${text}**`,
      `It was a long night. ${text}\n`,
      text.replaceAll(' ', '\u00A0'),
      text.replaceAll(' ', '  '),
      text.replaceAll('-', '\u2013').replaceAll("'", '\u2019'),
      text.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit))),
      [...text].join('\u200B'),
    ];
    expect(forms.filter((form) => blocks(form) !== block)).toEqual([]);
  });

  it('names the words to change, once each', () => {
    expect(findIdentifiers('Mrs. Whitlock in room 12 had MRN 4481923, and room 12 was loud.')).toEqual([
      { kind: 'name', words: 'Mrs. Whitlock', start: 0, end: 13 },
      { kind: 'place', words: 'room 12', start: 17, end: 24 },
      { kind: 'record', words: 'MRN 4481923', start: 29, end: 40 },
    ]);
  });

  it('points at the words in the text as it was typed, whatever stands around them', () => {
    const litter = fc.string({
      unit: fc.constantFrom(...' \n\r\t\u200B\u00A0\uFFFC…😀ﬁ', 'e\u0301', '\n1. '),
    });
    const typed = fc.constantFrom(
      'room\u00A0 ４１２',
      'Mrs.\u200B Nun\u0303ez',
      'Mr. Andre\u0301',
      'MRN\r\n4481923',
    );
    fc.assert(
      fc.property(litter, typed, litter, (before, words, after) => {
        const text = `${before} I saw ${words}, then ${after}`;
        expect(findIdentifiers(text).map(({ start, end }) => text.slice(start, end))).toEqual([words]);
      }),
    );
  });

  it('blocks any six digits in a row, wherever they stand', () => {
    fc.assert(
      fc.property(fc.string(), fc.integer({ min: 100_000 }), fc.string(), (before, digits, after) => {
        expect(blocks(`${before}${digits}${after}`)).toBe(true);
      }),
    );
  });

  it('blocks any full date in its common forms', () => {
    const dates = fc.date({ min: new Date('1920-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(
        dates,
        fc.constantFrom('en-US', 'en-GB'),
        fc.constantFrom('short', 'medium', 'long'),
        (date, locale, dateStyle) => {
          expect(blocks(`It was ${date.toLocaleDateString(locale, { dateStyle })} when she came in.`)).toBe(
            true,
          );
        },
      ),
    );
  });

  it('passes any date as her own graduation, and not the same date in a patient’s story beside it', () => {
    const dates = fc.date({ min: new Date('1990-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, fc.constantFrom('short', 'medium', 'long', 'full'), (day, dateStyle) => {
        const date = day.toLocaleDateString('en-US', { dateStyle });
        expect(blocks(`I graduated on ${date}.`)).toBe(false);
        expect(blocks(`I graduated on ${date}, and he was admitted on ${date}.`)).toBe(true);
        expect(blocks(`I had just graduated. It was on ${date}.`)).toBe(true);
      }),
    );
  });

  it('tells a room number from a measurement', () => {
    const units = fc.constantFrom('minutes', 'degrees', 'times', 'hours', 'days');
    fc.assert(
      fc.property(
        fc.constantFrom('room', 'bed'),
        fc.integer({ min: 2, max: 9999 }),
        units,
        (place, number, unit) => {
          expect(blocks(`I left the ${place} ${number} ${unit} later.`)).toBe(false);
          expect(blocks(`I went to ${place} ${number} at once.`)).toBe(true);
        },
      ),
    );
  });
});
