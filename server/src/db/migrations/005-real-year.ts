import { sql } from 'kysely';

import type { Engine } from '../engine';
import type { Db } from '../tables';

const DAY_MS = 86_400_000;
const BATCH_SIZE = 2000;

interface CountedRequest {
  id: string;
  orgId: string;
  startDate: string;
  endDate: string;
  weekendDays: string;
}

// Written out here, not imported, so that a later change to the rules cannot change a migration.
function dayMarksOf(request: CountedRequest, holidays: Set<string>): string {
  let marks = '';
  for (let ms = Date.parse(request.startDate); ms <= Date.parse(request.endDate); ms += DAY_MS) {
    const date = new Date(ms);
    const isFree =
      request.weekendDays.includes(String(date.getUTCDay())) ||
      holidays.has(request.orgId + date.toISOString().slice(0, 10));
    marks += isFree ? '-' : 'c';
  }
  return marks;
}

/** Every holiday change recounted the live requests, so today's holidays give their stored days. */
async function markStoredRequests(db: Db): Promise<void> {
  const stored = await sql<{ key: string }>`select "orgId" || date as key from holidays`.execute(
    db,
  );
  const holidays = new Set(stored.rows.map(({ key }) => key));
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const { rows }: { rows: CountedRequest[] } = await sql<CountedRequest>`
      select r.id, u."orgId", r."startDate", r."endDate", r."weekendDays"
      from "leaveRequests" r join users u on u.id = r."userId"
      where r.id > ${afterId} order by r.id limit ${BATCH_SIZE}`.execute(db);
    const marked = rows.map((row) => sql`(${row.id}, ${dayMarksOf(row, holidays)})`);
    if (marked.length > 0) {
      await sql`with marked (id, marks) as (values ${sql.join(marked)})
        update "leaveRequests" set "dayMarks" = marked.marks, tenths = tenths * 5,
          "deductsAnnual" = (select t."deductsAnnual" from "leaveTypes" t where t.id = "leaveTypeId")
        from marked where marked.id = "leaveRequests".id`.execute(db);
    }
    afterId = rows.at(-1)?.id;
  }
}

export async function realYear(db: Db, engine: Engine): Promise<void> {
  const text = engine === 'sqlite' ? 'text' : 'text collate "C"';
  async function run(statements: string) {
    for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
  }

  // leaveEvents has no foreign keys. Requests and users are never deleted, and on PostgreSQL the
  // checks would take a third of a large recount's time.
  await run(`
    alter table users add column "weekendDays" text;
    alter table users add column "worksHolidays" integer not null default 0;

    create table "yearlyAllowances" (
      "userId" ${text} not null references users,
      year integer not null,
      "entitledTenths" integer,
      "laterYearsTenths" integer,
      "carriedTenths" integer,
      primary key ("userId", year)
    );
    insert into "yearlyAllowances" ("userId", year, "entitledTenths", "carriedTenths")
      select "userId", year, "entitledHalves" * 5, nullif("carriedHalves", 0) * 5 from allowances;
    drop table allowances;
    alter table "yearlyAllowances" rename to allowances;

    create table "carryLimits" (
      "orgId" ${text} not null references organisations,
      year integer not null,
      tenths integer not null,
      primary key ("orgId", year)
    );

    create table "allowanceChanges" (
      id ${text} not null primary key,
      "orgId" ${text} not null references organisations,
      "userId" ${text} references users,
      year integer not null,
      field ${text} not null,
      "fromTenths" integer,
      "toTenths" integer,
      note ${text},
      "actorId" ${text} not null references users,
      at ${text} not null
    );
    create index "allowanceChangesByYear" on "allowanceChanges" ("orgId", "userId", year);

    create table "leaveEvents" (
      "requestId" ${text} not null,
      id ${text} not null,
      kind ${text} not null,
      status ${text} not null,
      "actorId" ${text} not null,
      at ${text} not null,
      note ${text} not null,
      summary ${text},
      primary key ("requestId", id)
    );
    insert into "leaveEvents" ("requestId", id, kind, status, "actorId", at, note)
      select "requestId", id, 'recounted', status, "actorId", at, note from recounts;
    drop table recounts;

    drop index "leaveHistory";
    drop index "leaveWaiting";
    drop index "leaveTallies";
    drop index "leaveDates";
    drop index "leaveRetries";
    alter table "leaveRequests" rename column halves to tenths;
    alter table "leaveRequests" add column "deductsAnnual" integer not null default 0;
    alter table "leaveRequests" add column "dayMarks" ${text} not null default '';
    alter table "leaveRequests" add column "worksHolidays" integer not null default 0;
    alter table "leaveRequests" add column "givenBack" integer not null default 0;
    alter table "leaveRequests" add column "givenBackTenths" integer not null default 0;
    alter table "leaveRequests" add column unseen integer not null default 0;
    alter table "leaveRequests" add column "recordedById" ${text} references users`);

  await markStoredRequests(db);

  // A holiday can change a request of every person. So that it rewrites few pages, only the tallies
  // hold what it changes.
  await run(`
    create index "leaveHistory" on "leaveRequests" ("userId", "submittedAt", id, status, year);
    create index "leaveWaiting" on "leaveRequests" ("userId", "submittedAt", id)
      where status = 'Pending';
    create index "leaveTallies" on "leaveRequests"
      ("userId", year, status, "deductsAnnual", tenths, "givenBack");
    create index "leaveDates" on "leaveRequests" ("userId", "endDate", "startDate", status);
    create index "leaveUnseen" on "leaveRequests" ("userId") where unseen = 1;
    create unique index "leaveRetries" on "leaveRequests"
      ("idempotencyKey", coalesce("recordedById", "userId"), year)
      where "idempotencyKey" is not null`);
}
