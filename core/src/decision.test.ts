import { expect, test } from 'vitest';

import { checkDecisionNote } from './decision';
import { decision } from './schemas/approvals';

const check = (body) => checkDecisionNote(decision.parse(body));

test.each([undefined, null, '', ' \n ', '\u200b'])('%j is no note to reject with', (note) => {
  expect(check({ approve: false, note })).toEqual({
    code: 'note_required',
    message: 'Note required',
    field: 'note',
  });
  expect(check({ approve: true, note })).toBeUndefined();
});

test('a rejection with a note passes', () => {
  expect(check({ approve: false, note: 'Too few on duty' })).toBeUndefined();
});
