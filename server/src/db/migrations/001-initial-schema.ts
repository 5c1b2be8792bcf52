import { sql } from 'kysely';

import type { Engine } from '../engine';
import type { Db } from '../tables';

export async function initialSchema(db: Db, engine: Engine): Promise<void> {
  // The C collation orders text by its bytes, as SQLite does.
  const text = engine === 'sqlite' ? 'text' : 'text collate "C"';
  const bytes = engine === 'sqlite' ? 'blob' : 'bytea';

  const statements = `
    create table locks (name ${text} not null primary key);
    insert into locks (name) values ('accounts');

    create table organisations (
      id ${text} not null primary key,
      name ${text} not null,
      "weekendDays" ${text} not null,
      "timeZone" ${text} not null,
      country ${text} not null,
      "createdAt" ${text} not null
    );

    create table "setupCodes" (
      "codeHash" ${text} not null primary key,
      "firstOnly" integer not null,
      "expiresAt" ${text} not null
    );

    create table users (
      id ${text} not null primary key,
      "orgId" ${text} not null references organisations,
      email ${text} not null unique,
      "fullName" ${text} not null,
      "employeeNo" ${text} not null,
      department ${text} not null,
      "position" ${text} not null,
      phone ${text},
      "photoId" ${text},
      role ${text} not null,
      "superiorId" ${text} references users,
      active integer not null,
      "createdAt" ${text} not null,
      "sortName" ${text} not null,
      "searchText" ${text} not null,
      "passwordHash" ${text},
      "codeHash" ${text},
      "codeExpiresAt" ${text},
      unique ("orgId", "employeeNo")
    );
    create index "usersByName" on users ("orgId", "sortName", id);
    create index "usersBySuperior" on users ("superiorId", id);

    create table sessions (
      "tokenHash" ${text} not null primary key,
      "userId" ${text} not null references users,
      "lastUsedAt" ${text} not null
    );
    create index "sessionsByUser" on sessions ("userId");

    create table "signInFailures" ("subjectHash" ${text} not null, at ${text} not null);
    create index "signInFailuresBySubject" on "signInFailures" ("subjectHash", at);
    create index "signInFailuresByTime" on "signInFailures" (at);

    create table photos (
      id ${text} not null primary key,
      "userId" ${text} not null unique references users,
      small ${bytes} not null,
      large ${bytes} not null
    );

    create table holidays (
      id ${text} not null primary key,
      "orgId" ${text} not null references organisations,
      date ${text} not null,
      name ${text} not null,
      unique ("orgId", date)
    );

    create table "leaveTypes" (
      id ${text} not null primary key,
      "orgId" ${text} not null references organisations,
      name ${text} not null,
      "deductsAnnual" integer not null,
      active integer not null,
      "createdAt" ${text} not null
    );
    create index "leaveTypesByOrg" on "leaveTypes" ("orgId", "createdAt", id);

    create table allowances (
      "userId" ${text} not null references users,
      year integer not null,
      "entitledHalves" integer not null,
      "carriedHalves" integer not null,
      primary key ("userId", year)
    );

    create table "leaveRequests" (
      id ${text} not null primary key,
      "userId" ${text} not null references users,
      "leaveTypeId" ${text} not null references "leaveTypes",
      year integer not null,
      "startDate" ${text} not null,
      "endDate" ${text} not null,
      "halfDay" integer not null,
      halves integer not null,
      "weekendDays" ${text} not null,
      reason ${text} not null,
      "handoverUserId" ${text} references users,
      status ${text} not null,
      "approverId" ${text} references users,
      "decisionNote" ${text},
      "submittedAt" ${text} not null,
      "decidedAt" ${text},
      "splitId" ${text},
      "idempotencyKey" ${text},
      "bodyHash" ${text}
    );
    create index "leaveHistory" on "leaveRequests" ("userId", "submittedAt", id, status, year);
    create index "leaveTallies" on "leaveRequests" ("userId", year, status, "leaveTypeId", halves);
    create index "leaveDates" on "leaveRequests" ("userId", status, "endDate", "startDate");
    create index "leaveWaiting" on "leaveRequests" ("userId", "submittedAt", id)
      where status = 'Pending';
    create index "leaveSplits" on "leaveRequests" ("splitId") where "splitId" is not null;
    create unique index "leaveRetries" on "leaveRequests" ("userId", "idempotencyKey", year)
      where "idempotencyKey" is not null;

    create table recounts (
      id ${text} not null primary key,
      "requestId" ${text} not null references "leaveRequests",
      status ${text} not null,
      "actorId" ${text} not null references users,
      at ${text} not null,
      note ${text} not null
    );
    create index "recountsByRequest" on recounts ("requestId", at, id);

    create table "guardShifts" (
      id ${text} not null primary key,
      "orgId" ${text} not null references organisations,
      "userId" ${text} not null references users,
      "startsAt" ${text} not null,
      "endsAt" ${text} not null,
      post ${text} not null,
      "deletedAt" ${text}
    );
    create index "shiftsByUser" on "guardShifts" ("userId", "endsAt");
    create index "shiftsByEnd" on "guardShifts" ("orgId", "endsAt", "startsAt");
    create index "shiftsByStart" on "guardShifts" ("orgId", "startsAt", id);

    create table "guardExchanges" (
      id ${text} not null primary key,
      "requesterId" ${text} not null references users,
      "requesterShiftId" ${text} not null references "guardShifts",
      "colleagueId" ${text} not null references users,
      "colleagueShiftId" ${text} not null references "guardShifts",
      note ${text},
      status ${text} not null,
      "lapsesAt" ${text} not null,
      "approverId" ${text} references users,
      "decisionNote" ${text},
      "createdAt" ${text} not null,
      "decidedAt" ${text}
    );
    create index "exchangesSent" on "guardExchanges" ("requesterId", "createdAt", id);
    create index "exchangesReceived" on "guardExchanges" ("colleagueId", "createdAt", id);
    create index "exchangesByRequesterShift" on "guardExchanges" ("requesterShiftId");
    create index "exchangesByColleagueShift" on "guardExchanges" ("colleagueShiftId")`;

  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
