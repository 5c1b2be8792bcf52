import { expect, test } from 'vitest';

import { DAY_MS } from '../services';
import { addOrganisation, organisationForm } from '../testing/organisation';
import { outcome, startServer, tally } from '../testing/server';
import { issueSetupCode } from './create-organisation';

test('a set-up code creates one organisation, with its admin and three leave types', async () => {
  const server = await startServer();
  const create = (code) => server.nobody.post('/orgs', organisationForm(code));
  expect(await server.nobody.read('/health')).toEqual({ ok: true, needsSetup: true });
  const code = await issueSetupCode(server);
  expect(await outcome(create('AAAA-AAAA'))).toBe('403 bad_setup_code setupCode');

  const { status, body } = await create(code.toLowerCase().replaceAll('-', ' '));
  expect(status).toBe(201);
  expect(body.user).toMatchObject({ role: 'admin', employeeNo: '1', needsPassword: false });
  const admin = server.client(body.token);
  expect(await admin.read('/org')).toMatchObject({ weekendDays: [6, 0], today: '2027-03-01' });
  expect((await admin.read('/leave-types')).items).toMatchObject([
    { name: 'Annual leave', deductsAnnual: true },
    { name: 'Sick leave', deductsAnnual: false },
    { name: 'Unpaid leave', deductsAnnual: false },
  ]);
  expect(await outcome(create(code))).toBe('403 bad_setup_code setupCode');
  expect(await server.nobody.read('/health')).toEqual({ ok: true, needsSetup: false });
});

test('a refused form keeps the code, and simultaneous forms use it once', async () => {
  const server = await startServer();
  const { admin } = await addOrganisation(server);
  const code = await issueSetupCode(server);
  const create = (details) => server.nobody.post('/orgs', organisationForm(code, details));
  const asAdmin = (fields) =>
    outcome(create({ admin: { ...organisationForm('').admin, ...fields } }));
  expect(await asAdmin({ email: admin.email.toUpperCase() })).toBe('409 duplicate admin.email');
  expect(await asAdmin({ email: 'nobody' })).toBe('400 invalid admin.email');
  expect(await asAdmin({ password: 'iloveyou' })).toBe('400 invalid admin.password');
  expect(await outcome(create({ timeZone: 'Mars/Base' }))).toBe('400 invalid timeZone');
  expect(await tally([create({}), create({}), create({})])).toEqual({
    201: 1,
    '403 bad_setup_code setupCode': 2,
  });
});

test('codes printed at start end with the first organisation, and others after 7 days', async () => {
  const server = await startServer();
  const create = (code) => outcome(server.nobody.post('/orgs', organisationForm(code)));
  const printed = await issueSetupCode(server, { firstOnly: true });
  const printedAgain = await issueSetupCode(server, { firstOnly: true });
  const [asked, forgotten] = [await issueSetupCode(server), await issueSetupCode(server)];
  expect(await create(printed)).toBe('201');
  expect(await create(printedAgain)).toMatch(/^403/);
  expect(await create(asked)).toBe('201');
  server.advance(7 * DAY_MS);
  expect(await create(forgotten)).toMatch(/^403/);
});
