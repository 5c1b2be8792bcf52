import { sql } from 'kysely';

import type { Db } from '../tables';

export async function guardDuty(db: Db): Promise<void> {
  // The roster is found by the shifts' ends, so that its cost does not grow with the past.
  const statements = `
    alter table organisations drop column "longestShiftHours";
    drop index "shiftsByStart";
    drop index "shiftsByEnd";
    create index "shiftsByEnd" on "guardShifts" ("orgId", "endsAt", "startsAt", id, "deletedAt");
    drop index "shiftsByUser";
    create index "shiftsByUser" on "guardShifts" ("userId", "endsAt", "startsAt", id, "deletedAt");

    alter table "guardExchanges" add column "seenByRequester" integer not null default 1;
    alter table "guardExchanges" add column "seenByColleague" integer not null default 1`;
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);

  // Exchanges that have ended count as seen. The outcome of the others is still to come.
  await sql`
    update "guardExchanges" set "seenByRequester" = 0, "seenByColleague" = 0
    where status in ('AwaitingColleague', 'AwaitingApproval')
      and "lapsesAt" > ${new Date().toISOString()}`.execute(db);
}
