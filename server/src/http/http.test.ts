import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { addOrganisation, startTeam } from '../testing/organisation';
import { outcome, outcomeOf, startServer } from '../testing/server';

const typed = (type) => ({ headers: { 'content-type': type } });
const json = typed('application/json');

test('a malformed call gets a sentence in the error shape, and is not cached', async () => {
  const { admin } = await addOrganisation(await startServer());
  const patch = (body, extra = json) => admin.patch('/me', body, extra);
  const type = (fields) => admin.post('/admin/leave-types', { name: 'Study', ...fields });
  for (const [call, expected, message] of [
    [patch('{"fullName":'), '400 invalid', 'The request body is not valid JSON'],
    [patch('{"__proto__":{"role":"admin"}}'), '400 invalid', /not valid JSON/],
    [patch(Buffer.from('{"fullName":"Zoë"}', 'latin1')), '400 invalid', /UTF-8/],
    [patch('[]'), '400 invalid', 'The request body must be a JSON object'],
    [patch(''), '400 invalid', 'The request body must be a JSON object'],
    [patch('a=1', typed('text/plain')), '400 invalid', /application\/json/],
    [patch('{}', typed('nonsense')), '400 invalid', /application\/json/],
    [patch({ fullName: 'x'.repeat(65_536) }), '413 too_large', /64 KB/],
    [patch({ role: 'admin' }), '400 invalid role', 'The field "role" cannot be set here'],
    [type({}), '400 invalid deductsAnnual', 'Deducts annual is required'],
    [type({ deductsAnnual: 1 }), '400 invalid deductsAnnual', /must be true or false/],
    [admin.get('/admin/users?only=x'), '400 invalid only', 'Only must be active or approvers'],
    [admin.get('/leave-requests?limit=201'), '400 invalid limit', /1 to 200/],
    [admin.get('/leave-requests?cursor=x'), '400 invalid cursor', /not valid/],
    [admin.get('/balance?year=soon'), '400 invalid year', /number/],
    [admin.get('/leave-requests/not-an-id'), '404 not_found', /nothing at this address/],
    [admin.get(`/leave-requests/${'x'.repeat(200)}`), '404 not_found', /nothing at/],
    [admin.get('/leave-requests/%E0%A4%A'), '400 invalid', /could not read/],
    [admin.get('/nowhere'), '404 not_found', /nothing at this address/],
    [admin.post('/auth/sign-out', { all: true }), '400 invalid', /no request body/],
  ]) {
    const answer = await call;
    expect(outcomeOf(answer), String(message)).toBe(expected);
    expect(answer.body.message).toMatch(message);
    expect(answer.headers['cache-control']).toBe('no-store');
  }
  expect((await admin.get('/me')).headers['cache-control']).toBe('no-store');
});

test('an empty filter, as in ?status=&year=, is no filter', async () => {
  const { employee, file } = await startTeam();
  await file(employee, '2027-03-08');
  expect((await employee.read('/leave-requests?status=&year=&userId=&limit=')).total).toBe(1);
  expect((await employee.read('/balance?year=')).year).toBe(2027);
});

test('a route without a body accepts an empty one of any type', async () => {
  const { admin } = await addOrganisation(await startServer());
  const form = typed('application/x-www-form-urlencoded');
  for (const [body, extra] of [[], ['', json], ['{}', json], ['null', json], ['', form]]) {
    expect(await outcome(admin.post(`/admin/users/${admin.id}/code`, body, extra))).toBe('201');
    expect(await outcome(admin.delete('/me/photo', body, extra))).toBe('200');
  }
});

test('the token is checked before the body is read', async () => {
  const { server, employee } = await startTeam();
  const huge = { name: 'x'.repeat(100_000) };
  expect(await outcome(server.client('guess').patch('/me', huge))).toBe('401 unauthenticated');
  expect(await outcome(employee.patch('/admin/org', huge))).toBe('403 forbidden');
});

test('the health check makes no query once an organisation exists', async () => {
  const { server } = await startTeam();
  const queries = vi.spyOn(server.db.getExecutor(), 'executeQuery');
  await server.nobody.read('/health');
  await server.nobody.read('/health');
  expect(queries).toHaveBeenCalledTimes(1);
});

test('a failure is logged by route and place, without what was sent', async () => {
  const lines = [];
  const server = await startServer({ log: (line) => lines.push(line) });
  const { employee, ask } = await startTeam({}, server);
  expect(await outcome(ask(employee, '2027-03-13'))).toBe('422 no_working_days');
  expect(lines).toEqual([]);

  await sql`alter table "leaveRequests" rename column reason to lost`.execute(server.db);
  const failed = await ask(employee, '2027-03-08', '2027-03-08', { reason: 'Private matter' });
  expect(failed.body).toEqual({ code: 'internal', message: expect.stringMatching(/Try again/) });
  expect(lines).toEqual([expect.stringMatching(/^POST \/leave-requests failed: .*\n +at /)]);
  for (const secret of ['Private', employee.token]) expect(lines[0]).not.toContain(secret);
});

test('an answer that does not fit its schema is a logged failure, never a changed value', async () => {
  const lines = [];
  const server = await startServer({ log: (line) => lines.push(line) });
  const { employee } = await startTeam({}, server);
  await sql`update users set role = 'stranger'`.execute(server.db);
  expect(await outcome(employee.get('/me'))).toBe('500 internal');
  expect(lines).toEqual(['GET /me failed: its answer does not fit the schema at role']);
});
