import { yearOf } from '@employee-leave/core/calendar-date';
import { canBeSuperiorOf } from '@employee-leave/core/permissions';
import type {
  Invitation,
  InvitedUser,
  MovedReports,
  ReportsMove,
  User,
  UserChanges,
} from '@employee-leave/core/schemas/people';

import {
  findAccount,
  issueSignInCode,
  noCode,
  refuseTakenEmail,
  setSecrets,
} from '../auth/accounts';
import { endSessionsOf } from '../auth/sessions';
import { toFlag, toWeekendText } from '../db/columns';
import type { UserRow } from '../db/tables';
import { cancelExchangesOfUser } from '../guard/exchanges';
import { setAllowance } from '../leave/allowances';
import { orgToday } from '../leave/balances';
import { recountAfterWeekChange } from '../leave/recount';
import { numberKeyOf } from '../people/search';
import { findOwner, findUserRow, insertUser, readUser, updateUser } from '../people/users';
import { notFound, refuse } from '../refusal';
import { lockAccounts, type Locked } from '../writes/locks';

type Week = Pick<UserRow, 'weekendDays' | 'worksHolidays'>;

const organisationsWeek: Week = { weekendDays: null, worksHolidays: 0 };

const selectOneUser = ({ db, org }: Locked) =>
  db.selectFrom('users').select('id').where('orgId', '=', org.id).limit(1);

async function refuseTakenNumber(locked: Locked, employeeNo: string): Promise<void> {
  if (
    await selectOneUser(locked).where('numberKey', '=', numberKeyOf(employeeNo)).executeTakeFirst()
  ) {
    refuse('duplicate', 'Someone already has this employee number', 'employeeNo');
  }
}

/** Leave out `userId` for someone who is only being invited, or for a whole team. */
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
  const other = await selectOneUser(locked)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('id', '!=', user.id)
    .executeTakeFirst();
  if (other) return;
  const message = 'This is the last active administrator. Make someone else one first';
  refuse('last_admin', message, field);
}

/** For someone who becomes an employee: refuses while they have active reports. */
async function releaseReports(locked: Locked, user: UserRow): Promise<void> {
  const report = selectOneUser(locked).where('superiorId', '=', user.id);
  if (await report.where('active', '=', 1).executeTakeFirst()) {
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

/** The week's columns after a change. What was not sent stays as it is in `current`. */
function weekColumns({ weekendDays, worksHolidays }: UserChanges, current: Week): Week {
  return {
    weekendDays:
      weekendDays === undefined ? current.weekendDays : weekendDays && toWeekendText(weekendDays),
    worksHolidays:
      worksHolidays === undefined ? current.worksHolidays : toFlag(worksHolidays === true),
  };
}

async function lockUser({ db, org }: Locked, id: string): Promise<UserRow> {
  await lockAccounts(db);
  return (await findUserRow(db, { id, orgId: org.id })) ?? notFound('user');
}

export async function inviteUser(locked: Locked, invitation: Invitation): Promise<InvitedUser> {
  const { db, org, now } = locked;
  const { entitledDays, laterYearsDays, superiorId = null, ...details } = invitation;
  await lockAccounts(db);
  await refuseTakenEmail(db, details.email, 'email');
  await refuseTakenNumber(locked, details.employeeNo);
  if (superiorId) await checkSuperior(locked, superiorId);

  const user = await insertUser(db, {
    ...details,
    ...weekColumns(invitation, organisationsWeek),
    superiorId,
    orgId: org.id,
    createdAt: now,
  });
  const year = yearOf(orgToday(locked).today);
  await setAllowance(locked, { userId: user.id, year }, { entitledDays, laterYearsDays });
  const code = await issueSignInCode(db, user, Date.parse(now));
  return { user: await readUser(db, user), code };
}

export async function changeUser(locked: Locked, id: string, changes: UserChanges): Promise<User> {
  const { db } = locked;
  const user = await lockUser(locked, id);
  const active = toFlag(changes.active ?? user.active === 1);
  const columns = { ...changes, ...weekColumns(changes, user), active };
  const next = { ...user, ...columns };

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

  await updateUser(db, user, columns);
  if (next.weekendDays !== user.weekendDays || next.worksHolidays !== user.worksHolidays) {
    await recountAfterWeekChange(locked, user.id);
  }
  if (user.active && !next.active) {
    await endSessionsOf(db, user.id);
    await setSecrets(db, user.id, noCode);
    await cancelExchangesOfUser(locked, user);
  }
  return readUser(db, user);
}

/** A report who becomes the new superior cannot report to themselves, so they stay where they are. */
export async function moveReports(
  locked: Locked,
  id: string,
  { superiorId }: ReportsMove,
): Promise<MovedReports> {
  const { db, org } = locked;
  if (!(await findOwner(db, { id, orgId: org.id }))) notFound('user');
  if (superiorId === id) refuse('invalid', 'They already report to this user', 'superiorId');
  await checkSuperior(locked, superiorId);
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ superiorId })
    .where('superiorId', '=', id)
    .where('id', '!=', superiorId)
    .executeTakeFirstOrThrow();
  return { moved: Number(numUpdatedRows) };
}

export async function reissueCode(locked: Locked, id: string): Promise<string> {
  return issueSignInCode(locked.db, await lockUser(locked, id), Date.parse(locked.now));
}

/** For a repeated invitation whose first code can no longer be read. */
export async function reissueInvitation(
  locked: Locked,
  invitation: Invitation,
): Promise<InvitedUser> {
  const invited = (await findAccount(locked.db, invitation)) ?? notFound('user');
  const code = await reissueCode(locked, invited.id);
  return { user: await readUser(locked.db, invited), code };
}
