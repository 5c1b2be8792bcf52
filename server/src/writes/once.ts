import { hash } from 'node:crypto';

import type { Db, ReceiptRow } from '../db/tables';
import { findReceipt, requireSameWrite, storeReceipt, type WriteId } from './receipts';
import { seal, unseal } from './seal';

/** A signed-in user's write that came with an Idempotency-Key. */
export interface KeyedWrite extends WriteId {
  token: string;
  /** Tells it from another write under the same key. */
  content: unknown;
  /** Writes an answer as the route sends it, or gives null if the route answers nothing. */
  serialise: (answer: unknown) => string | null;
}

export interface RepeatRules<Answer> {
  /**
   * For an answer that holds a code. It is stored sealed, so that only the same session can have
   * it again. A repeat from another session of the user gets what this gives.
   */
  issueAgain?: () => Promise<Answer>;
  /** The work recognises its own repeats, and has a fresher answer than the stored one. */
  answersRepeats?: boolean;
}

/** A fast hash, so not for content with a secret in it. */
export const fingerprintOf = (content: unknown) =>
  hash('sha256', JSON.stringify(content), 'base64url');

export function answerIn({ answer, sealedAnswer }: ReceiptRow, token: string): unknown {
  const text = sealedAnswer === null ? answer : unseal(sealedAnswer, token);
  return text ? JSON.parse(text) : undefined;
}

/** Does the work unless this write has been saved before. Call it inside the work's transaction. */
export async function once<Answer>(
  { db, now }: { db: Db; now: string },
  write: KeyedWrite,
  work: () => Promise<Answer>,
  { issueAgain, answersRepeats }: RepeatRules<Answer>,
): Promise<Answer> {
  const { ownerId, key, token } = write;
  const fingerprint = fingerprintOf(write.content);
  const receipt = await findReceipt(db, write);
  if (receipt) {
    requireSameWrite(receipt, fingerprint);
    if (answersRepeats) return work();
    return (answerIn(receipt, token) ?? (await issueAgain?.())) as Answer;
  }

  const answer = await work();
  const text = write.serialise(answer);
  const stored = issueAgain && text ? { sealedAnswer: seal(text, token) } : { answer: text };
  await storeReceipt(db, { ownerId, key, fingerprint, ...stored, createdAt: now });
  return answer;
}
