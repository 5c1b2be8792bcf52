import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { migrate, migrations, versionOf } from '../../db/migrate';
import { tablesAt, type TableShape } from '../../db/schema';
import { queriesOver } from '../../db/sqlite';
import type { Db } from '../../db/tables';
import { startStep } from './progress';
import { writeDraft } from './sqlite-file';

type Row = Record<string, unknown>;

// Only one batch is in memory at a time, and a photo is as large as hundreds of other rows.
const batchSize = ({ holdsBytes }: TableShape) => (holdsBytes ? 10 : 500);

const quoted = (names: string[]) => names.map((name) => `"${name}"`).join(', ');

/** Names a step, and gives a function to call with each batch that is done. */
async function startCounting(step: string, source: Db, tables: TableShape[]) {
  const show = startStep(step);
  let [done, total] = [0, 0];
  for (const { name } of tables) {
    const count = sql<{ n: number }>`select count(*) as n from ${sql.id(name)}`;
    total += (await count.execute(source)).rows[0]?.n ?? 0;
  }
  return (batch: unknown[]) => show((done += batch.length), total);
}

async function* postgresBatches(transaction: Db, table: TableShape): AsyncGenerator<Row[]> {
  const run = (statement: string) => sql.raw<Row>(statement).execute(transaction);
  await run(`declare batches cursor for select ${quoted(table.columns)} from "${table.name}"`);
  for (;;) {
    const { rows } = await run(`fetch ${batchSize(table)} from batches`);
    if (rows.length === 0) break;
    yield rows;
  }
  await run('close batches');
}

function* sqliteBatches(file: Sqlite.Database, table: TableShape): Generator<unknown[][]> {
  const query = `select ${quoted(table.columns)} from "${table.name}"`;
  let batch: unknown[][] = [];
  for (const values of file.prepare<[], unknown[]>(query).raw().iterate()) {
    if (batch.push(values) < batchSize(table)) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/**
 * Writes what the transaction sees to a new SQLite file. The file keeps the source's version of the
 * schema, so that a backup made before an upgrade holds the data as it was.
 */
export async function saveRows(transaction: Db, draft: string): Promise<void> {
  const version = await versionOf(transaction);
  const tables = await tablesAt(version);
  const count = await startCounting('Copying from PostgreSQL', transaction, tables);

  await writeDraft(draft, async (file) => {
    await migrate(queriesOver(file), migrations.slice(0, version));
    // A user may come before their superior.
    file.pragma('foreign_keys = OFF');
    file.exec('begin');
    for (const table of tables) {
      const { name, columns } = table;
      file.exec(`delete from "${name}"`);
      const slots = columns.map((column) => `@${column}`).join(', ');
      const insert = file.prepare(`insert into "${name}" (${quoted(columns)}) values (${slots})`);
      for await (const batch of postgresBatches(transaction, table)) {
        for (const row of batch) insert.run(row);
        count(batch);
      }
    }
    file.exec('commit');
  });
}

/** Rows may then come in any order, and each key is checked once, as a whole, when it is put back. */
async function withoutForeignKeys(transaction: Db, tables: string[], work: () => Promise<void>) {
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and conrelid in (select quote_ident(unnest(${tables}::text[]))::regclass)
  `.execute(transaction);
  for (const { drop } of keys) await sql.raw(drop).execute(transaction);
  await work();
  for (const { add } of keys) await sql.raw(add).execute(transaction);
}

/** Replaces every row in PostgreSQL with the file's. Both must have the latest schema. */
export async function loadRows(file: Sqlite.Database, transaction: Db): Promise<void> {
  const tables = await tablesAt();
  const names = tables.map(({ name }) => name);
  const count = await startCounting('Loading into PostgreSQL', queriesOver(file), tables);

  await withoutForeignKeys(transaction, names, async () => {
    for (const table of tables) {
      const name = sql.id(table.name);
      // Not `truncate`, after which a backup that is under way would see an empty table.
      await sql`delete from ${name}`.execute(transaction);
      for (const batch of sqliteBatches(file, table)) {
        const rows = sql.join(batch.map((values) => sql`(${sql.join(values)})`));
        const columns = sql.raw(quoted(table.columns));
        await sql`insert into ${name} (${columns}) values ${rows}`.execute(transaction);
        count(batch);
      }
      // Until it has fresh statistics, PostgreSQL would plan for the rows that it held before.
      await sql`analyze ${name}`.execute(transaction);
    }
  });
}
