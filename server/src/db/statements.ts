import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

const MAX_CACHED_STATEMENTS = 500;

/** The driver is slower at building a row's object than this is from an array of its values. */
function readingArrays(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const emptyRow = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  function toRow(values: unknown[]) {
    const row = { ...emptyRow };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** Kysely's driver prepares a statement for each query, which costs more than running it. */
export function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(sql) {
      let statement = statements.get(sql);
      if (!statement) {
        if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
        const fresh = file.prepare<unknown[], unknown[]>(sql);
        statement = fresh.reader ? readingArrays(fresh) : fresh;
        statements.set(sql, statement);
      }
      return statement;
    },
  };
}
