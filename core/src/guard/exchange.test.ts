import { expect, test } from 'vitest';

import { hasLapsed, lapseTime, nextExchangeStatus } from './exchange';
import { exchangeStatuses } from './status';

const before = '2027-03-08T07:59:59.999Z';
const lapsesAt = '2027-03-08T08:00:00.000Z';
const actions = ['accept', 'decline', 'approve', 'reject', 'cancel'] as const;

function movesAt(now: string) {
  return exchangeStatuses.flatMap((status) =>
    actions.flatMap((action) => {
      const { value } = nextExchangeStatus({ status, lapsesAt }, action, now);
      return value ? `${status} ${action} ${value}` : [];
    }),
  );
}

test('an exchange has six moves, and none once a shift has started', () => {
  expect(movesAt(before)).toEqual([
    'AwaitingColleague accept AwaitingApproval',
    'AwaitingColleague decline ColleagueDeclined',
    'AwaitingColleague cancel Cancelled',
    'AwaitingApproval approve Approved',
    'AwaitingApproval reject Rejected',
    'AwaitingApproval cancel Cancelled',
  ]);
  expect(movesAt(lapsesAt)).toEqual([]);
});

test('only an open exchange lapses, when the earlier shift starts', () => {
  const lapsed = exchangeStatuses.filter((status) => hasLapsed({ status, lapsesAt }, lapsesAt));
  expect(lapsed).toEqual(['AwaitingColleague', 'AwaitingApproval']);
  const [early, late] = [before, lapsesAt].map((startsAt) => ({ startsAt, endsAt: '' }));
  expect([lapseTime(early, late), lapseTime(late, early)]).toEqual([before, before]);
});
