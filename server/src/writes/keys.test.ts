import { expect, test } from 'vitest';

import { DAY_MS } from '../services';
import { takingTurns } from '../testing/database';
import { startTeam } from '../testing/organisation';
import { multipartBody, multipartType, quarters } from '../testing/photos';
import { ok, outcome, startServer } from '../testing/server';

const keyed = (key, headers = {}) => ({ headers: { ...headers, 'idempotency-key': key } });
const rename = (member, fullName, key) => member.patch('/me', { fullName }, keyed(key));
const nameOf = async (member) => (await member.read('/me')).fullName;
const settle = (member, key) => ok(member.post('/writes/settle', { key }));

test('a late repeat does not undo what was saved since', async () => {
  const { employee } = await startTeam();
  await ok(rename(employee, 'First', 'a'));
  await ok(rename(employee, 'Second', 'b'));
  await ok(rename(employee, 'First', 'a'));
  expect(await nameOf(employee)).toBe('Second');
});

test("a key is one user's, and one write's", async () => {
  const { employee, colleague } = await startTeam();
  await ok(rename(employee, 'Eve', 'a'));
  expect(await outcome(rename(employee, 'Other', 'a'))).toBe('409 duplicate');
  expect(await outcome(employee.delete('/me/photo', undefined, keyed('a')))).toBe('409 duplicate');
  await ok(rename(colleague, 'Col', 'a'));
  expect([await nameOf(employee), await nameOf(colleague)]).toEqual(['Eve', 'Col']);

  await ok(rename(employee, 'Eva', 'b'));
  expect(await settle(colleague, 'b')).toEqual({ saved: false });
  expect((await settle(employee, 'b')).answer.fullName).toBe('Eva');
});

test('another photo under the same key is another write', async () => {
  const { employee } = await startTeam();
  const upload = async (picture) =>
    employee.post(
      '/me/photo',
      multipartBody(['photo', await picture.toBuffer()]),
      keyed('a', multipartType),
    );
  expect(await outcome(upload(quarters().jpeg()))).toBe('200');
  expect(await outcome(upload(quarters().png()))).toBe('409 duplicate');
});

test('a refused write does not use its key up', async () => {
  const { employee } = await startTeam();
  const call = (phone) => outcome(employee.patch('/me', { phone }, keyed('a')));
  expect(await call('12')).toBe('400 invalid phone');
  expect(await call('020 7946 0958')).toBe('200');
});

test('of a write and the question about it that race, the answer is always the truth', async () => {
  const { employee } = await startTeam({}, await startServer(await takingTurns()));
  for (let round = 0; round < 20; round += 1) {
    const name = `Name ${round}`;
    const calls = [() => rename(employee, name, name), () => settle(employee, name)];
    const answers = await Promise.all(
      (round % 2 ? calls.toReversed() : calls).map((call) => call()),
    );
    const { saved } = answers.find((answer) => 'saved' in answer);
    expect((await nameOf(employee)) === name).toBe(saved);
  }
});

test('submitted leave settles as saved after its receipt has expired', async () => {
  const { server, employee, leaveForm } = await startTeam();
  await ok(employee.post('/leave-requests', leaveForm('2027-06-07'), keyed('a')));
  await server.db.deleteFrom('receipts').execute();
  expect(await settle(employee, 'a')).toEqual({ saved: true });
});

test('a receipt lasts as long as an unused session', async () => {
  const { server, employee } = await startTeam();
  await ok(rename(employee, 'Eve', 'a'));
  server.advance(29 * DAY_MS);
  expect((await settle(employee, 'a')).saved).toBe(true);
  server.advance(DAY_MS);
  await employee.read('/me');
  await expect.poll(() => server.db.selectFrom('receipts').selectAll().execute()).toEqual([]);
});
