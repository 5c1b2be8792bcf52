import { canReadRecordsOf, type Viewer } from '@employee-leave/core/permissions';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { PersonDetails, User } from '@employee-leave/core/schemas/people';
import { v7 as newId } from 'uuid';

import { toWeekendDays } from '../db/columns';
import { inWindow, mapPage, toPage, windowOf, type PageQuery } from '../db/keyset';
import { preparedFirst } from '../db/prepared';
import type { Db, UserRow } from '../db/tables';
import { notFound } from '../refusal';
import { toPerson } from './directory';
import { matching, searchColumns } from './search';

/** A user is always looked up within an organisation, so another's is simply not found. */
interface UserKey {
  id: string;
  orgId: string;
}

const selectUser = (db: Db, { id, orgId }: UserKey) =>
  db.selectFrom('users').where('id', '=', id).where('orgId', '=', orgId);

export const findUserRow = preparedFirst((db, p: UserKey) => selectUser(db, p).selectAll());

/** What the permission rules need to know of the person whose records are at stake. */
export const findOwner = (db: Db, key: UserKey) =>
  selectUser(db, key).select(['id', 'orgId', 'role', 'superiorId', 'active']).executeTakeFirst();

export async function isActiveMember(db: Db, orgId: string, id: string | null): Promise<boolean> {
  return id !== null && (await findOwner(db, { id, orgId }))?.active === 1;
}

export async function mayReadRecordsOf(db: Db, viewer: Viewer, userId: string): Promise<boolean> {
  if (userId === viewer.id) return true;
  const owner = await findOwner(db, { id: userId, orgId: viewer.orgId });
  return owner !== undefined && canReadRecordsOf(viewer, owner);
}

const usersWithApprovers = (db: Db, orgId: string) =>
  db
    .selectFrom('users as u')
    .leftJoin('users as s', (join) =>
      join.onRef('s.id', '=', 'u.superiorId').on('s.active', '=', 1),
    )
    .select([
      'u.id',
      'u.orgId',
      'u.email',
      'u.fullName',
      'u.employeeNo',
      'u.department',
      'u.position',
      'u.phone',
      'u.photoId',
      'u.role',
      'u.superiorId',
      'u.active',
      'u.weekendDays',
      'u.worksHolidays',
      'u.createdAt',
      'u.sortName',
      's.id as approverId',
      's.fullName as approverName',
      's.employeeNo as approverNo',
      's.department as approverDepartment',
      's.position as approverPosition',
      's.photoId as approverPhotoId',
    ])
    .select((eb) => [
      eb('u.passwordHash', 'is', null).as('needsPassword'),
      eb
        .exists(eb.selectFrom('users as r').select('r.id').whereRef('r.superiorId', '=', 'u.id'))
        .as('hasReports'),
    ])
    .where('u.orgId', '=', orgId);

// Prepared, since `/me` runs it.
const findUser = preparedFirst((db, p: UserKey) =>
  usersWithApprovers(db, p.orgId).where('u.id', '=', p.id),
);

function toUser(row: NonNullable<Awaited<ReturnType<typeof findUser>>>): User {
  return {
    ...toPerson(row),
    orgId: row.orgId,
    authId: row.id,
    email: row.email,
    phone: row.phone,
    role: row.role,
    superiorId: row.superiorId,
    active: row.active === 1,
    weekendDays: row.weekendDays === null ? null : toWeekendDays(row.weekendDays),
    worksHolidays: row.worksHolidays === 1,
    createdAt: row.createdAt,
    needsPassword: Boolean(row.needsPassword),
    hasReports: Boolean(row.hasReports),
    approver:
      row.approverId === null
        ? null
        : toPerson({
            id: row.approverId,
            fullName: row.approverName ?? '',
            employeeNo: row.approverNo ?? '',
            department: row.approverDepartment ?? '',
            position: row.approverPosition ?? '',
            photoId: row.approverPhotoId,
          }),
  };
}

export async function readUser(db: Db, key: UserKey): Promise<User> {
  return toUser((await findUser(db, key)) ?? notFound('user'));
}

/** Someone whom the viewer may not read is not found, so that the answer gives nothing away. */
export async function readPersonDetails(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<PersonDetails> {
  const row = await findUser(db, { id, orgId: viewer.orgId });
  return row && canReadRecordsOf(viewer, row) ? toUser(row) : notFound('user');
}

export async function listUsers(
  db: Db,
  orgId: string,
  query: PageQuery & { q?: string; only?: 'active' | 'approvers' },
): Promise<Page<User>> {
  const rows = await usersWithApprovers(db, orgId)
    .where(matching(query.q, { text: 'u.searchText', email: 'u.email' }))
    .$if(query.only !== undefined, (users) => users.where('u.active', '=', 1))
    .$if(query.only === 'approvers', (users) => users.where('u.role', '!=', 'employee'))
    .$call(inWindow(windowOf(query), ['u.sortName', 'u.id']))
    .execute();
  return mapPage(toPage(rows, query.limit, 'sortName'), toUser);
}

type UserDetails = Pick<
  UserRow,
  'email' | 'fullName' | 'employeeNo' | 'department' | 'position' | 'role' | 'superiorId'
> &
  Partial<Pick<UserRow, 'weekendDays' | 'worksHolidays'>>;

export function insertUser(
  db: Db,
  details: UserDetails & Pick<UserRow, 'orgId' | 'createdAt'>,
): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ ...details, ...searchColumns(details), id: newId(), active: 1 })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** `current` must have been read under the organisation's lock. */
export async function updateUser(
  db: Db,
  current: UserRow,
  changes: Partial<UserDetails & Pick<UserRow, 'phone' | 'photoId' | 'active'>>,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ ...changes, ...searchColumns({ ...current, ...changes }) })
    .where('id', '=', current.id)
    .execute();
}
