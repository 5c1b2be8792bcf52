import { expect, test } from 'vitest';

import {
  addOrganisation,
  approve,
  cancel,
  giveBack,
  idsOf,
  reject,
  startTeam,
} from '../testing/organisation';
import { ok, outcome, readAll } from '../testing/server';
import { addCrowd } from './testing/crowd';

const MARCH = 'from=2027-03-01&to=2027-03-31';

/** Each date of March on which someone is away, as "day approved+pending". */
async function awayInMarch(client, more = '') {
  const { days } = await client.read(`/team/calendar?${MARCH}${more}`);
  expect(days).toHaveLength(31);
  return days
    .filter(({ approved, pending }) => approved + pending > 0)
    .map(({ date, approved, pending }) => `${date.slice(8)} ${approved}+${pending}`);
}

test('the list has live requests that touch the dates, by name, without reasons', async () => {
  const { employee, colleague, superior, file } = await startTeam();
  const later = await file(employee, '2027-03-15', '2027-03-16');
  const earlier = await ok(approve(superior, await file(employee, '2027-03-04', '2027-03-09')));
  const half = await file(colleague, '2027-03-10', '2027-03-10', { halfDay: true });
  await ok(reject(superior, await file(colleague, '2027-03-11')));
  await ok(cancel(colleague, await file(colleague, '2027-03-12')));
  await file(colleague, '2027-03-05');
  await file(colleague, '2027-03-16');

  const items = await readAll(superior, '/team/leave?from=2027-03-08&to=2027-03-15', 1);
  expect(items).toMatchObject([
    { id: half.id, days: 0.5, daysInRange: 0.5, user: { fullName: 'Col League' } },
    { id: earlier.id, status: 'Approved', days: 4, daysInRange: 2, leaveTypeName: 'Annual leave' },
    { id: later.id, status: 'Pending', days: 2, daysInRange: 1 },
  ]);
  expect(JSON.stringify(items)).not.toContain('A rest');
});

test('days off, holidays and given-back dates are not away', async () => {
  const { employee, colleague, superior, change, addHoliday, file } = await startTeam();
  await addHoliday('2027-03-15');
  await ok(change(colleague, { weekendDays: [2, 3], worksHolidays: true }));
  const weekdays = await ok(approve(superior, await file(employee, '2027-03-11', '2027-03-16')));
  const weekend = await file(colleague, '2027-03-13', '2027-03-17');
  await ok(giveBack(superior, weekdays, '2027-03-12'));

  expect(await awayInMarch(superior)).toEqual(['11 1+0', '13 0+1', '14 0+1', '15 0+1', '16 1+0']);
  expect((await superior.read(`/team/calendar?${MARCH}`)).days[14].holiday).toBe('Feast');
  const on = async (date, more = '') =>
    idsOf(await superior.read(`/team/leave?from=${date}&to=${date}${more}`));
  expect(await on('2027-03-12')).toEqual([]);
  expect(await on('2027-03-13')).toEqual([weekend.id, weekdays.id]);
  expect(await on('2027-03-13', '&only=away')).toEqual([weekend.id]);
});

test('a deactivated person was away in the past, but will not be', async () => {
  const { server, employee, superior, change, file } = await startTeam();
  await ok(approve(superior, await file(employee, '2027-03-08', '2027-03-12')));
  server.setTime('2027-03-10T09:00:00Z');
  await ok(change(employee, { active: false }));
  expect(await awayInMarch(superior)).toEqual(['08 1+0', '09 1+0']);
  const thursday = '/team/leave?from=2027-03-11&to=2027-03-11';
  expect((await superior.read(thursday)).items).toMatchObject([{ user: { active: false } }]);
  expect((await superior.read(`${thursday}&only=away`)).items).toEqual([]);
});

test('counts and files hold direct reports only, or for an admin the organisation', async () => {
  const { server, admin, employee, colleague, superior, invite, change, file } = await startTeam();
  const head = await invite({ role: 'superior' });
  await ok(change(superior, { superiorId: head.id }));
  await ok(change(colleague, { department: 'Office' }));
  await ok(approve(superior, await file(employee, '2027-03-08')));
  const stranger = (await addOrganisation(server)).admin;

  for (const [caller, more, sees] of [
    [superior, '', true],
    [admin, '&scope=org', true],
    [admin, '&scope=org&department=Gates', true],
    [admin, '&scope=org&department=Office', false],
    [admin, '', false],
    [head, '', false],
    [employee, '', false],
    [colleague, '', false],
    [stranger, '&scope=org', false],
  ]) {
    expect(await awayInMarch(caller, more)).toEqual(sees ? ['08 1+0'] : []);
    expect((await caller.read(`/team/leave.csv?${MARCH}${more}`)).includes('Eve')).toBe(sees);
  }
  expect(await readAll(admin, '/admin/departments', 1)).toEqual([
    { name: 'Gates' },
    { name: 'Office' },
  ]);
  expect((await stranger.read('/admin/departments')).items).toEqual([]);
});

test('a range has both ends, in order, and at most 366 days', async () => {
  const { superior } = await startTeam();
  for (const path of ['leave', 'leave.csv', 'calendar']) {
    const ask = (query) => outcome(superior.get(`/team/${path}?${query}`));
    expect(await ask('from=2028-01-01&to=2028-12-31')).toBe('200');
    expect(await ask('from=2028-01-01&to=2029-01-01')).toBe('400 invalid to');
    expect(await ask('from=2027-03-02&to=2027-03-01')).toBe('400 invalid to');
    expect(await ask('from=2027-02-30&to=2027-03-01')).toBe('400 invalid from');
    expect(await ask('from=9999-12-31&to=9999-12-31')).toBe('400 invalid from');
    expect(await ask('from=2027-03-01')).toBe('400 invalid to');
  }
});

test('a crowd with one name is read whole and once, and no answer grows with it', async () => {
  const { server, employee, colleague, superior, file } = await startTeam();
  const model = await ok(approve(superior, await file(colleague, '2027-03-08')));
  await file(employee, '2027-03-08');
  await addCrowd(server.db, model, 250);

  expect(await awayInMarch(superior)).toEqual(['08 251+1']);
  const ids = idsOf({ items: await readAll(superior, `/team/leave?${MARCH}`, 70) });
  expect([ids.length, new Set(ids).size]).toEqual([252, 252]);
  const csv = await superior.read(`/team/leave.csv?${MARCH}`);
  expect(csv.match(/Col League/g)).toHaveLength(251);

  const inbox = await superior.get('/approvals');
  expect(inbox.body.items[0].teamOverlapCount).toBe(251);
  expect(inbox.bytes.length).toBeLessThan(2000);
});

test('reports are listed by name with their days left, and can be searched', async () => {
  const { employee, colleague, superior, change, file } = await startTeam();
  await ok(approve(superior, await file(employee, '2027-03-08', '2027-03-10')));
  await ok(change(colleague, { active: false }));
  expect(await readAll(superior, '/team/people', 1)).toMatchObject([
    { id: colleague.id, active: false, balance: { remaining: 12 } },
    { id: employee.id, active: true, balance: { year: 2027, entitledDays: 12, remaining: 9 } },
  ]);
  expect(idsOf(await superior.read('/team/people?q=ÉVE'))).toEqual([employee.id]);
});
