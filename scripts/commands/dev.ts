import { expoCli, offlineExpo } from '../lib/expo';
import { mobileDir } from '../lib/paths';
import { endChildren, runNode, script } from '../lib/processes';
import { build } from './build';

/** Runs the server from its source and the web app through Metro. Each reloads when a file changes. */
export async function dev(expoArgs: string[]): Promise<void> {
  // The photo decoder is a program of its own, which runs from the build.
  await build(['server']);
  const port = process.env.PORT ?? '8080';
  const server = runNode(
    [script('tsx/cli'), 'watch', '--clear-screen=false', 'server/src/cli.ts', 'serve'],
    // The keyboard belongs to Metro.
    {
      env: { ...process.env, HOST: '127.0.0.1', PORT: port },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const metro = runNode([expoCli, 'start', '--web', ...expoArgs], {
    cwd: mobileDir,
    env: { ...process.env, ...offlineExpo, NODE_ENV: 'development', DEV_API_PORT: port },
  });
  console.log(
    `Use the address that Metro prints. Port ${port} serves the app as it was last built.`,
  );
  await Promise.race([server, metro]);
  // Metro takes Ctrl-C as a key press and ends alone.
  await endChildren();
}
