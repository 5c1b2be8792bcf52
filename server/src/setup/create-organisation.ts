import type { SignedIn } from '@employee-leave/core/schemas/auth';
import type { NewOrganisation } from '@employee-leave/core/schemas/org';
import { v7 as newId } from 'uuid';

import { refuseTakenEmail, setSecrets } from '../auth/accounts';
import { hashNewPassword } from '../auth/passwords';
import { CODE_LIFETIME_MS, digest, newCode } from '../auth/secrets';
import { startSession } from '../auth/sessions';
import { signInWithPassword } from '../auth/sign-in';
import { toFlag, toWeekendText } from '../db/columns';
import type { Db } from '../db/tables';
import { insertLeaveType } from '../leave/leave-types';
import { insertUser } from '../people/users';
import { Refusal, refuse } from '../refusal';
import { instant, type Services } from '../services';
import type { PublicKey } from '../writes/keys';
import { withAccountsLock } from '../writes/locks';
import { fingerprintOf } from '../writes/once';
import {
  closeKey,
  findReceipt,
  refuseOtherDetails,
  requireSameWrite,
  storeReceipt,
  type WriteId,
} from '../writes/receipts';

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

async function storeOrganisation(
  services: Services,
  { setupCode, admin, ...details }: NewOrganisation,
  receipt: (WriteId & { fingerprint: string }) | undefined,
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
    if (receipt) await storeReceipt(db, { ...receipt, createdAt: now });
    return startSession(db, user, nowMs);
  });
}

/** A repeat signs in with the admin's password, so the receipt needs neither it nor the code. */
export async function createOrganisation(
  services: Services,
  organisation: NewOrganisation,
  { key, settleOnly, address }: PublicKey & { address: string },
): Promise<SignedIn> {
  if (!key) return storeOrganisation(services, organisation, undefined);
  const { db, clock } = services;
  const { setupCode, admin, ...details } = organisation;
  const { email, fullName, password } = admin;
  const write = { ownerId: email, key, fingerprint: fingerprintOf([details, fullName]) };

  try {
    if (!settleOnly) return await storeOrganisation(services, organisation, write);
    await requireSetupCode(db, digest(setupCode), instant(clock()));
    await closeKey(db, write, instant(clock()));
  } catch (error) {
    // A repeat finds its set-up code used.
    if (!(error instanceof Refusal && (await findReceipt(db, write)))) throw error;
  }
  requireSameWrite((await findReceipt(db, write)) ?? refuseOtherDetails(), write.fingerprint);
  return signInWithPassword(services, { email, address }, password);
}
