-- A database as commit 448471f wrote it, in SQLite's dialect. Never edit it.
CREATE TABLE migrations (version integer primary key);
insert into "migrations" values (1);
insert into "migrations" values (2);
insert into "migrations" values (3);
CREATE TABLE locks (name text not null primary key);
insert into "locks" values ('accounts');
CREATE TABLE organisations (
  id text not null primary key,
  name text not null,
  "weekendDays" text not null,
  "timeZone" text not null,
  country text not null,
  "createdAt" text not null
, "longestShiftHours" integer not null default 0);
insert into "organisations" values ('01a273c7-be80-735d-8ff9-779d83786ca0', 'Harbour', '56', 'Europe/London', 'GB', '2026-12-14T09:00:00.000Z', 0);
insert into "organisations" values ('01a273c7-be80-735d-8ff9-880fe71f89f9', 'Elsewhere', '60', 'Europe/London', 'GB', '2026-12-14T09:00:00.000Z', 0);
CREATE TABLE "setupCodes" (
  "codeHash" text not null primary key,
  "firstOnly" integer not null,
  "expiresAt" text not null
);
CREATE TABLE users (
  id text not null primary key,
  "orgId" text not null references organisations,
  email text not null unique,
  "fullName" text not null,
  "employeeNo" text not null,
  department text not null,
  "position" text not null,
  phone text,
  "photoId" text,
  role text not null,
  "superiorId" text references users,
  active integer not null,
  "createdAt" text not null,
  "sortName" text not null,
  "searchText" text not null,
  "passwordHash" text,
  "codeHash" text,
  "codeExpiresAt" text, "numberKey" text not null default '',
  unique ("orgId", "employeeNo")
);
insert into "users" values ('01a273c7-be80-735d-8ff9-84b6626a214d', '01a273c7-be80-735d-8ff9-779d83786ca0', 'ada@example.org', 'Ada Admin', '1', '', '', null, null, 'admin', null, 1, '2026-12-14T09:00:00.000Z', 'ada admin', 'ada admin 1 ', '$argon2id$v=19$m=19456,t=2,p=1$9aMdCiHUDk9DQUf41vhUTA$1TOAUjoOIbw1j+qXmiArlqrpRlP3d03vaVej+PW/V6A', null, null, '1');
insert into "users" values ('01a273c7-be80-735d-8ff9-9b78b9ce4776', '01a273c7-be80-735d-8ff9-880fe71f89f9', 'other@example.org', 'Ada Admin', '1', '', '', null, null, 'admin', null, 1, '2026-12-14T09:00:00.000Z', 'ada admin', 'ada admin 1 ', '$argon2id$v=19$m=19456,t=2,p=1$koKvgTQ4hNIYW96k8mliRA$PLZV0mFiJMiFOVDK9pKYlYnt093kLMvpP4/YFNlnk4k', null, null, '1');
insert into "users" values ('01a273c7-be80-735d-8ff9-a32cdacd082e', '01a273c7-be80-735d-8ff9-779d83786ca0', 'sam@example.org', 'Sam Superior', 'E1', 'Gates', 'Guard', null, null, 'superior', null, 1, '2026-12-14T09:00:00.000Z', 'sam superior', 'sam superior e1 gates', null, null, null, 'E1');
insert into "users" values ('01a273c7-be80-735d-8ff9-a5c4ac8b622f', '01a273c7-be80-735d-8ff9-779d83786ca0', 'eve@example.org', 'Eve Employee', 'E2', 'Gates', 'Guard', null, null, 'employee', '01a273c7-be80-735d-8ff9-a32cdacd082e', 1, '2026-12-14T09:00:00.000Z', 'eve employee', 'eve employee e2 gates', null, null, null, 'E2');
insert into "users" values ('01a273c7-be80-735d-8ff9-a97145361be3', '01a273c7-be80-735d-8ff9-779d83786ca0', 'col@example.org', 'Col League', 'E3', 'Gates', 'Guard', null, null, 'employee', '01a273c7-be80-735d-8ff9-a32cdacd082e', 1, '2026-12-14T09:00:00.000Z', 'col league', 'col league e3 gates', null, null, null, 'E3');
insert into "users" values ('01a273c7-be80-735d-8ff9-ac08cbbd2158', '01a273c7-be80-735d-8ff9-779d83786ca0', 'lee@example.org', 'Lee Leaver', 'E4', 'Gates', 'Guard', null, null, 'employee', '01a273c7-be80-735d-8ff9-a32cdacd082e', 0, '2026-12-14T09:00:00.000Z', 'lee leaver', 'lee leaver e4 gates', null, null, null, 'E4');
CREATE INDEX "usersByName" on users ("orgId", "sortName", id);
CREATE TABLE sessions (
  "tokenHash" text not null primary key,
  "userId" text not null references users,
  "lastUsedAt" text not null
);
insert into "sessions" values ('4VTTJGTLuJJ_zGoHmw_HZ_cGtKdT-0yep1J52VgqI-8', '01a273c7-be80-735d-8ff9-84b6626a214d', '2027-01-06T09:00:00.000Z');
insert into "sessions" values ('0OOIrAk7f3na791Q4361tdC94-HTp5MlOI6jZeLypks', '01a273c7-be80-735d-8ff9-9b78b9ce4776', '2026-12-14T09:00:00.000Z');
insert into "sessions" values ('B-7TGq_cQkIo0AIAexWPSyU5oDFrbMr5frE2V_NA8yw', '01a273c7-be80-735d-8ff9-a32cdacd082e', '2027-01-06T09:00:00.000Z');
insert into "sessions" values ('km0VujhoK5eBYq1vE35UTBmZMV0aCsjz6VwkWoWv6dM', '01a273c7-be80-735d-8ff9-a5c4ac8b622f', '2027-01-06T09:00:00.000Z');
insert into "sessions" values ('gEmh2M0yw_AhS5oUsBHMC92aToERUqA9hA4dw1yThg0', '01a273c7-be80-735d-8ff9-a97145361be3', '2027-01-06T09:00:00.000Z');
CREATE INDEX "sessionsByUser" on sessions ("userId");
CREATE TABLE "signInFailures" ("subjectHash" text not null, at text not null);
CREATE INDEX "signInFailuresBySubject" on "signInFailures" ("subjectHash", at);
CREATE INDEX "signInFailuresByTime" on "signInFailures" (at);
CREATE TABLE photos (
  id text not null primary key,
  "userId" text not null unique references users,
  small blob not null,
  large blob not null
);
CREATE TABLE holidays (
  id text not null primary key,
  "orgId" text not null references organisations,
  date text not null,
  name text not null,
  unique ("orgId", date)
);
insert into "holidays" values ('01a273c7-be80-735d-8ff9-9c431bc54ad0', '01a273c7-be80-735d-8ff9-880fe71f89f9', '2027-02-02', 'Their own day');
insert into "holidays" values ('01a273c7-be80-735d-8ff9-b00d4984e092', '01a273c7-be80-735d-8ff9-779d83786ca0', '2026-12-25', 'Christmas Day');
insert into "holidays" values ('01a273c7-be80-735d-8ff9-b6620fc1376b', '01a273c7-be80-735d-8ff9-779d83786ca0', '2027-01-01', 'New Year''s Day');
insert into "holidays" values ('01a2ea3a-0280-7756-80b4-43976b29cb9a', '01a273c7-be80-735d-8ff9-779d83786ca0', '2027-02-03', 'Harbour Day');
CREATE TABLE "leaveTypes" (
  id text not null primary key,
  "orgId" text not null references organisations,
  name text not null,
  "deductsAnnual" integer not null,
  active integer not null,
  "createdAt" text not null
);
insert into "leaveTypes" values ('01a273c7-be80-735d-8ff9-7b470ad11e6c', '01a273c7-be80-735d-8ff9-779d83786ca0', 'Annual leave', 1, 1, '2026-12-14T09:00:00.000Z');
insert into "leaveTypes" values ('01a273c7-be80-735d-8ff9-7cddbe9c43b8', '01a273c7-be80-735d-8ff9-779d83786ca0', 'Sick leave', 0, 1, '2026-12-14T09:00:00.000Z');
insert into "leaveTypes" values ('01a273c7-be80-735d-8ff9-80a321c9d64b', '01a273c7-be80-735d-8ff9-779d83786ca0', 'Unpaid leave', 0, 1, '2026-12-14T09:00:00.000Z');
insert into "leaveTypes" values ('01a273c7-be80-735d-8ff9-8c7a30a1cccf', '01a273c7-be80-735d-8ff9-880fe71f89f9', 'Annual leave', 1, 1, '2026-12-14T09:00:00.000Z');
insert into "leaveTypes" values ('01a273c7-be80-735d-8ff9-90556a7f7222', '01a273c7-be80-735d-8ff9-880fe71f89f9', 'Sick leave', 0, 1, '2026-12-14T09:00:00.000Z');
insert into "leaveTypes" values ('01a273c7-be80-735d-8ff9-96260bbf176c', '01a273c7-be80-735d-8ff9-880fe71f89f9', 'Unpaid leave', 0, 1, '2026-12-14T09:00:00.000Z');
CREATE INDEX "leaveTypesByOrg" on "leaveTypes" ("orgId", "createdAt", id);
CREATE TABLE allowances (
  "userId" text not null references users,
  year integer not null,
  "entitledHalves" integer not null,
  "carriedHalves" integer not null,
  primary key ("userId", year)
);
insert into "allowances" values ('01a273c7-be80-735d-8ff9-a5c4ac8b622f', 2026, 28, 0);
insert into "allowances" values ('01a273c7-be80-735d-8ff9-a97145361be3', 2026, 50, 0);
insert into "allowances" values ('01a273c7-be80-735d-8ff9-ac08cbbd2158', 2026, 20, 0);
insert into "allowances" values ('01a273c7-be80-735d-8ff9-a5c4ac8b622f', 2027, 41, 5);
insert into "allowances" values ('01a273c7-be80-735d-8ff9-a97145361be3', 2027, 50, 0);
insert into "allowances" values ('01a273c7-be80-735d-8ff9-ac08cbbd2158', 2027, 20, 0);
insert into "allowances" values ('01a273c7-be80-735d-8ff9-a5c4ac8b622f', 2028, 0, 8);
CREATE TABLE "leaveRequests" (
  id text not null primary key,
  "userId" text not null references users,
  "leaveTypeId" text not null references "leaveTypes",
  year integer not null,
  "startDate" text not null,
  "endDate" text not null,
  "halfDay" integer not null,
  halves integer not null,
  "weekendDays" text not null,
  reason text not null,
  "handoverUserId" text references users,
  status text not null,
  "approverId" text references users,
  "decisionNote" text,
  "submittedAt" text not null,
  "decidedAt" text,
  "splitId" text,
  "idempotencyKey" text,
  "bodyHash" text
);
insert into "leaveRequests" values ('01a273c7-be80-735d-8ff9-bdd308987323', '01a273c7-be80-735d-8ff9-a5c4ac8b622f', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2026, '2026-12-23', '2026-12-31', 0, 12, '60', 'At my parents''
in Łódź', '01a273c7-be80-735d-8ff9-a97145361be3', 'Approved', '01a273c7-be80-735d-8ff9-a32cdacd082e', 'Enjoy', '2026-12-14T09:00:00.000Z', '2026-12-14T09:00:00.000Z', '01a273c7-be80-735d-8ff9-bac7cfa8c8dc', 'new-year', 'i--_1F18c_ZcTQVIdw06Pk6KZRzgEoLA_OPAichNtA4');
insert into "leaveRequests" values ('01a273c7-be80-735d-8ff9-c2a0651b6595', '01a273c7-be80-735d-8ff9-a5c4ac8b622f', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2027, '2027-01-01', '2027-01-05', 0, 4, '60', 'At my parents''
in Łódź', '01a273c7-be80-735d-8ff9-a97145361be3', 'Approved', '01a273c7-be80-735d-8ff9-a32cdacd082e', 'Enjoy', '2026-12-14T09:00:00.000Z', '2026-12-14T09:00:00.000Z', '01a273c7-be80-735d-8ff9-bac7cfa8c8dc', 'new-year', 'i--_1F18c_ZcTQVIdw06Pk6KZRzgEoLA_OPAichNtA4');
insert into "leaveRequests" values ('01a273c7-be80-735d-8ff9-c6206a6ebf0f', '01a273c7-be80-735d-8ff9-a5c4ac8b622f', '01a273c7-be80-735d-8ff9-7cddbe9c43b8', 2026, '2026-12-07', '2026-12-08', 0, 4, '60', 'A rest', null, 'Approved', '01a273c7-be80-735d-8ff9-a32cdacd082e', null, '2026-12-14T09:00:00.000Z', '2026-12-14T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a273c7-be80-735d-8ff9-cbeb6b3be3c8', '01a273c7-be80-735d-8ff9-a97145361be3', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2026, '2026-12-16', '2026-12-16', 1, 1, '60', 'A rest', null, 'Approved', '01a273c7-be80-735d-8ff9-a32cdacd082e', null, '2026-12-14T09:00:00.000Z', '2026-12-14T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a273c7-be80-735d-8ff9-ce6565929cf0', '01a273c7-be80-735d-8ff9-a97145361be3', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2026, '2026-12-28', '2026-12-30', 0, 6, '60', 'A rest', null, 'Pending', null, null, '2026-12-14T09:00:00.000Z', null, null, null, null);
insert into "leaveRequests" values ('01a273c7-be80-735d-8ff9-d347f89db5b2', '01a273c7-be80-735d-8ff9-ac08cbbd2158', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2026, '2026-12-17', '2026-12-18', 0, 4, '60', 'A rest', null, 'Approved', '01a273c7-be80-735d-8ff9-a32cdacd082e', null, '2026-12-14T09:00:00.000Z', '2026-12-14T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a2ea3a-0280-7756-80b4-332bbb5fdb3b', '01a273c7-be80-735d-8ff9-a97145361be3', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2027, '2027-02-01', '2027-02-05', 0, 10, '60', 'A rest', null, 'Rejected', '01a273c7-be80-735d-8ff9-a32cdacd082e', 'Short of people', '2027-01-06T09:00:00.000Z', '2027-01-06T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a2ea3a-0280-7756-80b4-35d1779b96a4', '01a273c7-be80-735d-8ff9-a97145361be3', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2027, '2027-02-01', '2027-02-04', 0, 8, '60', 'A rest', null, 'Cancelled', null, null, '2027-01-06T09:00:00.000Z', '2027-01-06T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a2ea3a-0280-7756-80b4-3b969b6e3bad', '01a273c7-be80-735d-8ff9-a5c4ac8b622f', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2027, '2027-02-01', '2027-02-08', 0, 10, '60', 'A rest', null, 'Approved', '01a273c7-be80-735d-8ff9-a32cdacd082e', null, '2027-01-06T09:00:00.000Z', '2027-01-06T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a2ea3a-0280-7756-80b4-3d17f0882116', '01a273c7-be80-735d-8ff9-a97145361be3', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2027, '2027-02-03', '2027-02-03', 1, 0, '60', 'A rest', null, 'Pending', null, null, '2027-01-06T09:00:00.000Z', null, null, null, null);
insert into "leaveRequests" values ('01a2ea3a-0280-7756-80b4-5bf493e0ccf1', '01a273c7-be80-735d-8ff9-a97145361be3', '01a273c7-be80-735d-8ff9-7b470ad11e6c', 2027, '2027-03-04', '2027-03-08', 0, 6, '56', 'A rest', null, 'Approved', '01a273c7-be80-735d-8ff9-a32cdacd082e', null, '2027-01-06T09:00:00.000Z', '2027-01-06T09:00:00.000Z', null, null, null);
CREATE INDEX "leaveSplits" on "leaveRequests" ("splitId") where "splitId" is not null;
CREATE UNIQUE INDEX "leaveRetries" on "leaveRequests" ("userId", "idempotencyKey", year)
  where "idempotencyKey" is not null;
CREATE TABLE recounts (
  id text not null primary key,
  "requestId" text not null references "leaveRequests",
  status text not null,
  "actorId" text not null references users,
  at text not null,
  note text not null
);
insert into "recounts" values ('01a2ea3a-0280-7756-80b4-46c478663435', '01a2ea3a-0280-7756-80b4-3b969b6e3bad', 'Pending', '01a273c7-be80-735d-8ff9-84b6626a214d', '2027-01-06T09:00:00.000Z', 'Holiday added: Harbour Day, 3 Feb 2027. Now 5 days instead of 6 days.');
insert into "recounts" values ('01a2ea3a-0280-7756-80b4-4b069f146252', '01a2ea3a-0280-7756-80b4-3d17f0882116', 'Pending', '01a273c7-be80-735d-8ff9-84b6626a214d', '2027-01-06T09:00:00.000Z', 'Holiday added: Harbour Day, 3 Feb 2027. Now 0 days instead of ½ day.');
insert into "recounts" values ('01a2ea3a-0280-7756-80b4-5265bd693e45', '01a2ea3a-0280-7756-80b4-3b969b6e3bad', 'Approved', '01a273c7-be80-735d-8ff9-84b6626a214d', '2027-01-06T09:00:00.000Z', 'Holiday added: A mistake, 4 Feb 2027. Now 4 days instead of 5 days.');
insert into "recounts" values ('01a2ea3a-0280-7756-80b4-55e1ea83fc3e', '01a2ea3a-0280-7756-80b4-3b969b6e3bad', 'Approved', '01a273c7-be80-735d-8ff9-84b6626a214d', '2027-01-06T09:00:00.000Z', 'Holiday removed: A mistake, 4 Feb 2027. Now 5 days instead of 4 days.');
CREATE INDEX "recountsByRequest" on recounts ("requestId", at, id);
CREATE TABLE "guardShifts" (
  id text not null primary key,
  "orgId" text not null references organisations,
  "userId" text not null references users,
  "startsAt" text not null,
  "endsAt" text not null,
  post text not null,
  "deletedAt" text
);
CREATE INDEX "shiftsByUser" on "guardShifts" ("userId", "endsAt");
CREATE INDEX "shiftsByEnd" on "guardShifts" ("orgId", "endsAt", "startsAt");
CREATE INDEX "shiftsByStart" on "guardShifts" ("orgId", "startsAt", id);
CREATE TABLE "guardExchanges" (
  id text not null primary key,
  "requesterId" text not null references users,
  "requesterShiftId" text not null references "guardShifts",
  "colleagueId" text not null references users,
  "colleagueShiftId" text not null references "guardShifts",
  note text,
  status text not null,
  "lapsesAt" text not null,
  "approverId" text references users,
  "decisionNote" text,
  "createdAt" text not null,
  "decidedAt" text
);
CREATE INDEX "exchangesSent" on "guardExchanges" ("requesterId", "createdAt", id);
CREATE INDEX "exchangesReceived" on "guardExchanges" ("colleagueId", "createdAt", id);
CREATE INDEX "exchangesByRequesterShift" on "guardExchanges" ("requesterShiftId");
CREATE INDEX "exchangesByColleagueShift" on "guardExchanges" ("colleagueShiftId");
CREATE INDEX "leaveHistory" on "leaveRequests"
  ("userId", "submittedAt", id, status, year , "leaveTypeId", "startDate", "endDate", "halfDay", halves, "handoverUserId", "approverId",
    "decidedAt", "splitId", reason, "decisionNote");
CREATE INDEX "leaveWaiting" on "leaveRequests"
  ("userId", "submittedAt", id, status , "leaveTypeId", "startDate", "endDate", "halfDay", halves, "handoverUserId", "approverId",
    "decidedAt", "splitId", reason, "decisionNote") where status = 'Pending';
CREATE INDEX "leaveTallies" on "leaveRequests" (year, "userId", status, "leaveTypeId", halves);
CREATE INDEX "leaveDates" on "leaveRequests"
  ("userId", "endDate", "startDate", status, "halfDay", id);
CREATE INDEX "usersBySuperior" on users ("superiorId", id, "fullName", "employeeNo");
CREATE INDEX "exchangesWaiting" on "guardExchanges" ("requesterId", "createdAt", id, "lapsesAt")
  where status = 'AwaitingApproval';
CREATE INDEX "usersByNumber" on users ("orgId", "numberKey");
