import { expect, test } from 'vitest';

import { openTestDatabase } from '../testing/database';
import { isIn, prepared } from './prepared';

const versions = (db) => db.selectFrom('migrations').select('version').orderBy('version');

test('each call gets its own values', async () => {
  const db = await openTestDatabase();
  const find = prepared((db, p) =>
    versions(db)
      .where(isIn(db, 'version', p.among))
      .where('version', '>', p.above),
  );
  expect(await find(db, { among: [1, 3], above: 0 })).toEqual([{ version: 1 }, { version: 3 }]);
  expect(await find(db, { among: [1, 2], above: 1 })).toEqual([{ version: 2 }]);
});

test.for([
  ['$if, even while true', (query, p) => query.$if(p.value, (q) => q.limit(1)), true],
  ['a default, even while unused', (query, p) => query.limit(p.value ?? 1), 2],
  ['a comparison', (query, p) => query.limit(p.value === 'one' ? 1 : 2), 'one'],
  ['a property', (query, p) => query.limit(p.value?.length ?? 1), [1, 2]],
])('using a parameter in %s throws', async ([, misuse, value]) => {
  const find = prepared((db, p) => misuse(versions(db), p));
  await expect(find(await openTestDatabase(), { value })).rejects.toThrow(/only pass its param/);
});
