import type { SignedIn } from '@employee-leave/core/schemas/auth';
import type { NewOrganisation } from '@employee-leave/core/schemas/org';
import { v7 as newId } from 'uuid';

import { refuseTakenEmail, setSecrets } from '../auth/accounts';
import { hashNewPassword } from '../auth/passwords';
import { CODE_LIFETIME_MS, digest, newCode } from '../auth/secrets';
import { startSession } from '../auth/sessions';
import { toFlag, toWeekendText } from '../db/columns';
import { withAccountsLock } from '../db/locks';
import type { Db } from '../db/tables';
import { insertLeaveType } from '../leave/types';
import { insertUser, readUser } from '../people/users';
import { refuse } from '../refusal';
import { instant, type Services } from '../services';

const usualWeekend = [6, 0];

const firstLeaveTypes = [
  { name: 'Annual leave', deductsAnnual: true, active: true },
  { name: 'Sick leave', deductsAnnual: false, active: true },
  { name: 'Unpaid leave', deductsAnnual: false, active: true },
];

/**
 * A `firstOnly` code ends when any organisation is created. Each start of an empty server prints
 * one, and those left in old logs must not let a stranger in later.
 */
export async function issueSetupCode(
  { db, clock }: Services,
  { firstOnly = false } = {},
): Promise<string> {
  const { code, codeHash } = newCode(4);
  const expiresAt = instant(clock() + CODE_LIFETIME_MS);
  await db
    .insertInto('setupCodes')
    .values({ codeHash, expiresAt, firstOnly: toFlag(firstOnly) })
    .execute();
  return code;
}

async function requireSetupCode(db: Db, codeHash: string, now: string): Promise<void> {
  const found = await db
    .selectFrom('setupCodes')
    .select('codeHash')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (found) return;
  const message = 'This set-up code is not right, or is used or expired. Ask for a new one';
  refuse('bad_setup_code', message, 'setupCode');
}

export async function createOrganisation(
  services: Services,
  { setupCode, admin, ...details }: NewOrganisation,
): Promise<SignedIn> {
  const codeHash = digest(setupCode);
  const nowMs = services.clock();
  const now = instant(nowMs);
  // Checked before the hashing too, so that a stranger cannot make the server do that work.
  await requireSetupCode(services.db, codeHash, now);
  const passwordHash = await hashNewPassword(admin.password, 'admin.password');

  return withAccountsLock(services.db, async (db) => {
    await requireSetupCode(db, codeHash, now);
    await refuseTakenEmail(db, admin.email, 'admin.email');
    await db
      .deleteFrom('setupCodes')
      .where((eb) => eb('codeHash', '=', codeHash).or('firstOnly', '=', 1))
      .execute();

    const orgId = newId();
    await db
      .insertInto('organisations')
      .values({ ...details, id: orgId, weekendDays: toWeekendText(usualWeekend), createdAt: now })
      .execute();
    for (const type of firstLeaveTypes) await insertLeaveType(db, orgId, type, now);

    const user = await insertUser(db, {
      orgId,
      email: admin.email,
      fullName: admin.fullName,
      employeeNo: '1',
      department: '',
      position: '',
      role: 'admin',
      superiorId: null,
      createdAt: now,
    });
    await setSecrets(db, user.id, { passwordHash });
    return { token: await startSession(db, user.id, nowMs), user: await readUser(db, user) };
  });
}
