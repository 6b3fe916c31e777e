import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDays } from '../src/dates.ts';
import { formatDate, formatShortDate } from '../src/format-date.ts';
import { parseDate } from '../src/parse-date.ts';
import { findOccurrence } from '../src/recurrence.ts';

const SEED = { seed: 20270107, numRuns: 500 };
const dates = fc.nat(36_000).map((dayCount) => addDays('2000-01-01', dayCount));

test('a due date reads the same in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => vi.unstubAllEnvs());

  expect(formatDate('2027-04-01')).toBe('1 April 2027');
});

test.each([
  '05/03/2026',
  '5-3-26',
  '05.03.2026',
  '5 Mar 2026',
  '5-MAR-26',
  '5th March, 2026',
  'Thursday, March 5, 2026',
  '2026-03-05',
  '2026/3/5',
  '2026-03-05 00:00:00',
  '5/3/2026 2:30 PM',
  '2026-03-04T23:30:00Z',
])('"%s" is 5 March 2026', (text) => {
  expect(parseDate(text)).toBe('2026-03-05');
});

test.each([
  '31/02/2026',
  '03/27/2026',
  '0/3/2026',
  '5/3',
  '5/3/1999',
  '46086',
  '5 Ma 2026',
  '2026-02-31T10:00:00Z',
  '',
])('"%s" is not a date', (text) => {
  expect(parseDate(text)).toBeNull();
});

test('every day-first spelling of a date parses to that date', async () => {
  const formatters = fc.constantFrom(formatDate, formatShortDate, (date) => date.split('-').reverse().join('/'));
  await fc.assert(
    fc.property(dates, formatters, (date, formatText) => {
      expect(parseDate(formatText(date))).toBe(date);
    }),
    SEED,
  );
});

test.each([
  ['monthly', '2027-02-01', '2027-02-28'],
  ['monthly', '2027-03-01', '2027-03-31'],
  ['monthly', '2028-02-01', '2028-02-29'],
  ['weekly', '2027-02-08', '2027-02-14'],
])('a %s schedule from 31 January next falls, from %s, on %s', (frequency, fromDate, expected) => {
  expect(findOccurrence({ frequency, startDate: '2027-01-31' }, fromDate)).toBe(expected);
});
