import { expect, test } from 'vitest';
import { isDefinitelyRejected } from '../src/transfer-status.ts';

function buildAttempt(time, isRejected) {
  return { startedAt: `2027-01-07T${time}:00Z`, isRejected };
}

test.each([
  ['no attempt', [], false],
  ['a rejected first attempt', [buildAttempt('11:59', true)], true],
  ['an old unanswered attempt', [buildAttempt('01:00', false)], false],
  [
    '29 minutes of rejections after an unanswered attempt',
    [buildAttempt('01:00', false), buildAttempt('11:31', true)],
    false,
  ],
  [
    '30 minutes of rejections after an unanswered attempt',
    [buildAttempt('01:00', false), buildAttempt('11:30', true)],
    true,
  ],
  ['an unanswered attempt after a rejection', [buildAttempt('01:00', true), buildAttempt('02:00', false)], false],
])('isDefinitelyRejected decides %s', (_description, attempts, expected) => {
  expect(isDefinitelyRejected(attempts, new Date('2027-01-07T12:00:00Z'))).toBe(expected);
});
