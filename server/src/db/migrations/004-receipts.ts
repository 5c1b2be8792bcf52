import { sql } from 'kysely';

import type { Engine } from '../engine';
import type { Db } from '../tables';

export async function receipts(db: Db, engine: Engine): Promise<void> {
  const text = engine === 'sqlite' ? 'text' : 'text collate "C"';
  const statements = `
    create table receipts (
      "ownerId" ${text} not null,
      key ${text} not null,
      fingerprint ${text},
      answer ${text},
      "sealedAnswer" ${text},
      "sessionHash" ${text},
      "createdAt" ${text} not null,
      primary key ("ownerId", key)
    );
    create index "receiptsByTime" on receipts ("createdAt")`;
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
