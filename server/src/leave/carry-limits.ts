import { fromTenths, toTenths } from '@employee-leave/core/leave/days';
import { carryLimitOf } from '@employee-leave/core/leave/ledger';
import type { CarryLimit, CarryLimitInput } from '@employee-leave/core/schemas/allowance';

import type { Db } from '../db/tables';
import type { Locked } from '../writes/locks';
import { listChanges, logChange } from './allowance-changes';
import { findCarryLimits } from './balances';

export async function readCarryLimit(db: Db, orgId: string, year: number): Promise<CarryLimit> {
  const { tenths, fromYear } = carryLimitOf(await findCarryLimits(db, { orgId }), year);
  const changes = await listChanges(db, orgId, [{ userId: null, year, fromYear }]);
  return { year, days: fromTenths(tenths), fromYear, changes };
}

export async function setCarryLimit(
  locked: Locked,
  year: number,
  { days, note }: CarryLimitInput,
): Promise<CarryLimit> {
  const { db } = locked;
  const orgId = locked.org.id;
  const tenths = toTenths(days);
  const before = carryLimitOf(await findCarryLimits(db, { orgId }), year);
  if (before.fromYear !== year || before.tenths !== tenths) {
    await db
      .insertInto('carryLimits')
      .values({ orgId, year, tenths })
      .onConflict((conflict) => conflict.columns(['orgId', 'year']).doUpdateSet({ tenths }))
      .execute();
    await logChange(locked, {
      userId: null,
      year,
      field: 'carryLimit',
      fromTenths: before.tenths,
      toTenths: tenths,
      note: note || null,
    });
  }
  return readCarryLimit(db, orgId, year);
}
