import { expect, test } from 'vitest';

import { approve, cancel, giveBack, PASSWORD, reject, startTeam } from '../testing/organisation';
import { ok } from '../testing/server';

const open = (owner, { id }) => ok(owner.post(`/leave-requests/${id}/seen`));
const unseenIds = async (owner) => (await owner.read('/me/leave')).unseen.map(({ id }) => id);

test('coming up is the next three live requests, with who decided or will decide', async () => {
  const { server, admin, employee, superior, change, file } = await startTeam();
  const approved = async (...dates) => ok(approve(superior, await file(employee, ...dates)));
  await approved('2027-03-01');
  const endedEarly = await approved('2027-03-02', '2027-03-04');
  await ok(giveBack(superior, endedEarly, '2027-03-03', '2027-03-04'));
  const running = await file(employee, '2027-03-03', '2027-03-05');
  await ok(reject(superior, await file(employee, '2027-03-08')));
  await file(employee, '2027-06-01');
  const [third, second] = [await file(employee, '2027-05-03'), await approved('2027-04-01')];

  server.setTime('2027-03-04T09:00:00Z');
  await ok(change(employee, { superiorId: admin.id }));
  expect((await employee.read('/me/leave')).comingUp).toMatchObject([
    { id: running.id, status: 'Pending', deciderName: 'Ada Admin' },
    { id: second.id, status: 'Approved', deciderName: 'Sam Superior' },
    { id: third.id },
  ]);
});

test('a decision, a give-back and recorded leave are marked until their owner opens them', async () => {
  const { admin, employee, superior, file, record, addHoliday } = await startTeam();
  const request = await file(employee, '2027-03-08', '2027-03-12');
  await ok(cancel(employee, await file(employee, '2027-04-01')));
  await addHoliday('2027-03-09');
  expect(await unseenIds(employee)).toEqual([]);

  for (const news of [
    () => ok(approve(superior, request)),
    () => ok(giveBack(superior, request, '2027-03-12')),
    async () => ok(reject(superior, await file(employee, '2027-04-02'))),
    async () => (await ok(record(admin, employee, '2027-02-26'))).items[0],
  ]) {
    const { id, unseen } = await news();
    expect(unseen, 'what the owner has read is not shown to others').toBe(false);
    expect((await employee.read(`/leave-requests/${id}`)).unseen).toBe(true);
    const { items } = await employee.read('/leave-requests');
    expect(items.filter((item) => item.unseen)).toMatchObject([{ id }]);
    expect(await unseenIds(employee)).toEqual([id]);
    await open(employee, { id });
    expect(await unseenIds(employee)).toEqual([]);
  }
});

test('only the latest three marks are listed, and opening one clears it on every device', async () => {
  const { server, employee, superior, record } = await startTeam();
  await ok(employee.put('/me/password', { password: PASSWORD }));
  const credentials = { email: employee.email, password: PASSWORD };
  const tablet = server.client((await ok(server.nobody.post('/auth/sign-in', credentials))).token);
  const ids = [];
  for (const day of [22, 23, 24, 25, 26]) {
    ids.unshift((await ok(record(superior, employee, `2027-02-${day}`))).items[0].id);
  }
  await open(employee, { id: ids[0] });
  expect(await unseenIds(tablet)).toEqual(ids.slice(1, 4));
  expect((await tablet.read('/me/leave')).unseenCount).toBe(4);
});

test('leave whose first days were given back comes after what took their place', async () => {
  const { employee, superior, file } = await startTeam();
  const postponed = await ok(approve(superior, await file(employee, '2027-03-08', '2027-03-12')));
  await ok(giveBack(superior, postponed, '2027-03-08', '2027-03-10'));
  const instead = await file(employee, '2027-03-09');
  expect((await employee.read('/me/leave')).comingUp).toMatchObject([
    { id: instead.id },
    { id: postponed.id },
  ]);
});
