import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { compileFunction } from 'node:vm';

const MAX_CACHED_STATEMENTS = 500;

// An object literal for each statement is several times faster than setting fields in a loop.
function rowMaker(names: string[]): (values: unknown[]) => unknown {
  const fields = names.map((name, index) => `${JSON.stringify(name)}: values[${index}]`);
  return compileFunction(`return { ${fields.join()} }`, ['values']) as () => unknown;
}

// The driver's own row objects cost more to build than the query costs to run; arrays do not.
function readingArrays(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const columns = statement.raw().columns();
  const toRow = rowMaker(columns.map(({ name }) => name));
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
