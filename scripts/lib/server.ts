import { execFile, type ChildProcess } from 'node:child_process';
import { promisify } from 'node:util';

import { Failure } from './failure';
import { serverBundle } from './paths';
import { end, spawnNode, succeeded } from './processes';

export interface RunningServer {
  /** The origin, such as `http://127.0.0.1:41234`. */
  url: string;
  dataDir: string;
  child: ChildProcess;
  /** Runs another `employee-leave` command on the same data, and gives what it printed. */
  command(...args: string[]): Promise<string>;
  stop(): Promise<void>;
}

const stopWithParent = new URL('./stop-with-parent.js', import.meta.url).href;

// As in the service file. Without it, a busy server passes 300 MB on Node 24 and later.
const smallSpaceForNewObjects = '--max-semi-space-size=8';

function spawnServer(cli: string, env: NodeJS.ProcessEnv) {
  const server = spawnNode([smallSpaceForNewObjects, `--import=${stopWithParent}`, cli, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  // Not inherited: Node crashes on its way out if the terminal has closed by then.
  server.stderr?.on('data', (output) => process.stderr.write(output));
  return server;
}

function addressOf(server: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    server.stdout?.on('data', (output) => {
      const address = /http:\/\/\S+:\d+/.exec(String(output));
      if (address) resolve(address[0]);
    });
    server.once('close', () => reject(new Failure('The server did not start')));
  });
}

/** Serves with the user's own settings and data, and shows what the server prints. */
export async function serve(settings: NodeJS.ProcessEnv = {}) {
  const child = spawnServer(serverBundle, { ...process.env, ...settings });
  child.stdout?.pipe(process.stdout);
  return { url: await addressOf(child), ended: succeeded(child) };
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
  const child = spawnServer(cli, env);

  return {
    url: await addressOf(child),
    dataDir,
    child,
    async command(...args) {
      const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], { env });
      return stdout.trim();
    },
    async stop() {
      await end(child);
    },
  };
}
