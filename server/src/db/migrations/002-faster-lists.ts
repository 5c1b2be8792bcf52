import { sql } from 'kysely';

import type { Engine } from '../engine';
import type { Db } from '../tables';

export async function fasterLists(db: Db, engine: Engine): Promise<void> {
  // With every listed column in the index, a page of requests is read from one place in the file.
  // PostgreSQL cannot do this: a reason and a note together may exceed its limit for an entry.
  const listedColumns =
    engine === 'sqlite'
      ? `, "leaveTypeId", "startDate", "endDate", "halfDay", halves, "handoverUserId", "approverId",
        "decidedAt", "splitId", reason, "decisionNote"`
      : '';
  const shiftSeconds =
    engine === 'sqlite'
      ? 'unixepoch("endsAt") - unixepoch("startsAt")'
      : 'extract(epoch from "endsAt"::timestamptz - "startsAt"::timestamptz)';

  const statements = `
    drop index "leaveHistory";
    create index "leaveHistory" on "leaveRequests"
      ("userId", "submittedAt", id, status, year ${listedColumns});
    drop index "leaveWaiting";
    create index "leaveWaiting" on "leaveRequests"
      ("userId", "submittedAt", id, status ${listedColumns}) where status = 'Pending';
    drop index "leaveTallies";
    create index "leaveTallies" on "leaveRequests" (year, "userId", status, "leaveTypeId", halves);
    drop index "leaveDates";
    create index "leaveDates" on "leaveRequests"
      ("userId", "endDate", "startDate", status, "halfDay", id);

    drop index "usersBySuperior";
    create index "usersBySuperior" on users ("superiorId", id, "fullName", "employeeNo");
    create index "exchangesWaiting" on "guardExchanges" ("requesterId", "createdAt", id, "lapsesAt")
      where status = 'AwaitingApproval';

    alter table organisations add column "longestShiftHours" integer not null default 0;
    update organisations set "longestShiftHours" = (
      select coalesce(cast(max(${shiftSeconds}) / 3600 as integer) + 1, 0)
      from "guardShifts" where "orgId" = organisations.id
    )`;

  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
