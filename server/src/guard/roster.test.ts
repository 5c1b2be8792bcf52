import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTeam } from '../testing/organisation';
import { ok, readAll, START } from '../testing/server';

const minutesOn = (minutes) => new Date(Date.parse(START) + minutes * 60_000).toISOString();

test('at any moment the roster holds every shift that has not ended, however long', async () => {
  const { server, admin, invite } = await startTeam();
  const anyLength = fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 20_000 }));
  const spans = fc.sample(fc.tuple(fc.nat(5000), anyLength), { seed: 2027, numRuns: 20 });
  const shifts = [];

  // Shortest first, so that each length in turn is the longest there is.
  for (const [start, length] of spans.sort((a, b) => a[1] - b[1])) {
    server.setTime(START);
    const span = { startsAt: minutesOn(start), endsAt: minutesOn(start + length) };
    const form = { ...span, userId: (await invite()).id, post: 'North gate' };
    shifts.push(await ok(admin.post('/admin/guard-shifts', form)));
    shifts.sort((a, b) => (a.startsAt + a.id < b.startsAt + b.id ? -1 : 1));

    for (const now of [start, start + 0.5, start + length - 0.5, start + length].map(minutesOn)) {
      server.setTime(now);
      const expected = shifts.filter(({ endsAt }) => endsAt > now);
      expect(await readAll(admin, '/admin/guard-shifts', 7), now).toEqual(expected);
    }
  }
});
