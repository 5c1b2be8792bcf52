import { sql, type Compilable, type CompiledQuery, type SqlBool } from 'kysely';
import { isDeepStrictEqual } from 'node:util';

import { engineOf, type Engine } from './engine';
import type { Db } from './tables';

const checksEveryCall = process.env.NODE_ENV === 'test';

/** Stands in for the parameters, and gives `valueOf(name)` for whichever is read. */
const standIn = <Params>(valueOf: (name: string) => unknown) =>
  new Proxy({}, { get: (_, name) => valueOf(String(name)) }) as Params;

const fillIn = <Params>(template: CompiledQuery, params: Params) =>
  template.parameters.map((slot) =>
    typeof slot === 'symbol' ? params[slot.description as keyof Params] : slot,
  );

/**
 * A query that is built once, for the few reads where building costs more than running. `build`
 * gets placeholders: it may pass them on, but not compute or branch on them.
 *
 * A query that breaks this rule throws, since it differs from the one built with real values. The
 * two are compared for null values on first use, and in tests for the values of every call.
 */
export function prepared<Params extends object, Row>(
  build: (db: Db, params: Params) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row[]> {
  const templates: Partial<Record<Engine, CompiledQuery<Row>>> = {};

  function requireSameQuery(db: Db, template: CompiledQuery, params: Params): void {
    const plain = build(db, params).compile();
    const sameValues = isDeepStrictEqual(plain.parameters, fillIn(template, params));
    if (plain.sql === template.sql && sameValues) return;
    throw new Error(`A prepared query may only pass its parameters on: ${template.sql}`);
  }

  function makeTemplate(db: Db): CompiledQuery<Row> {
    const template = build(db, standIn(Symbol)).compile();
    const nulls = standIn<Params>(() => null);
    requireSameQuery(db, template, nulls);
    return template;
  }

  return async (db, params) => {
    const engine = engineOf(db);
    const template = (templates[engine] ??= makeTemplate(db));
    if (checksEveryCall) requireSameQuery(db, template, params);
    const parameters = fillIn(template, params).map((value) =>
      engine === 'sqlite' && Array.isArray(value) ? JSON.stringify(value) : value,
    );
    return (await db.executeQuery<Row>({ ...template, parameters })).rows;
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
