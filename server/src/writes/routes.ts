import { settlement, writeToSettle } from '@employee-leave/core/schemas/writes';

import type { Api } from '../http/api';
import { instant, type Services } from '../services';
import { answerIn } from './once';
import { closeKey, findReceipt, isKeyOfStoredLeave } from './receipts';

export function writeRoutes(api: Api, { db, clock }: Services): void {
  api.post(
    '/writes/settle',
    { schema: { body: writeToSettle, response: { 200: settlement } } },
    async ({ viewer, body: { key } }) => {
      const write = { ownerId: viewer.id, key };
      // Read first, so that a saved write can be confirmed while nothing can be written.
      let receipt = await findReceipt(db, write);
      if (!receipt) {
        const isStoredLeave = await isKeyOfStoredLeave(db, write);
        if (!isStoredLeave) await closeKey(db, write, instant(clock()));
        // The write may have arrived meanwhile.
        receipt = await findReceipt(db, write);
        if (!receipt) return { saved: isStoredLeave };
      }
      if (!receipt.fingerprint) return { saved: false };
      return { saved: true, answer: answerIn(receipt, viewer.token) };
    },
  );
}
