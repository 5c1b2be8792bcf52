import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The folder of initdb and pg_ctl. Tests that stop PostgreSQL are skipped without it. */
export const postgresPrograms = process.env.PG_BIN || undefined;

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server that a test may stop and start. */
export async function startCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'employee-leave-postgres-'));
  chmodSync(folder, 0o1777);
  const port = await freePort();

  function program(name: string, ...args: string[]) {
    const command = [join(postgresPrograms, name), '--pgdata=data', ...args];
    // PostgreSQL refuses to run as root.
    if (process.getuid?.() === 0) command.unshift('runuser', '-u', 'postgres', '--');
    return promisify(execFile)(command[0], command.slice(1), { cwd: folder });
  }
  const start = () =>
    program('pg_ctl', 'start', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ${folder}`);
  /** "fast" is an orderly shutdown, and "immediate" as good as a crash. */
  const stop = (mode: 'fast' | 'immediate' = 'fast') => program('pg_ctl', 'stop', `--mode=${mode}`);

  await program('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate').catch(() => 'It was not running');
      rmSync(folder, { recursive: true });
    },
  };
}
