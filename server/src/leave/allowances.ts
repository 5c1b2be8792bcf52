import { toTenths } from '@employee-leave/core/leave/days';
import { entitlement, ownAllowance } from '@employee-leave/core/leave/ledger';
import { deriveAllowance } from '@employee-leave/core/leave/statement';
import type { AllowanceInput, LeaveAllowance } from '@employee-leave/core/schemas/allowance';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { AllowanceHolder } from '@employee-leave/core/schemas/people';

import { mapPage, toPage, type PageQuery } from '../db/keyset';
import type { Db } from '../db/tables';
import { selectActivePeople, toPerson } from '../people/directory';
import type { Locked } from '../writes/locks';
import { logChange } from './allowance-changes';
import { loadLedgers, orgToday, readLedger, type OrgToday } from './balances';

interface AllowanceKey {
  userId: string;
  year: number;
}

export async function listAllowances(
  db: Db,
  org: OrgToday,
  query: PageQuery & { q?: string; year: number },
): Promise<Page<AllowanceHolder>> {
  const { year, limit } = query;
  const page = toPage(await selectActivePeople(db, org.orgId, query).execute(), limit, 'sortName');
  const userIds = page.items.map(({ id }) => id);
  const ledgerOf = await loadLedgers(db, { ...org, userIds, years: [year - 1, year] });
  return mapPage(page, (row) => {
    const ledger = ledgerOf(row.id);
    const hasAllowance = ledger.allowances.some((allowance) => allowance.year <= year);
    const allowance = hasAllowance ? { userId: row.id, ...deriveAllowance(ledger, year) } : null;
    return { ...toPerson(row), allowance };
  });
}

export async function readAllowance(
  db: Db,
  org: OrgToday,
  { userId, year }: AllowanceKey,
): Promise<LeaveAllowance> {
  return { userId, ...deriveAllowance(await readLedger(db, org, userId, [year - 1, year]), year) };
}

const columnOf = [
  ['entitledDays', 'entitledTenths'],
  ['laterYearsDays', 'laterYearsTenths'],
  ['carriedDays', 'carriedTenths'],
] as const;

/** Stores and logs the figures that are given and differ. The others stay as they are. */
export async function setAllowance(
  locked: Locked,
  { userId, year }: AllowanceKey,
  input: AllowanceInput,
): Promise<void> {
  const ledger = await readLedger(locked.db, orgToday(locked), userId, [year]);
  const inForce = entitlement(ledger, year);
  for (const [field, column] of columnOf) {
    const days = input[field];
    if (days === undefined) continue;
    const stored = ownAllowance(ledger, year)?.[column] ?? null;
    const tenths = days === null ? null : toTenths(days);
    if (tenths === stored) continue;

    await locked.db
      .insertInto('allowances')
      .values({ userId, year, [column]: tenths })
      .onConflict((row) => row.columns(['userId', 'year']).doUpdateSet({ [column]: tenths }))
      .execute();
    // Entitled days that came from an earlier year are what the person had until now.
    const before = field === 'entitledDays' && inForce.fromYear !== null ? inForce.tenths : stored;
    const note = input.note || null;
    await logChange(locked, { userId, year, field, fromTenths: before, toTenths: tenths, note });
  }
}
