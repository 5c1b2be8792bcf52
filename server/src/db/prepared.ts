import { sql, type Compilable, type CompiledQuery, type SqlBool } from 'kysely';

import { engineOf, type Engine } from './engine';
import type { Db } from './tables';

/**
 * A query that is built and compiled once, since that costs Kysely more than SQLite needs to run
 * it. `build` gets placeholders, not values: it may pass them on, but not compute or branch on them.
 */
export function prepared<Params extends object, Row>(
  build: (db: Db, params: Params) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row[]> {
  const placeholders = new Proxy({}, { get: (_, name) => Symbol(String(name)) }) as Params;
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};

  return async (db, params) => {
    const engine = engineOf(db);
    const query = (compiled[engine] ??= build(db, placeholders).compile());
    const parameters = query.parameters.map((slot) => {
      const value = typeof slot === 'symbol' ? params[slot.description as keyof Params] : slot;
      return engine === 'sqlite' && Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** As `prepared`, for a query that finds at most one row. */
export function preparedFirst<Params extends object, Row>(
  build: (db: Db, params: Params) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row | undefined> {
  const run = prepared(build);
  return async (db, params) => (await run(db, params))[0];
}

/** `column in (…)` for a prepared query, whose SQL cannot depend on the length of the list. */
export function isIn(db: Db, column: string, list: readonly (string | number)[]) {
  return engineOf(db) === 'sqlite'
    ? sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${list}))`
    : sql<SqlBool>`${sql.ref(column)} = any(${list})`;
}
