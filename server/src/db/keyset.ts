import type { Page } from '@employee-leave/core/schemas/lists';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { refuse } from '../refusal';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** Up to `limit` rows that follow the one with this sort key and id. */
export interface PageWindow {
  afterKey: string;
  afterId: string;
  limit: number;
}

type Direction = 'asc' | 'desc';

// Descending lists go by an instant, and every instant sorts before "~".
const beforeFirst = { asc: '', desc: '~' };

export function windowOf({ cursor, limit }: PageQuery, direction: Direction = 'asc'): PageWindow {
  if (!cursor) return { afterKey: beforeFirst[direction], afterId: '', limit };
  const text = Buffer.from(cursor, 'base64url').toString();
  const [, afterId, afterKey] = /^([\da-f-]{36}) (\P{Cc}*)$/u.exec(text) ?? [];
  if (afterId === undefined || afterKey === undefined) {
    refuse('invalid', 'This cursor is not valid', 'cursor');
  }
  return { afterKey, afterId, limit };
}

/** Orders and cuts a query, with one row to spare so that `toPage` knows whether more follow. */
export function inWindow(
  window: PageWindow,
  [keyColumn, idColumn]: [string, string],
  direction: Direction = 'asc',
) {
  const key = sql.ref(keyColumn);
  const id = sql.ref(idColumn);
  const follows = sql.raw(direction === 'asc' ? '>' : '<');
  return <Schema, From extends keyof Schema, Row>(query: SelectQueryBuilder<Schema, From, Row>) =>
    query
      .where(sql<SqlBool>`(${key}, ${id}) ${follows} (${window.afterKey}, ${window.afterId})`)
      .orderBy(key, direction)
      .orderBy(id, direction)
      .limit(sql<number>`${window.limit} + 1`);
}

export function toPage<Key extends string, Row extends Record<Key | 'id', string>>(
  rows: Row[],
  limit: number,
  key: Key,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(`${last.id} ${last[key]}`).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
