import type { Organisation, OrganisationChanges } from '@employee-leave/core/schemas/org';
import { dateInZone } from '@employee-leave/core/zoned-time';

import { toWeekendDays, toWeekendText } from '../db/columns';
import type { Db, OrganisationRow } from '../db/tables';
import { notFound } from '../refusal';
import type { Locked } from '../writes/locks';

function toOrganisation(row: OrganisationRow, nowMs: number): Organisation {
  const weekendDays = toWeekendDays(row.weekendDays);
  return { ...row, weekendDays, today: dateInZone(nowMs, row.timeZone) };
}

export async function anyOrganisationExists(db: Db): Promise<boolean> {
  const any = await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst();
  return any !== undefined;
}

export async function readOrganisation(db: Db, orgId: string, nowMs: number) {
  const row = await db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirst();
  return toOrganisation(row ?? notFound('organisation'), nowMs);
}

export async function changeOrganisation(
  { db, org, now }: Locked,
  { weekendDays, ...changes }: OrganisationChanges,
): Promise<Organisation> {
  const row = await db
    .updateTable('organisations')
    .set({ ...changes, weekendDays: weekendDays ? toWeekendText(weekendDays) : org.weekendDays })
    .where('id', '=', org.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toOrganisation(row, Date.parse(now));
}
