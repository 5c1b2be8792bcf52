import type { AssignedShift, NewGuardShift } from '@employee-leave/core/schemas/guard';
import { v7 as newId } from 'uuid';

import type { Locked } from '../db/locks';
import { toPerson } from '../people/persons';
import { findUserRow } from '../people/users';
import { notFound, refuse } from '../refusal';
import { refuseClash } from './clashes';
import { cancelExchangesOfShift } from './exchanges';
import { findShift } from './shifts';

export async function assignShift(locked: Locked, input: NewGuardShift): Promise<AssignedShift> {
  const { db, org } = locked;
  const user = await findUserRow(db, { id: input.userId, orgId: org.id });
  if (!user?.active) refuse('invalid', 'Choose an active user for this shift', 'userId');
  await refuseClash(locked, { userId: user.id, shift: input });
  const shift = { ...input, id: newId(), orgId: org.id };
  await db.insertInto('guardShifts').values(shift).execute();
  return { ...shift, user: toPerson(user) };
}

export async function deleteShift(locked: Locked, id: string): Promise<void> {
  const { db, org, now } = locked;
  if (!(await findShift(db, { id, orgId: org.id }))) notFound('shift');
  await cancelExchangesOfShift(locked, id);
  await db.updateTable('guardShifts').set({ deletedAt: now }).where('id', '=', id).execute();
}
