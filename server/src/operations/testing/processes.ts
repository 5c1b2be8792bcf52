import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

import { clockSettings } from '../../../../e2e/support/clock';
import { serverBundle } from '../../../../scripts/lib/paths';
import type { DatabaseLocation } from '../../db/connection';
import { START } from '../../testing/server';

const stopWithParent = new URL('../../../../scripts/lib/stop-with-parent.js', import.meta.url);

export interface Launch {
  settings?: NodeJS.ProcessEnv;
  /** Shell commands that come first, such as `umask 0`. */
  shell?: string;
}

/** Runs a command of the built server, on the date of the in-process tests. */
export function launch(
  args: string[],
  location: DatabaseLocation,
  { settings, shell }: Launch = {},
) {
  const command = [process.execPath, `--import=${stopWithParent}`, serverBundle, ...args];
  const [file, ...rest] = shell ? ['sh', '-c', `${shell}; exec "$@"`, 'sh', ...command] : command;
  const child = spawn(file, rest, {
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    env: {
      ...clockSettings(START.slice(0, 10)),
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: location.dataDir,
      DATABASE_URL: location.databaseUrl,
      ...settings,
    },
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (printed.stdout += text));
  child.stderr.on('data', (text) => (printed.stderr += text));
  const ended = once(child, 'close').then(([code, signal]) => ({ code, signal, ...printed }));

  function end(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }
  onTestFinished(() => end('SIGKILL'));
  return { child, printed, ended, end };
}

export const run = (...args: Parameters<typeof launch>) => launch(...args).ended;

export type ServerProcess = Awaited<ReturnType<typeof serve>>;

export async function serve(location: DatabaseLocation, options?: Launch) {
  const server = launch(['serve'], location, options);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const address = /http:\/\/\S+:\d+/.exec(server.printed.stdout);
      if (address) resolve(address[0]);
    });
    void server.ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return { ...server, url };
}
