import fc from 'fast-check';
import { expect, it } from 'vitest';
import { claimFor, currentMonths } from '../src/ledger/claim';
import { aRequest } from './support/requests';

it.each([
  ['2027-03-31T09:59:59Z', ['2027-03']],
  ['2027-03-31T10:00:00Z', ['2027-03', '2027-04']],
  ['2027-01-01T11:59:59Z', ['2026-12', '2027-01']],
  ['2027-01-01T12:00:00Z', ['2027-01']],
])('at %s the current months are %j', (time, months) => {
  expect(currentMonths(Date.parse(time))).toEqual(months);
});

it('always includes the device’s month, whatever its time zone', () => {
  const month = fc.integer({ min: 0, max: 120 });
  const minutesFromItsStart = fc.integer({ min: -1000, max: 1000 });
  const zone = fc.constantFrom('Etc/GMT+12', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati');
  fc.assert(
    fc.property(month, minutesFromItsStart, zone, (index, minutes, timeZone) => {
      const now = Date.UTC(2027, index, 1, 0, minutes);
      expect(currentMonths(now)).toContain(new Date(now).toLocaleDateString('sv', { timeZone }).slice(0, 7));
    }),
  );
});

it('gives one digest only to the same request from the same user under the same key', () => {
  const request = aRequest();
  const digest = (changes = {}, key = 'key') =>
    claimFor({ ...request, ...changes }, { purchaseId: null, key, now: 0 }).digest;
  const others = [
    digest({}, 'another key'),
    digest({ answer: 'Another answer' }),
    digest({ prompt: 'Another prompt' }),
    digest({ rubric: request.rubric.toReversed() }),
    digest({ installId: aRequest().installId }),
  ];
  expect(digest()).toBe(digest());
  expect(new Set([digest(), ...others]).size).toBe(6);
  expect(digest({}, '')).toBeNull();
});
