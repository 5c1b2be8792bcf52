/** A reason to stop that is already worded for whoever runs the command. */
export class Declined extends Error {}

export const serverIsRunning = () =>
  new Declined('A server or another program is using this database. Stop it, then restore.');

export const holdsData = () =>
  new Declined('This database holds data. Add --replace to save that aside and replace it.');

const reasons: Record<string, string> = {
  ENOSPC: 'the disk is full',
  EDQUOT: 'the disk quota is used up',
  SQLITE_FULL: 'the disk is full',
  // SQLite reports a quota or a limit on a file's size in the same way as a fault.
  SQLITE_IOERR: 'the disk is full or failing',
  SQLITE_IOERR_WRITE: 'the disk is full or failing',
  SQLITE_CORRUPT: 'the database is damaged',
  53100: "PostgreSQL's disk is full",
};

function reasonOf(error: Error): string | undefined {
  const known = 'code' in error ? reasons[String(error.code)] : undefined;
  return known ?? (error.cause instanceof Error ? reasonOf(error.cause) : undefined);
}

/** Gives a handler that words any other failure as one line, beginning with `what`. */
export function failedTo(what: string) {
  return (cause: Error): never => {
    if (cause instanceof Declined) throw cause;
    throw new Declined(`Cannot ${what}: ${reasonOf(cause) ?? cause.message}`, { cause });
  };
}
