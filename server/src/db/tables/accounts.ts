import type { Flag } from '../columns';

/** Proof that the write with this Idempotency-Key was saved, or that it never will be. */
export interface ReceiptRow {
  /** The user's id, or the first admin's e-mail for the creation of an organisation. */
  ownerId: string;
  key: string;
  /** Null if the key was closed before any write used it. */
  fingerprint: string | null;
  answer: string | null;
  /** In place of an answer that holds a code. */
  sealedAnswer: string | null;
  /** For a sign-in with a code: the session that it started. */
  sessionHash: string | null;
  createdAt: string;
}

export interface AccountTables {
  receipts: ReceiptRow;
  locks: { name: 'accounts' };
  setupCodes: { codeHash: string; firstOnly: Flag; expiresAt: string };
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
  signInFailures: { subjectHash: string; at: string };
}
