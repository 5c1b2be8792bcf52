import { closeSync, fsyncSync, mkdtempSync, openSync, readdirSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { constants } from 'node:os';
import { join } from 'node:path';

const PREFIX = '.employee-leave-draft-';
const interruptions = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** As `try … finally`, but it also cleans up after Ctrl-C and the like. */
export async function cleaningUp<T>(cleanUp: () => void, work: () => Promise<T>): Promise<T> {
  const exit = (signal: NodeJS.Signals) => process.exit(128 + constants.signals[signal]);
  for (const signal of interruptions) process.on(signal, exit);
  process.prependListener('exit', cleanUp);
  try {
    return await work();
  } finally {
    cleanUp();
    process.off('exit', cleanUp);
    for (const signal of interruptions) process.off(signal, exit);
  }
}

function hasEnded(pid: number): boolean {
  try {
    process.kill(pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

const remove = (folder: string) => rmSync(folder, { recursive: true, force: true });

/** A run that met `kill -9` or a power cut had no chance to remove its own. */
function removeAbandonedDrafts(parent: string): void {
  for (const name of readdirSync(parent).filter((entry) => entry.startsWith(PREFIX))) {
    if (hasEnded(parseInt(name.slice(PREFIX.length)))) remove(join(parent, name));
  }
}

/**
 * Lends `work` a private folder inside `parent`. Files are written there and renamed once whole, so
 * that half a file never passes for a backup or a database.
 */
export async function withDraftFolder<T>(
  parent: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  removeAbandonedDrafts(parent);
  let folder: string | undefined;
  return cleaningUp(
    () => folder && remove(folder),
    () => work((folder = mkdtempSync(join(parent, `${PREFIX}${process.pid}-`)))),
  );
}

/** Makes a file's contents survive a power cut. */
export async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** Makes a rename survive a power cut. Windows cannot open a folder for this. */
export function flushFolder(path: string): void {
  if (process.platform === 'win32') return;
  const folder = openSync(path, 'r');
  fsyncSync(folder);
  closeSync(folder);
}
