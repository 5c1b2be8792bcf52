import { problemStatus } from '@employee-leave/core/problem';
import fc from 'fast-check';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { allRows, tables, temporaryFolder } from './testing/database';
import {
  anyValue,
  awkwardHeaders,
  awkwardValues,
  damaged,
  toAddressPart,
  toJson,
} from './testing/malformed';
import { addOrganisation } from './testing/organisation';
import { buildWorld, table } from './testing/route-table';
import { startServer } from './testing/server';

const runs = {
  seed: Number(process.env.FUZZ_SEED ?? 5),
  numRuns: Number(process.env.FUZZ_RUNS ?? 25),
};

/** Gives a function that puts every row back, so that no call is stopped by an earlier one. */
async function remember(database) {
  const saved = await allRows(database);
  return () =>
    database.transaction().execute(async (db) => {
      for (const name of tables.toReversed()) await db.deleteFrom(name).execute();
      for (const [i, rows] of saved.entries()) {
        if (rows.length > 0) await db.insertInto(tables[i]).values(rows).execute();
      }
    });
}

function expectFitAnswer({ status, body }, call) {
  if (status < 400) return;
  const what = `${call.slice(0, 300)} answered ${status} ${JSON.stringify(body).slice(0, 300)}`;
  expect(status, what).toBeLessThan(500);
  expect(problemStatus[body.code], what).toBe(status);
  expect(body.message, what).toMatch(/^[\p{Lu}\d][^\p{Cc}\p{Cs}\u202e]{5,200}$/u);
  const librarySpeak = /Invalid|Too (big|small)|expected|undefined|NaN|\[object|Error|FST_/;
  expect(body.message.replace(/".*"/, ''), what).not.toMatch(librarySpeak);
}

/** Every place in a call that takes a value, from the route's own schemas. */
function slotsOf({ parameters = [], requestBody } = {}) {
  const within = (schema, path) => [
    path,
    ...Object.entries(schema?.properties ?? {}).flatMap(([key, inner]) =>
      within(inner, [...path, key]),
    ),
  ];
  return [
    ...parameters.filter((p) => p.in !== 'header').map((p) => [p.in, p.name]),
    ...within(requestBody?.content['application/json']?.schema, ['body']),
  ];
}

const withValue = (whole, [key, ...rest], value) =>
  key === undefined ? value : { ...whole, [key]: withValue(whole?.[key], rest, value) };

/** The table's valid call, by someone who may make it, in parts that a test can spoil. */
async function prepare([route, expected, { id, url, body, headers } = {}]) {
  const [method, pattern] = route.split(' ');
  const server = await startServer({ trustProxy: true });
  const world = await buildWorld(server, (await addOrganisation(server)).admin);
  const { owner, superior, admin } = world;
  const caller = Object.values(world.callers)[
    expected.split(' ').findIndex((e) => /^(2|yes)/.test(e))
  ];
  const address = new URL(url?.(world) ?? pattern.replace(':id', world[id]?.id), 'http://test');
  const valid = {
    path: address.pathname.match(pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')).groups,
    query: Object.fromEntries(address.searchParams),
    body: await body?.(world),
    headers: { 'content-type': 'application/json', ...headers },
  };
  const restore = await remember(server.db);
  const { paths } = await server.nobody.read('/openapi.json');
  const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];

  const views = [
    [
      owner,
      [
        '/me',
        '/balance',
        '/leave-requests',
        `/leave-requests/${world.request.id}`,
        '/guard-exchanges',
      ],
    ],
    [superior, ['/approvals']],
    [admin, ['/org', '/holidays', '/admin/users', '/admin/guard-shifts']],
  ].flatMap(([reader, urls]) => urls.map((view) => [reader, view]));

  async function send(call) {
    const query = Object.entries(call.query).flatMap(([name, values]) =>
      [values].flat().map((value) => `${name}=${toAddressPart(value)}`),
    );
    const path = pattern.replace(/:(\w+)/g, (_, name) => toAddressPart(call.path[name]));
    const target = `${path}?${query.join('&')}`;
    const payload = Buffer.isBuffer(call.body) ? call.body : toJson(call.body);
    const answer = await caller.send(method, target, payload, { headers: call.headers });
    const described = `${method} ${target} ${payload} ${JSON.stringify(call.headers)}`;
    expectFitAnswer(answer, described);
    // A refusal stores nothing but a wrong guess at a secret.
    const wasGuess = ['bad_credentials', 'wrong_password'].includes(answer.body.code);
    if (method === 'GET' || (answer.status >= 400 && !wasGuess)) return answer.status;

    // What was accepted must also be readable. Nothing that a header holds is ever shown.
    const storedSomethingNew = answer.status < 300 && call.headers === valid.headers;
    for (const [reader, view] of storedSomethingNew ? views : []) {
      expectFitAnswer(await reader.get(view), `GET ${view} after ${described}`);
    }
    await restore();
    return answer.status;
  }
  return { valid, send, slots: slotsOf(operation) };
}

// access.test.ts fails when the app has a route that the table lacks.
test.for(table)('%s refuses malformed input in plain words', async (row) => {
  const { valid, send, slots } = await prepare(row);
  const spoil = (call, [slot, value]) => withValue(call, slot, value);

  for (const slot of slots) {
    // A route without a body ignores or refuses them all alike.
    const values = slot.join() === 'body' && !valid.body ? ['x', { a: 1 }] : awkwardValues;
    for (const value of values) await send(withValue(valid, slot, value));
  }
  for (const key of awkwardValues.filter((value) => typeof value === 'string')) {
    if (valid.body && !Buffer.isBuffer(valid.body)) await send(withValue(valid, ['body', key], 1));
  }
  for (const [name, values] of Object.entries(awkwardHeaders)) {
    for (const value of values) await send(withValue(valid, ['headers', name], value));
  }

  const changes = fc.array(fc.tuple(fc.constantFrom(...slots), anyValue), {
    minLength: 1,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(changes, async (some) => void (await send(some.reduce(spoil, valid)))),
    runs,
  );
  if (valid.body) {
    const bytes = Buffer.isBuffer(valid.body) ? valid.body : Buffer.from(toJson(valid.body));
    await fc.assert(
      fc.asyncProperty(damaged(bytes), async (body) => void (await send({ ...valid, body }))),
      runs,
    );
  }

  expect(await send(valid), 'the call that was spoiled').toBeLessThan(300);
});

test('the web build refuses malformed addresses and headers in plain words', async () => {
  const webRoot = temporaryFolder();
  writeFileSync(join(webRoot, 'index.html'), '<p>Leave</p>');
  const { nobody } = await startServer({ webRoot });
  for (const part of awkwardValues.map(toAddressPart)) {
    for (const url of [
      `/${part}`,
      `/app/${part}`,
      `/app/${part}.js`,
      `/app/assets/${part}`,
      `/app/index.html/${part}.js`,
    ]) {
      expectFitAnswer(await nobody.get(url), url);
    }
  }
  for (const [name, values] of Object.entries(awkwardHeaders)) {
    for (const value of values) {
      const answer = await nobody.get('/app/', undefined, { headers: { [name]: value } });
      expectFitAnswer(answer, `${name}: ${value}`);
    }
  }
});
