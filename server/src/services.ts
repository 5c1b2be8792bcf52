import type { Db } from './db/tables';

/** Milliseconds since the epoch, as `Date.now` gives them. */
export type Clock = () => number;

export interface Services {
  db: Db;
  clock: Clock;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** The one spelling in which instants are stored, so that they compare as text. */
export function instant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
