import { expect, test } from 'vitest';

import { addOrganisation } from './testing/organisation';
import { buildWorld, table } from './testing/route-table';
import { startServer } from './testing/server';

test('every route has a row, and is in the OpenAPI document', async () => {
  const routes = [];
  const onRoute = ({ method, url }) => method !== 'HEAD' && routes.push(`${method} ${url}`);
  const { nobody } = await startServer({ onRoute });
  expect(routes.sort()).toEqual([...new Set(table.map(([route]) => route))].sort());

  const { paths } = await nobody.read('/openapi.json');
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((verb) => `${verb.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect([...documented, 'GET /openapi.json'].sort()).toEqual(routes);
});

test.for(table)(
  '%s answers %s',
  async ([route, expected, { id, url, body, headers, shows } = {}]) => {
    const [method, pattern] = route.split(' ');
    const server = await startServer();
    const world = await buildWorld(server, (await addOrganisation(server)).admin);
    const address = url?.(world) ?? pattern.replace(':id', world[id]?.id);
    const wanted = expected.split(' ');
    const columns = Object.entries(world.callers).map(([name, caller], index) => ({
      name,
      caller,
      wanted: wanted[index],
    }));

    // Those who must be refused go first, while the record is still there to be changed.
    const isRefused = (column) => Number(column.wanted.startsWith('4'));
    for (const column of columns.sort((a, b) => isRefused(b) - isRefused(a))) {
      const answered = await column.caller.send(method, address, await body?.(world), { headers });
      const shown = shows && answered.bytes.includes(world[shows].id) ? 'yes' : 'no';
      const got = shows && answered.status === 200 ? shown : String(answered.status);
      expect(got, column.name).toBe(column.wanted);
    }
  },
);
