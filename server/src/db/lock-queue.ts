import pLimit, { type LimitFunction } from 'p-limit';

import { DatabaseUnavailable, engineOf, WAIT_LIMIT_MS } from './engine';
import type { Db } from './tables';

// One holds the lock, and the next is ready to take it.
const CONNECTIONS_PER_LOCK = 2;

const queues = new Map<string, LimitFunction>();

/**
 * Runs a transaction that will take the named lock, once it is near its turn. Until then it waits
 * here, without a connection, so that the calls behind one slow change cannot use up PostgreSQL's
 * pool and stall everyone else.
 */
export function queueForLock<T>(db: Db, lock: string, transaction: () => Promise<T>): Promise<T> {
  if (engineOf(db) === 'sqlite') return transaction();
  const queue = queues.get(lock) ?? pLimit(CONNECTIONS_PER_LOCK);
  queues.set(lock, queue);

  return new Promise((resolve, reject) => {
    let gaveUp = false;
    const timer = setTimeout(() => {
      gaveUp = true;
      reject(new DatabaseUnavailable('the wait for a lock was too long'));
    }, WAIT_LIMIT_MS);
    queue(async () => {
      clearTimeout(timer);
      if (!gaveUp) resolve(await transaction());
    }).catch(reject);
  });
}
