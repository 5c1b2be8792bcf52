import { carryLimitOf } from '@employee-leave/core/leave/ledger';
import { deriveStatement } from '@employee-leave/core/leave/statement';
import { liveLeaveStatuses } from '@employee-leave/core/leave/status';
import type { BalanceStatement } from '@employee-leave/core/schemas/statement';

import type { Db } from '../db/tables';
import { listChanges } from './allowance-changes';
import { readLedger, type OrgToday } from './balances';
import { selectRequests, toLeaveRequest } from './requests';

export async function readStatement(
  db: Db,
  org: OrgToday,
  { userId, year, viewerId }: { userId: string; year: number; viewerId: string },
): Promise<BalanceStatement> {
  const ledger = await readLedger(db, org, userId, [year]);
  const rows = await selectRequests(db)
    .where('r.userId', '=', userId)
    .where('r.year', '=', year)
    .where('r.status', 'in', liveLeaveStatuses)
    .where('r.deductsAnnual', '=', 1)
    .orderBy('r.startDate')
    .orderBy('r.id')
    .execute();
  const approved = rows
    .filter(({ status }) => status === 'Approved')
    .map((row) => ({ ...row, halfDay: row.halfDay === 1 }));
  const figures = deriveStatement(ledger, year, approved, org.today);
  const changes = await listChanges(db, org.orgId, [
    { userId, year, fromYear: figures.entitledFromYear },
    { userId: null, year, fromYear: carryLimitOf(ledger.carryLimits, year).fromYear },
  ]);
  return { ...figures, requests: rows.map((row) => toLeaveRequest(row, viewerId)), changes };
}
