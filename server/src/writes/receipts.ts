import { expressionBuilder } from 'kysely';

import { preparedFirst } from '../db/prepared';
import type { Db, LeaveRequestRow, ReceiptRow } from '../db/tables';
import { refuse } from '../refusal';

/** Names one write: the Idempotency-Key, and whose it is. */
export type WriteId = Pick<ReceiptRow, 'ownerId' | 'key'>;

type NewReceipt = WriteId & Pick<ReceiptRow, 'createdAt'> & Partial<ReceiptRow>;

export const findReceipt = preparedFirst((db, p: WriteId) =>
  db.selectFrom('receipts').selectAll().where('ownerId', '=', p.ownerId).where('key', '=', p.key),
);

/** Leave requests keep the key that they were submitted under, since such a key never expires. */
export function wasSubmittedUnder({ ownerId, key }: WriteId) {
  const eb = expressionBuilder<{ r: LeaveRequestRow }, 'r'>();
  const senderId = eb.fn.coalesce('r.recordedById', 'r.userId');
  return eb('r.idempotencyKey', '=', key).and(senderId, '=', ownerId);
}

export async function isKeyOfStoredLeave(db: Db, write: WriteId): Promise<boolean> {
  const requests = db.selectFrom('leaveRequests as r').select('id');
  return (await requests.where(wasSubmittedUnder(write)).executeTakeFirst()) !== undefined;
}

// On PostgreSQL this waits for a transaction that is inserting the same key. So of a write and the
// closing of its key, exactly one gets in, whichever locks they hold.
async function insertUnlessTaken(db: Db, receipt: NewReceipt): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('receipts')
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export function refuseIfClosed(receipt: ReceiptRow | undefined): void {
  if (receipt?.fingerprint === null) {
    refuse('not_saved', 'This came too late and was not saved. Send it again');
  }
}

export function refuseOtherDetails(): never {
  refuse('duplicate', 'This was already sent with other details. Check what was saved');
}

/** Refuses a call that has a receipt's key but is not the write that the receipt is for. */
export function requireSameWrite(receipt: ReceiptRow, fingerprint: string): void {
  refuseIfClosed(receipt);
  if (receipt.fingerprint !== fingerprint) refuseOtherDetails();
}

/** Belongs in the write's own transaction, so that neither is stored without the other. */
export async function storeReceipt(db: Db, receipt: NewReceipt & { fingerprint: string }) {
  if (await insertUnlessTaken(db, receipt)) return;
  refuseIfClosed(await findReceipt(db, receipt));
  refuseOtherDetails();
}

/** Unless the write has been saved, makes sure that it never will be. */
export async function closeKey(db: Db, { ownerId, key }: WriteId, now: string): Promise<void> {
  await insertUnlessTaken(db, { ownerId, key, createdAt: now });
}

export async function deleteReceiptsUntil(db: Db, until: string): Promise<void> {
  await db.deleteFrom('receipts').where('createdAt', '<=', until).execute();
}
