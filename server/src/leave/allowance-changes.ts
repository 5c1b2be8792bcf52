import { fromTenths } from '@employee-leave/core/leave/days';
import type { AllowanceChange } from '@employee-leave/core/schemas/allowance';
import { v7 as newId } from 'uuid';

import type { AllowanceChangeRow, Db } from '../db/tables';
import type { Locked } from '../writes/locks';

const MOST_LISTED = 200;

type NewChange = Omit<AllowanceChangeRow, 'id' | 'orgId' | 'actorId' | 'at'>;

export async function logChange({ db, org, actor, now }: Locked, change: NewChange): Promise<void> {
  await db
    .insertInto('allowanceChanges')
    .values({ ...change, id: newId(), orgId: org.id, actorId: actor.id, at: now })
    .execute();
}

export interface ChangeSubject {
  /** Null for the organisation's carry limit. */
  userId: string | null;
  year: number;
  /** The earlier year, if any, whose figure this year takes. */
  fromYear: number | null;
}

const daysOrNull = (tenths: number | null) => (tenths === null ? null : fromTenths(tenths));

/** The changes that made these allowances and limits what they are, newest first. */
export async function listChanges(
  db: Db,
  orgId: string,
  subjects: ChangeSubject[],
): Promise<AllowanceChange[]> {
  const rows = await db
    .selectFrom('allowanceChanges as c')
    .innerJoin('users as actor', 'actor.id', 'c.actorId')
    .select(['c.id', 'at', 'fullName as actorName', 'year', 'field', 'note'])
    .select(['fromTenths as from', 'toTenths as to'])
    .where((eb) =>
      eb.or(
        subjects.map(({ userId, year, fromYear }) =>
          eb.and([
            eb('c.orgId', '=', orgId),
            eb('userId', userId === null ? 'is' : '=', userId),
            eb('year', '=', year).or(
              eb('year', '=', fromYear ?? year).and('field', '!=', 'carriedDays'),
            ),
          ]),
        ),
      ),
    )
    .orderBy('at', 'desc')
    .orderBy('c.id', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return rows.map((row) => ({ ...row, from: daysOrNull(row.from), to: daysOrNull(row.to) }));
}
