import { expect, test } from 'vitest';

import { nextLeaveStatus } from './status';

const results = { approve: 'Approved', reject: 'Rejected', cancel: 'Cancelled' };

test.each(Object.entries(results))('%s makes a pending request %s', (action, status) => {
  expect(nextLeaveStatus('Pending', action)).toEqual({ value: status });
});

test.each([
  ['Approved', 'This request is already approved'],
  ['Rejected', 'This request is already rejected'],
  ['Cancelled', 'This request is already cancelled'],
])('%s is final', (status, message) => {
  for (const action of Object.keys(results)) {
    expect(nextLeaveStatus(status, action)).toEqual({
      problem: { code: 'already_decided', message },
    });
  }
});
