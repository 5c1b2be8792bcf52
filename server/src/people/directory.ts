import type { Page } from '@employee-leave/core/schemas/lists';
import type { Person } from '@employee-leave/core/schemas/people';

import { inWindow, mapPage, toPage, windowOf, type PageQuery } from '../db/keyset';
import { isIn, prepared } from '../db/prepared';
import type { Db, UserRow } from '../db/tables';
import { matching } from './search';

export const personColumns = [
  'id',
  'fullName',
  'employeeNo',
  'department',
  'position',
  'photoId',
] as const;

export function toPerson(row: Pick<UserRow, (typeof personColumns)[number]>): Person {
  return {
    id: row.id,
    fullName: row.fullName,
    employeeNo: row.employeeNo,
    department: row.department,
    position: row.position,
    photoUrl: row.photoId && `/photos/${row.photoId}`,
  };
}

// Prepared, since the inbox and a team's month run it.
const findPeople = prepared((db, p: { ids: string[] }) =>
  db
    .selectFrom('users')
    .select(personColumns)
    .select(['phone', 'active'])
    .where(isIn(db, 'id', p.ids)),
);

/** The people whom some records refer to, by id. */
export interface Directory {
  person(id: string): Person;
  phone(id: string): string | null;
  isActive(id: string): boolean;
}

/** Loads, in one query, everyone whom some records refer to. */
export async function loadDirectory(db: Db, userIds: (string | null)[]): Promise<Directory> {
  const ids = [...new Set(userIds)].filter((id) => id !== null);
  const rows = ids.length > 0 ? await findPeople(db, { ids }) : [];
  const byId = new Map(rows.map((row) => [row.id, row]));
  function rowOf(id: string) {
    const row = byId.get(id);
    if (!row) throw new Error('This user was not loaded');
    return row;
  }
  return {
    person: (id) => toPerson(rowOf(id)),
    phone: (id) => rowOf(id).phone,
    isActive: (id) => rowOf(id).active === 1,
  };
}

/** One page of the organisation's active users that match the search, by name. */
export const selectActivePeople = (db: Db, orgId: string, query: PageQuery & { q?: string }) =>
  db
    .selectFrom('users')
    .select([...personColumns, 'sortName'])
    .where('orgId', '=', orgId)
    .where('active', '=', 1)
    .where(matching(query.q, { text: 'searchText' }))
    .$call(inWindow(windowOf(query), ['sortName', 'id']));

export async function listColleagues(
  db: Db,
  viewer: { id: string; orgId: string },
  query: PageQuery & { q?: string },
): Promise<Page<Person>> {
  const people = selectActivePeople(db, viewer.orgId, query);
  const rows = await people.where('id', '!=', viewer.id).execute();
  return mapPage(toPage(rows, query.limit, 'sortName'), toPerson);
}
