import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { Failure } from './failure';
import { root } from './paths';

const children = new Set<ChildProcess>();
let stopping = false;

/** The script behind a package's command. Node runs it alike on every system, with no shell. */
export const script = createRequire(import.meta.url).resolve;

/** Starts Node as a process that ends when this one does. */
export function spawnNode(args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(process.execPath, args, { cwd: root, stdio: 'inherit', ...options });
  children.add(child);
  return child.once('exit', () => children.delete(child));
}

export async function succeeded(child: ChildProcess): Promise<void> {
  const [code, signal] = await once(child, 'exit');
  if (code === 0) return;
  throw new Failure(`Stopped with ${signal ?? `exit code ${code}`}`);
}

export function runNode(args: string[], options?: SpawnOptions): Promise<void> {
  return succeeded(spawnNode(args, options));
}

/** Asks a child to end, by hanging up on one that has a channel. Gives its exit code. */
export async function end(child: ChildProcess): Promise<number | null> {
  if (!children.delete(child)) return child.exitCode;
  if (child.connected) child.disconnect();
  else child.kill();
  return (await once(child, 'exit'))[0];
}

export const endChildren = () => Promise.all([...children].map(end));

process.once('exit', endChildren);

async function stop() {
  if (stopping) return;
  stopping = true;
  const codes = await endChildren();
  process.exit(codes.length > 0 && codes.every((code) => code === 0) ? 0 : 1);
}

/** On Ctrl-C or SIGTERM, ends what was started and waits for it. */
export function passOnStopSignals(): void {
  process.on('SIGINT', stop).on('SIGTERM', stop);

  // npm signals only the shell that it runs a script in, and Debian's dies without passing it on.
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && stop(), 100).unref();
}
