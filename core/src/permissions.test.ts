import { expect, test } from 'vitest';

import { canBeSuperiorOf, canDecideFor, canReadRecordsOf } from './permissions';

const owner = { id: 'emil', orgId: 'harbour', superiorId: 'sofia' };
const viewer = (id, role, orgId = 'harbour') => ({ id, role, orgId, active: true });

test.each([
  ['the owner', viewer('emil', 'employee'), true, false, false],
  ['the owner, as an admin', viewer('emil', 'admin'), true, false, false],
  ['a colleague', viewer('priya', 'employee'), false, false, false],
  ['the superior', viewer('sofia', 'superior'), true, true, true],
  ['the superior, as an admin', viewer('sofia', 'admin'), true, true, true],
  ['another superior', viewer('daniel', 'superior'), false, false, true],
  ['an admin', viewer('amara', 'admin'), true, false, true],
  ["another organisation's admin", viewer('otto', 'admin', 'airport'), false, false, false],
])('what %s may do', (_, person, reads, decides, mayBeSuperior) => {
  expect(canReadRecordsOf(person, owner)).toBe(reads);
  expect(canDecideFor(person, owner)).toBe(decides);
  expect(canBeSuperiorOf(person, owner)).toBe(mayBeSuperior);
});

test('nobody decides their own request, or one that has no approver', () => {
  expect(canDecideFor(viewer('emil', 'admin'), { ...owner, superiorId: 'emil' })).toBe(false);
  expect(canDecideFor(viewer('amara', 'admin'), { ...owner, superiorId: null })).toBe(false);
});

test('a deactivated user cannot become a superior', () => {
  expect(canBeSuperiorOf({ ...viewer('daniel', 'superior'), active: false }, owner)).toBe(false);
});
