import type { InjectOptions } from 'fastify';
import { expect, onTestFinished } from 'vitest';

import { buildApp, type AppOptions } from '../app';
import { openTestDatabase } from './database';

/** A Monday. */
export const START = '2027-03-01T09:00:00.000Z';

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type Client = ReturnType<TestServer['client']>;
export type Answer = Awaited<ReturnType<Client['get']>>;

/** One caller's verbs, whether calls are injected or sent to a process. */
export function clientOver<Result>(
  send: (method: string, url: string, body?: unknown, extra?: InjectOptions) => Promise<Result>,
  token?: string,
) {
  const verb = (method: string) => (url: string, body?: unknown, extra?: InjectOptions) =>
    send(method, url, body, extra);
  return {
    token,
    send,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    read: (url: string) => ok(send('GET', url)),
  };
}

/** The real app on a database of its own, with a clock that moves only when told to. */
export async function startServer(options: Partial<AppOptions> = {}) {
  let nowMs = Date.parse(START);
  const clock = () => nowMs;
  const db = options.db ?? (await openTestDatabase());
  const app = await buildApp({ ...options, db, clock });
  onTestFinished(() => app.close());

  function client(token?: string) {
    async function send(method: string, url: string, body?: unknown, extra: InjectOptions = {}) {
      const response = await app.inject({
        method,
        url,
        payload: body,
        ...extra,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...extra.headers },
      } as InjectOptions);
      const isJson = response.headers['content-type']?.toString().includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        bytes: response.rawPayload,
        body: isJson ? response.json() : response.body,
      };
    }
    return clientOver(send, token);
  }

  return {
    app,
    db,
    clock,
    client,
    nobody: client(),
    setTime: (instant: string) => void (nowMs = Date.parse(instant)),
    advance: (ms: number) => void (nowMs += ms),
  };
}

/** The body of a call that must succeed. */
export async function ok(call: Promise<Answer>) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** "409 overlap" or "400 invalid reason" for a refusal, and the bare status for a success. */
export function outcomeOf({ status, body }: Answer) {
  return status < 400 ? `${status}` : [status, body.code, body.field].filter(Boolean).join(' ');
}

export const outcome = async (call: Promise<Answer>) => outcomeOf(await call);

/** How many simultaneous calls had each outcome. */
export async function tally(calls: Promise<Answer>[]) {
  const counts: Record<string, number> = {};
  for (const key of (await Promise.all(calls)).map(outcomeOf)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

/** Every item of a list, fetched page by page. */
export async function readAll(client: Client, url: string, limit: number) {
  const items = [];
  let cursor = '';
  do {
    const page = await client.read(
      `${url}${url.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`,
    );
    expect(page.items.length).toBeLessThanOrEqual(limit);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
