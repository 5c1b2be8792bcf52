import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { emptyLocation, postgresUrl, temporaryFolder } from '../testing/database';
import { outcome, tally } from '../testing/server';
import { postgresPrograms, startCluster } from './testing/cluster';
import { holdWrites, patiently } from './testing/hold';
import { run, serve } from './testing/processes';
import { startRelay } from './testing/relay';
import { startSite, through } from './testing/site';
import { startWriters } from './testing/writers';

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  test.runIf(postgresPrograms)(
    'both processes answer 503 during a restart, then recover',
    async () => {
      const cluster = await startCluster();
      onTestFinished(cluster.remove);
      const location = { dataDir: temporaryFolder(), databaseUrl: cluster.url };
      const site = await startSite({ processes: 2, location });
      const { employee, ask, server } = site;
      const writers = await startWriters(site);
      const signIn = () =>
        server.nobody.post('/auth/sign-in', { email: employee.email, code: 'A' });

      for (const mode of ['fast', 'immediate']) {
        const target = writers.count() + 12;
        const working = writers.work();
        await vi.waitUntil(() => writers.count() >= target, patiently);
        await cluster.stop(mode);
        for (const failure of await working) expect(failure).toContain('"code":"unavailable"');
        const calls = [
          employee.get('/me'),
          ask(employee, '2027-03-08'),
          signIn(),
          employee.get('/me'),
        ];
        expect(await tally(calls)).toEqual({ '503 unavailable': 4 });

        await cluster.start();
        await writers.checkpoint()(server.client);
      }
      expect(await outcome(ask(employee, '2027-03-08'))).toBe('201');

      // A restore must still be able to tell that the servers are running.
      const file = join(location.dataDir, 'backup.db');
      await run(['backup', file], location);
      const refusal = async () => (await run(['restore', file], location)).stderr;
      await expect.poll(refusal, patiently).toMatch(/is using this database/);
    },
  );

  test('connections that fall silent give 503, are replaced, and let go of their lock', async () => {
    const direct = await emptyLocation();
    const relay = await startRelay(direct.databaseUrl);
    const { employee, ask } = await startSite({ location: { ...direct, databaseUrl: relay.url } });
    const many = () => Array.from({ length: 30 }, () => employee.get('/me'));
    await Promise.all(many());

    const hold = await holdWrites(direct, 'leaveRequests');
    const submit = outcome(ask(employee, '2027-03-08'));
    await hold.caught();
    relay.silence();
    await hold.release();
    const during = await tally(many());
    expect(await submit).toBe('503 unavailable');
    expect(Object.keys({ 200: 0, ...during })).toEqual(['200', '503 unavailable']);

    await expect.poll(() => tally(many()), patiently).toEqual({ 200: 30 });
    expect(await outcome(ask(employee, '2027-03-08'))).toBe('201');
  });

  test.for(['SIGKILL', 'SIGSTOP'])(
    "%s of a process that holds the organisation's lock does not stop the other",
    async (signal) => {
      const { employee, leaveForm, location, servers } = await startSite();
      const other = await serve(location);
      const submit = (server) =>
        outcome(through(server, employee).post('/leave-requests', leaveForm('2027-03-08')));

      const hold = await holdWrites(location, 'leaveRequests');
      const interrupted = submit(servers[0]).catch(() => 'no answer');
      await hold.caught();
      servers[0].child.kill(signal);
      await hold.release();

      expect(await submit(other)).toBe('201');
      servers[0].child.kill('SIGCONT');
      expect(await interrupted).toBe(signal === 'SIGKILL' ? 'no answer' : '503 unavailable');
      expect((await through(other, employee).read('/leave-requests')).total).toBe(1);
    },
  );
});
