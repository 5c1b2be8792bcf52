import { dehydrate, QueryClient } from '@tanstack/react-query';

import { balance, colleague, employee, leaveApproval, leaveRequest } from '@/testing/fixtures';
import { page } from '@/testing/stand-in';

import { offlineCopyOf } from './offline-copy';

/** The copy of a cache with these entries, oldest first. */
function copyOf(entries) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([key, saved, data], index) => {
    client.setQueryDefaults(key, { meta: { saved } });
    client.setQueryData(key, data, { updatedAt: index + 1 });
  });
  return offlineCopyOf({ timestamp: 1, buster: '', clientState: dehydrate(client) }, employee.id);
}

const list = { worth: 'list' };
const ownRecord = { worth: 'record', onlyIfOwn: 'userId' };
const listOf = (...pages) => ({ pages, pageParams: pages.map((_, index) => index) });
const queriesIn = (copy) => JSON.parse(copy).clientState.queries;

test("keeps one's own reasons and nobody else's", () => {
  const theirs = { userId: colleague.id, reason: 'Surgery', decisionNote: 'Get well soon' };
  const copy = copyOf([
    [['leave', 'list'], list, listOf(page([leaveRequest(1, { reason: 'Wedding' })]))],
    [
      ['approvals', 'list'],
      { ...list, without: ['reason'] },
      listOf(page([leaveApproval(2, { reason: 'Surgery' })])),
    ],
    [['leave', 'detail', 3], ownRecord, leaveRequest(3, theirs)],
    [['leave', 'detail', 4], ownRecord, leaveRequest(4, { reason: 'Moving house' })],
    [['undeclared'], undefined, leaveRequest(5, theirs)],
  ]);
  expect(copy).toContain('Wedding');
  expect(copy).toContain('Moving house');
  expect(copy).toContain(colleague.fullName);
  expect(copy).not.toMatch(/Surgery|Get well/);
});

test.each([
  ['short', 'Family visit', 2],
  ['the longest', '🏖'.repeat(500), 1],
])('years of use with %s notes fit, the balance and newest list first', (_, note, pagesKept) => {
  const request = leaveRequest(1, { reason: note, decisionNote: note });
  const longList = listOf(...Array(10).fill(page(Array(50).fill(request))));
  const copy = copyOf([
    [['balance', 2027], { worth: 'essential' }, balance()],
    ...Array.from({ length: 50 }, (_, filter) => [['leave', 'list', filter], list, longList]),
    ...Array.from({ length: 1000 }, (_, id) => [['leave', 'detail', id], ownRecord, request]),
  ]);
  expect(new TextEncoder().encode(copy).length).toBeLessThan(1_001_000);
  const [first, second] = queriesIn(copy);
  expect(first.state.data).toEqual(balance());
  expect(second.queryKey).toEqual(['leave', 'list', 49]);
  expect(second.state.data.pages).toHaveLength(pagesKept);
  expect(second.state.data.pageParams).toHaveLength(pagesKept);
});
