import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyRange, holds } from '../testing/properties';
import { checkOverlap } from './overlap';
import { leaveStatuses } from './status';

const approved = { startDate: '2027-03-10', endDate: '2027-03-12', status: 'Approved' };
const oneDay = (date) => [{ startDate: date, endDate: date }];

test.each(['2027-03-10', '2027-03-11', '2027-03-12'])('%s overlaps 10 to 12 March', (date) => {
  expect(checkOverlap(oneDay(date), [approved])).toEqual({
    code: 'overlap',
    message:
      'These dates overlap your approved request for 10 – 12 Mar 2027. Ask an administrator to give those days back',
  });
});

test.each(['2027-03-09', '2027-03-13'])('%s only touches it', (date) => {
  expect(checkOverlap(oneDay(date), [approved])).toBeUndefined();
});

test('a refusal comes exactly when a part shares a date with a pending or approved request', () => {
  const request = fc
    .tuple(anyRange(40, 6), fc.constantFrom(...leaveStatuses))
    .map(([range, status]) => ({ ...range, status }));
  const someParts = fc.array(anyRange(40, 6), { minLength: 1, maxLength: 3 });
  holds(
    fc.property(someParts, fc.array(request), (parts, requests) => {
      const held = requests
        .filter(({ status }) => status === 'Pending' || status === 'Approved')
        .flatMap(({ dates }) => dates);
      const shared = parts.some(({ dates }) => dates.some((date) => held.includes(date)));
      expect(checkOverlap(parts, requests)?.code).toBe(shared ? 'overlap' : undefined);
    }),
  );
});
