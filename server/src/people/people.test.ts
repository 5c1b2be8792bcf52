import { expect, test } from 'vitest';

import {
  addOrganisation,
  approve,
  idsOf,
  invitationForm,
  PASSWORD,
  startTeam,
} from '../testing/organisation';
import { ok, outcome, readAll, tally } from '../testing/server';

const namesOf = (people) => people.map(({ fullName }) => fullName);

test('an e-mail is unique on the server, an employee number in its organisation', async () => {
  const { server, admin, employee, colleague, change } = await startTeam();
  const { admin: elsewhere } = await addOrganisation(server);
  const invite = (by, details) => by.post('/admin/users', invitationForm(details));
  expect(await outcome(invite(elsewhere, { email: employee.email }))).toBe('409 duplicate email');
  expect(await outcome(invite(admin, { employeeNo: '1' }))).toBe('409 duplicate employeeNo');
  expect(await outcome(change(colleague, { email: elsewhere.email }))).toBe('409 duplicate email');
  expect(await outcome(change(colleague, { employeeNo: '1' }))).toBe('409 duplicate employeeNo');
  expect(await outcome(change(colleague, { email: colleague.email }))).toBe('200');

  const racing = [admin, elsewhere, admin, elsewhere].map((by) => invite(by, { email: 'a@b.org' }));
  expect(await tally(racing)).toEqual({ 201: 1, '409 duplicate email': 3 });
});

test('an employee number is the same in any letter case and from any keyboard', async () => {
  const { admin, employee, change } = await startTeam();
  const invite = (employeeNo) =>
    outcome(admin.post('/admin/users', invitationForm({ employeeNo })));
  await ok(change(employee, { employeeNo: 'Gж-10' }));
  for (const same of ['gЖ-10', 'Ｇж－１０', 'Gж-١٠', 'Gж–10']) {
    expect(await invite(same)).toBe('409 duplicate employeeNo');
  }
  for (const other of ['Hж-10', 'Gж_10', 'Gж-100']) expect(await invite(other)).toBe('201');
  expect((await ok(change(employee, { employeeNo: 'GЖ-１０' }))).employeeNo).toBe('GЖ-10');
});

test('a superior is an active superior or admin of the organisation, and not oneself', async () => {
  const { server, admin, superior, employee, colleague, invite, change } = await startTeam();
  const { admin: elsewhere } = await addOrganisation(server);
  const gone = await invite({ role: 'superior' });
  await ok(change(gone, { active: false }));
  for (const { id } of [colleague, elsewhere, gone]) {
    expect(await outcome(change(employee, { superiorId: id }))).toBe('400 invalid superiorId');
    const invited = admin.post('/admin/users', invitationForm({ superiorId: id }));
    expect(await outcome(invited)).toBe('400 invalid superiorId');
  }
  expect(await outcome(change(superior, { superiorId: superior.id }))).toMatch(/^400 invalid/);
});

test('two people may approve each other', async () => {
  const { admin, superior, sick, change, file } = await startTeam();
  await ok(change(admin, { superiorId: superior.id }));
  await ok(change(superior, { superiorId: admin.id }));
  const request = await file(admin, '2027-03-08', '2027-03-08', { leaveTypeId: sick.id });
  expect(await outcome(approve(admin, request))).toBe('403 forbidden');
  expect(await outcome(approve(superior, request))).toBe('200');
});

test('a deactivated superior counts as none until reactivated', async () => {
  const { admin, superior, employee, change, ask } = await startTeam();
  expect((await employee.read('/me')).approver).toMatchObject({ fullName: 'Sam Superior' });
  await ok(change(superior, { active: false }));
  expect((await admin.read(`/admin/users/${employee.id}`)).approver).toBeNull();
  expect(await ask(employee, '2027-03-08')).toMatchObject({
    status: 422,
    body: { code: 'no_approver', message: 'No approver assigned, contact your administrator' },
  });
  // A form that sends the unchanged superior with another change is not refused for it.
  await ok(change(employee, { superiorId: superior.id, position: 'Warden' }));
  await ok(change(superior, { active: true }));
  expect(await outcome(ask(employee, '2027-03-08'))).toBe('201');
  expect(await outcome(ask(admin, '2027-03-08'))).toBe('422 no_approver');
});

test('only someone without active reports becomes an employee, and then reads no one', async () => {
  const { superior, employee, colleague, change, file } = await startTeam();
  const request = await file(employee, '2027-03-08');
  await ok(change(colleague, { superiorId: null }));
  expect(await outcome(change(superior, { role: 'employee' }))).toBe('409 has_reports role');
  await ok(change(employee, { active: false }));
  expect((await superior.read('/me')).hasReports).toBe(true);
  expect((await ok(change(superior, { role: 'employee' }))).hasReports).toBe(false);
  expect(await outcome(superior.get(`/leave-requests/${request.id}`))).toBe('404 not_found');
  expect((await ok(change(employee, { active: true }))).approver).toBeNull();
});

test('the last active admin stays, even when two demote each other at once', async () => {
  const { server, admin, invite, change } = await startTeam();
  expect(await outcome(change(admin, { role: 'superior' }))).toBe('409 last_admin role');
  expect(await outcome(change(admin, { active: false }))).toBe('409 last_admin active');
  const second = await invite({ role: 'admin' });
  const demote = (by, { id }) => by.patch(`/admin/users/${id}`, { role: 'employee' });
  expect(await tally([demote(admin, second), demote(second, admin)])).toEqual({
    200: 1,
    '403 forbidden': 1,
  });
  const admins = server.db.selectFrom('users').select('id').where('role', '=', 'admin');
  expect(await admins.execute()).toHaveLength(1);
});

test('deactivation ends sessions and codes for good, and keeps leave records', async () => {
  const { server, admin, superior, employee, change, file } = await startTeam();
  const signIn = (secret) =>
    server.nobody.post('/auth/sign-in', { email: employee.email, ...secret });
  const request = await file(employee, '2027-03-08');
  await ok(employee.put('/me/password', { password: PASSWORD }));
  const { code } = await ok(admin.post(`/admin/users/${employee.id}/code`));

  await ok(change(employee, { active: false }));
  expect(await outcome(employee.get('/me'))).toBe('401 unauthenticated');
  expect(await outcome(admin.post(`/admin/users/${employee.id}/code`))).toBe('400 invalid');
  expect(await superior.read(`/leave-requests/${request.id}`)).toMatchObject(request);

  await ok(change(employee, { active: true }));
  expect(await outcome(employee.get('/me'))).toBe('401 unauthenticated');
  expect(await outcome(signIn({ code }))).toBe('401 bad_credentials');
  expect(await outcome(signIn({ password: PASSWORD }))).toBe('200');
});

test('colleagues are the other active users by name, with public details only', async () => {
  const { server, employee, colleague, invite, change } = await startTeam();
  await addOrganisation(server);
  for (const fullName of ['Émile', 'bo', 'bo', '\ufdfa'.repeat(100)]) await invite({ fullName });
  await ok(change(colleague, { active: false }));
  const all = await readAll(employee, '/colleagues', 1);
  expect(namesOf(all).slice(0, -1)).toEqual(['Ada Admin', 'bo', 'bo', 'Émile', 'Sam Superior']);
  expect(Object.keys(all[0]).sort().join()).toBe(
    'department,employeeNo,fullName,id,photoUrl,position',
  );
});

test('a search ignores case, accents and word order, and has no wildcards', async () => {
  const { admin, employee, invite } = await startTeam();
  await invite({ fullName: 'Zoë Ångström', employeeNo: 'N_707', email: 'hidden@köln.example' });
  await invite({ fullName: 'Ирина', employeeNo: 'NX707', department: '100% Yard!' });
  const found = async (q, by = employee, url = '/colleagues') =>
    namesOf((await by.read(`${url}?q=${encodeURIComponent(q)}`)).items);
  for (const q of ['ANGSTROM  zoe', 'Ångström, Z.', 'n_7', '_'])
    expect(await found(q)).toEqual(['Zoë Ångström']);
  for (const q of ['ИРИ', '%', '!', 'nx٧٠٧']) expect(await found(q)).toEqual(['Ирина']);
  for (const q of ['hidden@', '\\', "' or 1=1"]) expect(await found(q)).toEqual([]);
  for (const q of ['hidden@', 'Hidden@Köln.example zoe']) {
    expect(await found(q, admin, '/admin/users')).toEqual(['Zoë Ångström']);
  }
});

test("the admin's list can be narrowed to active users or possible superiors", async () => {
  const { admin, superior, employee, colleague, change } = await startTeam();
  await ok(change(colleague, { active: false, role: 'superior' }));
  const listed = async (query) => idsOf({ items: await readAll(admin, `/admin/users${query}`, 2) });
  expect(await listed('')).toEqual([admin.id, colleague.id, employee.id, superior.id]);
  expect(await listed('?only=active')).toEqual([admin.id, employee.id, superior.id]);
  expect(await listed('?only=approvers')).toEqual([admin.id, superior.id]);
});

test("a person's page gives their superior the phone and week, but not the account", async () => {
  const { superior, employee, change } = await startTeam();
  await ok(change(employee, { weekendDays: [1, 2, 3], worksHolidays: true, active: false }));
  expect(await superior.read(`/people/${employee.id}`)).toEqual({
    id: employee.id,
    fullName: 'Eve Employee',
    employeeNo: expect.any(String),
    department: expect.any(String),
    position: expect.any(String),
    photoUrl: null,
    phone: null,
    active: false,
    superiorId: superior.id,
    approver: expect.objectContaining({ id: superior.id }),
    weekendDays: [1, 2, 3],
    worksHolidays: true,
  });
});

test("a week is the organisation's until set, and changes only by what is sent", async () => {
  const { employee, invite, change } = await startTeam();
  const weekOf = ({ weekendDays, worksHolidays }) => [weekendDays, worksHolidays];
  expect(weekOf(await employee.read('/me'))).toEqual([null, false]);
  const guard = await invite({ weekendDays: [1, 2, 2, 3], worksHolidays: true });
  expect(weekOf(await guard.read('/me'))).toEqual([[1, 2, 3], true]);

  const weekAfter = async (changes) => weekOf(await ok(change(guard, changes)));
  expect(await weekAfter({ position: 'Warden' })).toEqual([[1, 2, 3], true]);
  expect(await weekAfter({ weekendDays: [] })).toEqual([[], true]);
  expect(await weekAfter({ worksHolidays: null })).toEqual([[], false]);
  expect(await weekAfter({ weekendDays: null })).toEqual([null, false]);
  for (const weekendDays of [[7], [0, 1, 2, 3, 4, 5, 6], '60']) {
    expect(await outcome(change(guard, { weekendDays }))).toMatch(/^400 invalid weekendDays/);
  }
});
