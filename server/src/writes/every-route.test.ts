import { expect, test } from 'vitest';

import { allRows, takingTurns } from '../testing/database';
import { addOrganisation } from '../testing/organisation';
import { buildWorld, table } from '../testing/route-table';
import { ok, outcome, outcomeOf, startServer } from '../testing/server';

const writes = table.filter(([route]) => !route.startsWith('GET'));

// These answer with a new token or with nothing to settle. secrets.test.ts has their own rules.
const sessionRoutes = ['POST /orgs', 'POST /auth/sign-in', 'POST /auth/sign-out'];
const settled = writes.filter(
  ([route]) => ![...sessionRoutes, 'POST /writes/settle'].includes(route),
);

/** The route's valid call, from the first caller who may make it, under one key. */
async function prepare([route, expected, { id, url, body, headers } = {}]) {
  const server = await startServer(await takingTurns());
  const world = await buildWorld(server, (await addOrganisation(server)).admin);
  const [method, pattern] = route.split(' ');
  const allowed = expected.split(' ').findIndex((status) => status.startsWith('2'));
  const { token } = Object.values(world.callers)[allowed];
  const address = url?.(world) ?? pattern.replace(':id', world[id]?.id);
  const payload = await body?.(world);
  const extra = { headers: { ...headers, 'idempotency-key': 'one key' } };

  // Another process, which has only the database in common.
  const restarted = await startServer({ db: server.db });
  const ignored = sessionRoutes.includes(route) ? ['tokenHash'] : [];
  return {
    send: (to = server) => to.client(token).send(method, address, payload, extra),
    settle: () => ok(restarted.client(token).post('/writes/settle', { key: 'one key' })),
    restarted,
    stored: async (alsoIgnored = []) =>
      new Set(
        (await allRows(server.db))
          .flat()
          .filter((row) => ![...ignored, ...alsoIgnored].some((column) => column in row)),
      ),
  };
}

test('every write route has a row, and takes an Idempotency-Key', async () => {
  const { paths } = await (await startServer()).nobody.read('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([verb]) => verb !== 'get')
      .map(([verb, { parameters }]) => {
        expect(
          parameters.map(({ name }) => name),
          path,
        ).toContain('idempotency-key');
        return `${verb.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`;
      }),
  );
  expect(new Set(writes.map(([route]) => route))).toEqual(new Set(routes));
});

test.for(writes)('%s can be repeated, at once or later, and changes nothing more', async (row) => {
  const { send, settle, restarted, stored } = await prepare(row);
  const [first, racing] = await Promise.all([send(), send(restarted)]);
  const afterFirst = await stored();
  const later = await send(restarted);

  expect(outcomeOf(first)).toMatch(/^2/);
  for (const { status, body } of [racing, later]) {
    expect(status).toBe(first.status);
    expect(body.token ? body.user : body).toEqual(first.body.token ? first.body.user : first.body);
    if (body.token) await restarted.client(body.token).read('/me');
  }
  expect(await stored()).toEqual(afterFirst);
  if (settled.includes(row)) {
    expect(await settle()).toEqual({ saved: true, answer: first.body || undefined });
  }
});

test.for(settled)('%s cannot arrive once it has been called not saved', async (row) => {
  const { send, settle, stored } = await prepare(row);
  const before = await stored(['fingerprint']);
  expect(await settle()).toEqual({ saved: false });
  expect(await outcome(send())).toBe('409 not_saved');
  expect(await settle()).toEqual({ saved: false });
  expect(await stored(['fingerprint'])).toEqual(before);
});
