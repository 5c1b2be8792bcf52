import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { Failure } from './failure';
import { serverBundle } from './paths';
import { spawnNode } from './processes';

export interface RunningServer {
  /** The origin, such as `http://127.0.0.1:41234`. */
  url: string;
  /** Runs another `employee-leave` command on the same data, and gives what it printed. */
  command(...args: string[]): Promise<string>;
  stop(): Promise<void>;
}

/** Starts `serve`, and gives its address once it listens. `onOutput` gets all that it prints. */
export async function serve(
  cli: string,
  env: NodeJS.ProcessEnv,
  onOutput?: (text: string) => void,
) {
  const child = spawnNode([cli, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.setEncoding('utf8').on('data', (text: string) => {
      onOutput?.(text);
      const address = /http:\/\/\S+:\d+/.exec(text);
      if (address) resolve(address[0]);
    });
    child.once('exit', () => reject(new Failure('The server did not start')));
  });
  return { child, url };
}

/** Starts the built server on a free loopback port, with SQLite in `dataDir` whatever the shell says. */
export async function startServer(
  dataDir: string,
  { cli = serverBundle, settings = {} }: { cli?: string; settings?: NodeJS.ProcessEnv } = {},
): Promise<RunningServer> {
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: undefined,
    TRUST_PROXY: undefined,
    ...settings,
  };
  const { child, url } = await serve(cli, env);
  const ended = once(child, 'exit');

  return {
    url,
    async command(...args) {
      const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], { env });
      return stdout.trim();
    },
    async stop() {
      child.kill();
      await ended;
    },
  };
}
