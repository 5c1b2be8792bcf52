-- A database as release 0.1.0 writes it, in SQLite's dialect. Once that is released, never edit it.
CREATE TABLE migrations (version integer primary key);
insert into "migrations" values (1);
CREATE TABLE locks (name text not null primary key);
insert into "locks" values ('accounts');
CREATE TABLE organisations (
  id text not null primary key,
  name text not null,
  "weekendDays" text not null,
  "timeZone" text not null,
  country text not null,
  "createdAt" text not null
);
insert into "organisations" values ('01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'Harbour', '60', 'Europe/London', 'GB', '2027-03-01T09:00:00.000Z');
CREATE TABLE "setupCodes" (
  "codeHash" text not null primary key,
  "firstOnly" integer not null,
  "expiresAt" text not null
);
insert into "setupCodes" values ('leWREBmLKV9d4zoUYJAaLnc-x242MU933-M6OIXgu28', 0, '2027-03-08T09:00:00.000Z');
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
  "codeExpiresAt" text,
  unique ("orgId", "employeeNo")
);
insert into "users" values ('01a2ea0a-f731-70f0-b5c8-3d8b16110b1c', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'admin1@example.org', 'Ada Admin', '1', '', '', null, null, 'admin', null, 1, '2027-03-01T09:00:00.000Z', 'ada admin', 'ada admin 1 ', '$argon2id$v=19$m=19456,t=2,p=1$X7Mhbfb0/6PhBqyEF9lLrw$qZmuexFH8o7t5A8gl6dRCD/1fpFP7/ZKQAH4c7j/0jE', null, null);
insert into "users" values ('01a2ea0a-f74b-7768-9baf-b73f31dfbcd1', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'user2@example.org', 'Sam Superior', 'E2', 'Gates', 'Guard', null, null, 'superior', null, 1, '2027-03-01T09:00:00.000Z', 'sam superior', 'sam superior e2 gates', null, null, null);
insert into "users" values ('01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'user3@example.org', 'Zoë نور', 'E3', 'Gates', 'Guard', '+442079460958', '2779ec71-f756-45f6-808f-2726aa51f1e3', 'employee', '01a2ea0a-f74b-7768-9baf-b73f31dfbcd1', 1, '2027-03-01T09:00:00.000Z', 'zoe نور', 'zoe نور e3 gates', null, null, null);
insert into "users" values ('01a2ea0a-f780-7633-ae8d-80f97a41741c', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'user4@example.org', 'Col League', 'E4', 'Gates', 'Guard', null, null, 'employee', '01a2ea0a-f74b-7768-9baf-b73f31dfbcd1', 1, '2027-03-01T09:00:00.000Z', 'col league', 'col league e4 gates', null, null, null);
insert into "users" values ('01a2ea0a-f952-7630-8c1b-a3dbcdaedfc0', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'user5@example.org', 'User 5', 'E5', 'Gates', 'Guard', null, null, 'employee', null, 1, '2027-03-01T09:00:00.000Z', 'user 5', 'user 5 e5 gates', null, 'u6vOno5DOoIow9oPaMuDhAo9M5MKp5XivIKRVH2LnH8', '2027-03-08T09:00:00.000Z');
insert into "users" values ('01a2ea0a-f957-74f8-a7e2-4f066a9f1e6a', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'user6@example.org', 'User 6', 'E6', 'Gates', 'Guard', null, null, 'employee', null, 0, '2027-03-01T09:00:00.000Z', 'user 6', 'user 6 e6 gates', null, null, null);
CREATE INDEX "usersByName" on users ("orgId", "sortName", id);
CREATE INDEX "usersBySuperior" on users ("superiorId", id);
CREATE TABLE sessions (
  "tokenHash" text not null primary key,
  "userId" text not null references users,
  "lastUsedAt" text not null
);
insert into "sessions" values ('sn5XTaMbmBld4S8sJ1nipIMugp720ezzlYtk8BLHyEU', '01a2ea0a-f731-70f0-b5c8-3d8b16110b1c', '2027-03-01T09:00:00.000Z');
insert into "sessions" values ('18cZ_ziKAtaT_jCvuDhkoReKwCBYp3xUA1zF4tefagg', '01a2ea0a-f74b-7768-9baf-b73f31dfbcd1', '2027-03-01T09:00:00.000Z');
insert into "sessions" values ('_sQN7vnRsLZEXURRwAd6HrNkrvT2unJem3N3qr3ZaNM', '01a2ea0a-f769-743f-85c9-225fcd65a825', '2027-03-01T09:00:00.000Z');
insert into "sessions" values ('Jeo_FhbboHfvlcCvKMS-9bMfqeL2TteDYtSBOCrDewo', '01a2ea0a-f780-7633-ae8d-80f97a41741c', '2027-03-01T09:00:00.000Z');
CREATE INDEX "sessionsByUser" on sessions ("userId");
CREATE TABLE "signInFailures" ("subjectHash" text not null, at text not null);
insert into "signInFailures" values ('Y9ejn89o3wuMa-iJJL5oCzOYt4xJC_WHdZb3ndAZgFo', '2027-03-01T09:00:00.000Z');
insert into "signInFailures" values ('oVyfUY2mD25p49XC-YbcQv7EBzzMqxgXk0pcoo8DdT0', '2027-03-01T09:00:00.000Z');
CREATE INDEX "signInFailuresBySubject" on "signInFailures" ("subjectHash", at);
CREATE INDEX "signInFailuresByTime" on "signInFailures" (at);
CREATE TABLE photos (
  id text not null primary key,
  "userId" text not null unique references users,
  small blob not null,
  large blob not null
);
insert into "photos" values ('2779ec71-f756-45f6-808f-2726aa51f1e3', '01a2ea0a-f769-743f-85c9-225fcd65a825', x'ffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080080008003012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000708ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0096009d3658000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000003fffd9', x'ffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080200020003012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000708ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0096009d3658000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000003fffd9');
CREATE TABLE holidays (
  id text not null primary key,
  "orgId" text not null references organisations,
  date text not null,
  name text not null,
  unique ("orgId", date)
);
insert into "holidays" values ('01a2ea0a-f8a0-72ff-a162-cdf933a129e6', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', '2027-03-10', 'Feast');
CREATE TABLE "leaveTypes" (
  id text not null primary key,
  "orgId" text not null references organisations,
  name text not null,
  "deductsAnnual" integer not null,
  active integer not null,
  "createdAt" text not null
);
insert into "leaveTypes" values ('01a2ea0a-f72f-7380-9cdf-3fe3726a6359', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'Annual leave', 1, 1, '2027-03-01T09:00:00.000Z');
insert into "leaveTypes" values ('01a2ea0a-f730-75b1-a993-e23bb2dd06cb', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'Sick leave', 0, 1, '2027-03-01T09:00:00.000Z');
insert into "leaveTypes" values ('01a2ea0a-f731-70f0-b5c8-38be73310ad2', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', 'Unpaid leave', 0, 0, '2027-03-01T09:00:00.000Z');
CREATE INDEX "leaveTypesByOrg" on "leaveTypes" ("orgId", "createdAt", id);
CREATE TABLE allowances (
  "userId" text not null references users,
  year integer not null,
  "entitledHalves" integer not null,
  "carriedHalves" integer not null,
  primary key ("userId", year)
);
insert into "allowances" values ('01a2ea0a-f769-743f-85c9-225fcd65a825', 2027, 24, 0);
insert into "allowances" values ('01a2ea0a-f780-7633-ae8d-80f97a41741c', 2027, 24, 0);
insert into "allowances" values ('01a2ea0a-f769-743f-85c9-225fcd65a825', 2028, 25, 4);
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
insert into "leaveRequests" values ('01a2ea0a-f80d-7642-b988-0f859d883b50', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f72f-7380-9cdf-3fe3726a6359', 2027, '2027-03-08', '2027-03-12', 0, 8, '60', 'Gran''s birthday', '01a2ea0a-f780-7633-ae8d-80f97a41741c', 'Approved', '01a2ea0a-f74b-7768-9baf-b73f31dfbcd1', null, '2027-03-01T09:00:00.000Z', '2027-03-01T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a2ea0a-f8ac-7047-850c-52631477d186', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f72f-7380-9cdf-3fe3726a6359', 2027, '2027-03-15', '2027-03-15', 1, 1, '60', 'A rest', null, 'Rejected', '01a2ea0a-f74b-7768-9baf-b73f31dfbcd1', 'Short of people', '2027-03-01T09:00:00.000Z', '2027-03-01T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a2ea0a-f8cc-7305-a64a-c60654609a1c', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f730-75b1-a993-e23bb2dd06cb', 2027, '2027-03-16', '2027-03-16', 0, 2, '60', 'A rest', null, 'Cancelled', null, null, '2027-03-01T09:00:00.000Z', '2027-03-01T09:00:00.000Z', null, null, null);
insert into "leaveRequests" values ('01a2ea0a-f8fe-768e-89c2-d0f151c0e89b', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f72f-7380-9cdf-3fe3726a6359', 2027, '2027-12-30', '2027-12-31', 0, 4, '60', 'A rest', null, 'Pending', null, null, '2027-03-01T09:00:00.000Z', null, '01a2ea0a-f8fe-768e-89c2-cc8496878a0b', 'new-year', 'cAIx6lPncFEIyxfe9tZpHphbAjeLnghY293LmU7xEyU');
insert into "leaveRequests" values ('01a2ea0a-f8fe-768e-89c2-d698a564d086', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f72f-7380-9cdf-3fe3726a6359', 2028, '2028-01-01', '2028-01-04', 0, 4, '60', 'A rest', null, 'Pending', null, null, '2027-03-01T09:00:00.000Z', null, '01a2ea0a-f8fe-768e-89c2-cc8496878a0b', 'new-year', 'cAIx6lPncFEIyxfe9tZpHphbAjeLnghY293LmU7xEyU');
CREATE INDEX "leaveHistory" on "leaveRequests" ("userId", "submittedAt", id, status, year);
CREATE INDEX "leaveTallies" on "leaveRequests" ("userId", year, status, "leaveTypeId", halves);
CREATE INDEX "leaveDates" on "leaveRequests" ("userId", status, "endDate", "startDate");
CREATE INDEX "leaveWaiting" on "leaveRequests" ("userId", "submittedAt", id)
  where status = 'Pending';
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
insert into "recounts" values ('01a2ea0a-f8a3-759b-8133-7f49be169f57', '01a2ea0a-f80d-7642-b988-0f859d883b50', 'Approved', '01a2ea0a-f731-70f0-b5c8-3d8b16110b1c', '2027-03-01T09:00:00.000Z', 'Holiday added: Feast, 10 Mar 2027. Now 4 days instead of 5 days.');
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
insert into "guardShifts" values ('01a2ea0a-f905-7576-91e0-9c41ded99ffa', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', '01a2ea0a-f780-7633-ae8d-80f97a41741c', '2027-04-01T22:00:00.000Z', '2027-04-02T06:00:00.000Z', 'North gate', null);
insert into "guardShifts" values ('01a2ea0a-f90b-73b0-ace6-0bb4ea035b02', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', '01a2ea0a-f769-743f-85c9-225fcd65a825', '2027-04-03T08:00:00.000Z', '2027-04-03T16:00:00.000Z', 'North gate', null);
insert into "guardShifts" values ('01a2ea0a-f916-7293-8497-c4660b681fe6', '01a2ea0a-f72d-76fe-8c3d-45b2ed793deb', '01a2ea0a-f780-7633-ae8d-80f97a41741c', '2027-04-05T08:00:00.000Z', '2027-04-05T16:00:00.000Z', 'North gate', '2027-03-01T09:00:00.000Z');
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
insert into "guardExchanges" values ('01a2ea0a-f91e-753f-b41a-ca516b8e1482', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f905-7576-91e0-9c41ded99ffa', '01a2ea0a-f780-7633-ae8d-80f97a41741c', '01a2ea0a-f916-7293-8497-c4660b681fe6', null, 'Cancelled', '2027-04-01T22:00:00.000Z', null, 'An administrator deleted one of the shifts', '2027-03-01T09:00:00.000Z', '2027-03-01T09:00:00.000Z');
insert into "guardExchanges" values ('01a2ea0a-f929-7384-9c91-8826ff6c6dfe', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f905-7576-91e0-9c41ded99ffa', '01a2ea0a-f780-7633-ae8d-80f97a41741c', '01a2ea0a-f90b-73b0-ace6-0bb4ea035b02', null, 'Approved', '2027-04-01T22:00:00.000Z', '01a2ea0a-f74b-7768-9baf-b73f31dfbcd1', null, '2027-03-01T09:00:00.000Z', '2027-03-01T09:00:00.000Z');
insert into "guardExchanges" values ('01a2ea0a-f94c-76c9-8856-edb57500120e', '01a2ea0a-f769-743f-85c9-225fcd65a825', '01a2ea0a-f90b-73b0-ace6-0bb4ea035b02', '01a2ea0a-f780-7633-ae8d-80f97a41741c', '01a2ea0a-f905-7576-91e0-9c41ded99ffa', null, 'AwaitingApproval', '2027-04-01T22:00:00.000Z', null, null, '2027-03-01T09:00:00.000Z', null);
CREATE INDEX "exchangesSent" on "guardExchanges" ("requesterId", "createdAt", id);
CREATE INDEX "exchangesReceived" on "guardExchanges" ("colleagueId", "createdAt", id);
CREATE INDEX "exchangesByRequesterShift" on "guardExchanges" ("requesterShiftId");
CREATE INDEX "exchangesByColleagueShift" on "guardExchanges" ("colleagueShiftId");
