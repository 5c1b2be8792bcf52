import { yearOf } from '@employee-leave/core/calendar-date';
import { canBeSuperiorOf } from '@employee-leave/core/permissions';
import type {
  Invitation,
  InvitedUser,
  User,
  UserChanges,
} from '@employee-leave/core/schemas/people';
import { dateInZone } from '@employee-leave/core/zoned-time';

import { issueSignInCode, noCode, refuseTakenEmail, setSecrets } from '../auth/accounts';
import { endSessionsOf } from '../auth/sessions';
import { toFlag } from '../db/columns';
import { lockAccounts, type Locked } from '../db/locks';
import type { UserRow } from '../db/tables';
import { cancelExchangesOfUser } from '../guard/exchanges';
import { setAllowance } from '../leave/allowances';
import { notFound, refuse } from '../refusal';
import { numberKeyOf } from './search';
import { findOwner, findUserRow, insertUser, readUser, updateUser } from './users';

const members = ({ db, org }: Locked) =>
  db.selectFrom('users').select('id').where('orgId', '=', org.id).limit(1);

async function refuseTakenNumber(locked: Locked, employeeNo: string): Promise<void> {
  if (await members(locked).where('numberKey', '=', numberKeyOf(employeeNo)).executeTakeFirst()) {
    refuse('duplicate', 'Someone already has this employee number', 'employeeNo');
  }
}

async function checkSuperior({ db, org }: Locked, superiorId: string, userId = ''): Promise<void> {
  if (superiorId === userId) refuse('invalid', 'Nobody can be their own superior', 'superiorId');
  const candidate = await findOwner(db, { id: superiorId, orgId: org.id });
  const owner = { id: userId, orgId: org.id, superiorId };
  if (!candidate || !canBeSuperiorOf({ ...candidate, active: candidate.active === 1 }, owner)) {
    const message = 'Choose an active user whose role is superior or admin';
    refuse('invalid', message, 'superiorId');
  }
}

async function requireAnotherAdmin(locked: Locked, user: UserRow, field: string): Promise<void> {
  const other = await members(locked)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('id', '!=', user.id)
    .executeTakeFirst();
  if (other) return;
  const message = 'This is the last active administrator. Make someone else one first';
  refuse('last_admin', message, field);
}

async function releaseReports(locked: Locked, user: UserRow): Promise<void> {
  const reports = members(locked).where('superiorId', '=', user.id);
  if (await reports.where('active', '=', 1).executeTakeFirst()) {
    const message = 'People still report to this user. Give them another superior first';
    refuse('has_reports', message, 'role');
  }
  // Otherwise an employee would go on reading and deciding for deactivated reports.
  await locked.db
    .updateTable('users')
    .set({ superiorId: null })
    .where('superiorId', '=', user.id)
    .execute();
}

async function lockUser({ db, org }: Locked, id: string): Promise<UserRow> {
  await lockAccounts(db);
  return (await findUserRow(db, { id, orgId: org.id })) ?? notFound('user');
}

export async function inviteUser(locked: Locked, invitation: Invitation): Promise<InvitedUser> {
  const { db, org, now } = locked;
  const { entitledDays, superiorId = null, ...details } = invitation;
  await lockAccounts(db);
  await refuseTakenEmail(db, details.email, 'email');
  await refuseTakenNumber(locked, details.employeeNo);
  if (superiorId) await checkSuperior(locked, superiorId);

  const user = await insertUser(db, { ...details, superiorId, orgId: org.id, createdAt: now });
  if (entitledDays !== undefined) {
    const year = yearOf(dateInZone(Date.parse(now), org.timeZone));
    await setAllowance(db, { userId: user.id, year, entitledDays, carriedDays: 0 });
  }
  const code = await issueSignInCode(db, user, Date.parse(now));
  return { user: await readUser(db, user), code };
}

export async function changeUser(locked: Locked, id: string, changes: UserChanges): Promise<User> {
  const { db } = locked;
  const user = await lockUser(locked, id);
  const next = { ...user, ...changes, active: toFlag(changes.active ?? user.active === 1) };

  if (next.email !== user.email) await refuseTakenEmail(db, next.email, 'email');
  if (numberKeyOf(next.employeeNo) !== user.numberKey) {
    await refuseTakenNumber(locked, next.employeeNo);
  }
  if (next.superiorId && next.superiorId !== user.superiorId) {
    await checkSuperior(locked, next.superiorId, user.id);
  }
  if (user.role === 'admin' && user.active && (next.role !== 'admin' || !next.active)) {
    await requireAnotherAdmin(locked, user, next.active ? 'role' : 'active');
  }
  if (next.role === 'employee' && user.role !== 'employee') await releaseReports(locked, user);

  await updateUser(db, user, { ...changes, active: next.active });
  if (user.active && !next.active) {
    await endSessionsOf(db, user.id);
    await setSecrets(db, user.id, noCode);
    await cancelExchangesOfUser(locked, user);
  }
  return readUser(db, user);
}

export async function reissueCode(locked: Locked, id: string): Promise<string> {
  return issueSignInCode(locked.db, await lockUser(locked, id), Date.parse(locked.now));
}
