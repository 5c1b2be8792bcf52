import type { LeaveType, NewLeaveType } from '@employee-leave/core/schemas/leave';
import type { Page } from '@employee-leave/core/schemas/lists';
import { searchForm } from '@employee-leave/core/text';
import { v7 as newId } from 'uuid';

import { toFlag } from '../db/columns';
import { inWindow, mapPage, toPage, windowOf, type PageQuery } from '../db/keyset';
import { preparedFirst } from '../db/prepared';
import type { Db, LeaveTypeRow } from '../db/tables';
import { notFound, refuse } from '../refusal';
import type { Locked } from '../writes/locks';

const typesOf = (db: Db, orgId: string) =>
  db.selectFrom('leaveTypes').selectAll().where('orgId', '=', orgId);

function toLeaveType({ id, orgId, name, deductsAnnual, active }: LeaveTypeRow): LeaveType {
  return { id, orgId, name, deductsAnnual: deductsAnnual === 1, active: active === 1 };
}

function toColumns({ name, deductsAnnual, active }: NewLeaveType) {
  return { name, deductsAnnual: toFlag(deductsAnnual), active: toFlag(active) };
}

const findRow = preparedFirst((db, p: { orgId: string; id: string }) =>
  typesOf(db, p.orgId).where('id', '=', p.id),
);

export async function findLeaveType(db: Db, orgId: string, id: string) {
  const row = await findRow(db, { orgId, id });
  return row && toLeaveType(row);
}

/** In the order they were made, which puts annual leave first. */
export async function listLeaveTypes(
  db: Db,
  orgId: string,
  which: 'active' | 'all',
  query: PageQuery,
): Promise<Page<LeaveType>> {
  const rows = await typesOf(db, orgId)
    .$if(which === 'active', (types) => types.where('active', '=', 1))
    .$call(inWindow(windowOf(query), ['createdAt', 'id']))
    .execute();
  return mapPage(toPage(rows, query.limit, 'createdAt'), toLeaveType);
}

async function refuseTakenName(db: Db, type: Pick<LeaveType, 'id' | 'orgId' | 'name'>) {
  const others = await typesOf(db, type.orgId).where('id', '!=', type.id).execute();
  if (others.some(({ name }) => searchForm(name) === searchForm(type.name))) {
    refuse('duplicate', 'There is already a leave type with this name', 'name');
  }
}

export async function insertLeaveType(
  db: Db,
  orgId: string,
  input: NewLeaveType,
  now: string,
): Promise<LeaveType> {
  const row = { ...toColumns(input), id: newId(), orgId, createdAt: now };
  await refuseTakenName(db, row);
  await db.insertInto('leaveTypes').values(row).execute();
  return toLeaveType(row);
}

export async function changeLeaveType(
  { db, org }: Locked,
  id: string,
  changes: Partial<NewLeaveType>,
): Promise<LeaveType> {
  const current = (await findLeaveType(db, org.id, id)) ?? notFound('leave type');
  const next = { ...current, ...changes };
  await refuseTakenName(db, next);
  if (next.deductsAnnual !== current.deductsAnnual) {
    const used = db.selectFrom('leaveRequests').select('year').where('leaveTypeId', '=', id);
    if (await used.limit(1).executeTakeFirst()) {
      const message =
        'Requests already use this type, so whether it deducts from annual leave cannot change';
      refuse('type_in_use', message, 'deductsAnnual');
    }
  }
  await db.updateTable('leaveTypes').set(toColumns(next)).where('id', '=', id).execute();
  return next;
}
