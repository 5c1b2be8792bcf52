import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';

import { leaveStatuses } from '@employee-leave/core/leave/status';
import { expect, test } from '@playwright/test';

import { createSample } from '../scripts/demo/sample';
import { connect } from '../scripts/lib/api';
import { startServer } from '../scripts/lib/server';
import { clockSettings } from './support/clock';

const statusesOf = ({ items }) => items.map(({ status }) => status);

for (const today of ['2027-03-26', '2027-12-03', '2028-12-31', '2030-01-09']) {
  test(`the demo's sample is complete on ${today}`, async () => {
    const dataDir = test.info().outputPath('data');
    const server = await startServer(dataDir, { settings: clockSettings(today) });
    const [employee, superior] = await createSample(server);

    expect(new Set(statusesOf(await employee.api.get('/leave-requests')))).toEqual(
      new Set(leaveStatuses),
    );
    const inbox = (await superior.api.get('/approvals')).items;
    expect(inbox.some(({ teamOverlaps }) => teamOverlaps.length > 0)).toBe(true);
    const exchanges = [
      ...statusesOf(await employee.api.get('/guard-exchanges?box=sent')),
      ...statusesOf(await employee.api.get('/guard-exchanges?box=received')),
      ...statusesOf({ items: inbox.filter(({ kind }) => kind === 'exchange') }),
    ];
    expect(exchanges.sort()).toEqual([
      'Approved',
      'AwaitingApproval',
      'AwaitingColleague',
      'ColleagueDeclined',
    ]);
    await server.stop();
  });
}

test.describe('npm scripts', () => {
  test.skip(process.platform === 'win32', 'Windows has neither signals nor process groups');

  async function npmRun(name, lastWords, settings) {
    const npm = spawn('npm', ['run', name], {
      detached: true,
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
    });
    let output = '';
    for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => (output += text));
    // The pipes close only when every process that npm started has ended.
    const allEnded = once(npm, 'close');
    await expect.poll(() => output, { timeout: 60_000 }).toContain(lastWords);
    return { pid: npm.pid, url: /http:\/\/[\d.:]+/.exec(output)[0], output, allEnded };
  }

  for (const [name, signal, wholeGroup] of [
    ['Ctrl-C', 'SIGINT', true],
    ['SIGTERM to npm', 'SIGTERM', false],
    ['SIGTERM to every process', 'SIGTERM', true],
  ]) {
    test(`${name} ends npm start after the call in flight`, async () => {
      const settings = { DATA_DIR: test.info().outputPath('data'), DATABASE_URL: undefined };
      const { pid, url, allEnded } = await npmRun('start', 'Set-up code', settings);
      const call = request(`${url}/auth/sign-in`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', expect: '100-continue' },
      });
      await once(call, 'continue');

      process.kill(wholeGroup ? -pid : pid, signal);
      await expect(() => expect(fetch(`${url}/health`)).rejects.toThrow()).toPass();
      // Long enough for a second signal, which would end the server at once.
      await pause(500);
      call.end(JSON.stringify({ email: 'nobody@example.org', password: 'not a password' }));
      const [response] = await once(call, 'response');
      expect(response.resume().statusCode).toBe(401);
      await allEnded;
    });
  }

  test('the demo prints working passwords, and leaves the real data alone', async () => {
    const settings = { DATA_DIR: test.info().outputPath('data'), DATABASE_URL: 'not for the demo' };
    const { pid, url, output, allEnded } = await npmRun('demo', 'Ctrl-C', settings);
    const roles = [];
    for (const [, email, password] of output.matchAll(/(\S+@example\.org) +(\S+)/g)) {
      roles.push((await connect(url).post('/auth/sign-in', { email, password })).user.role);
    }
    process.kill(-pid, 'SIGINT');
    await allEnded;
    expect(roles).toEqual(['employee', 'superior', 'admin']);
    expect(existsSync(settings.DATA_DIR)).toBe(false);
  });
});
