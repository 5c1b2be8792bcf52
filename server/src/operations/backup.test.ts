import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';

import { sqlitePath } from '../db/connection';
import { postgresUrl, temporaryFolder } from '../testing/database';
import { PASSWORD } from '../testing/organisation';
import { quarters, upload } from '../testing/photos';
import { ok, outcome } from '../testing/server';
import { run, serve } from './testing/processes';
import { startSite, through } from './testing/site';
import { startWriters } from './testing/writers';

describe.skipIf(postgresUrl)('on SQLite', () => {
  test('a backup made under load restores all that came before it, photos included', async () => {
    const site = await startSite();
    const { admin, employee } = site;
    const { photoUrl } = await ok(upload(employee, await quarters().png().toBuffer()));
    const writers = await startWriters(site);
    expect(await writers.work(() => writers.count() >= 20)).toEqual([]);

    const [check, before] = [writers.checkpoint(), writers.count()];
    const file = join(temporaryFolder(), 'backup.db');
    let result;
    void run(['backup', file], site.location).then((ended) => (result = ended));
    expect(await writers.work(() => result)).toEqual([]);
    expect(result).toMatchObject({ code: 0, stdout: `Saved ${file}\n` });
    expect(writers.count()).toBeGreaterThan(before);

    const dataDir = temporaryFolder();
    copyFileSync(file, sqlitePath(dataDir));
    const restored = await serve({ dataDir });
    await check((token) => through(restored, { token }));
    for (const url of [photoUrl, `${photoUrl}?size=small`]) {
      const { bytes } = await employee.get(url);
      expect(await through(restored, employee).get(url)).toMatchObject({ status: 200, bytes });
    }
    await ok(through(restored).post('/auth/sign-in', { email: admin.email, password: PASSWORD }));
  });

  test('a backup that runs out of room says so, and leaves no file', async () => {
    const { location } = await startSite();
    const folder = temporaryFolder();
    const ended = await run(['backup', join(folder, 'backup.db')], location, {
      shell: 'ulimit -f 128',
    });
    expect(ended).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot write the backup.*\n$/),
    });
    expect(readdirSync(folder)).toEqual([]);
  });

  test('a full disk refuses writes with 503, goes on reading, and loses nothing', async () => {
    const site = await startSite();
    const writers = await startWriters(site);
    await site.servers[0].end('SIGTERM');
    site.servers[0] = await serve(site.location, { shell: 'ulimit -f 1024' });
    for (const failure of await writers.work()) expect(failure).toContain('"code":"unavailable"');
    await writers.checkpoint()(site.server.client);
    expect((await site.servers[0].end('SIGKILL')).stderr).toMatch(/SQLITE_(IOERR|FULL)/);

    site.servers[0] = await serve(site.location);
    await writers.checkpoint()(site.server.client);
    expect(await outcome(site.ask(site.employee, '2027-03-08'))).toBe('201');
  });
});
