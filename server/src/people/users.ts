import { canReadRecordsOf, type Viewer } from '@employee-leave/core/permissions';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { User } from '@employee-leave/core/schemas/people';
import { v7 as newId } from 'uuid';

import { inWindow, mapPage, toPage, windowOf, type PageQuery } from '../db/keyset';
import { preparedFirst } from '../db/prepared';
import type { Db, UserRow } from '../db/tables';
import { notFound } from '../refusal';
import { toPerson } from './persons';
import { matching, searchColumns } from './search';

/** A user is always looked up within an organisation, so another's is simply not found. */
interface UserKey {
  id: string;
  orgId: string;
}

export const findUserRow = preparedFirst((db, p: UserKey) =>
  db.selectFrom('users').selectAll().where('id', '=', p.id).where('orgId', '=', p.orgId),
);

export const findOwner = preparedFirst((db, p: UserKey) =>
  db
    .selectFrom('users')
    .select(['id', 'orgId', 'role', 'superiorId', 'active'])
    .where('id', '=', p.id)
    .where('orgId', '=', p.orgId),
);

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

const findUser = preparedFirst((db, p: UserKey) =>
  usersWithApprovers(db, p.orgId).where('u.id', '=', p.id),
);

function toUser(row: NonNullable<Awaited<ReturnType<typeof findUser>>>): User {
  return Object.assign(toPerson(row), {
    orgId: row.orgId,
    authId: row.id,
    email: row.email,
    phone: row.phone,
    role: row.role,
    superiorId: row.superiorId,
    active: row.active === 1,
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
  });
}

export async function readUser(db: Db, key: UserKey): Promise<User> {
  return toUser((await findUser(db, key)) ?? notFound('user'));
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
>;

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
