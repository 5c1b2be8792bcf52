import type { InjectOptions } from 'fastify';

import { openDatabase, type DatabaseLocation } from '../../db/connection';
import { emptyLocation } from '../../testing/database';
import { startTeam } from '../../testing/organisation';
import { clientOver, START } from '../../testing/server';
import { serve, type Launch, type ServerProcess } from './processes';

/** Calls over real HTTP. `origin` is asked again for each call. */
function httpClient(origin: () => string, token?: string) {
  async function send(method: string, url: string, body?: unknown, extra: InjectOptions = {}) {
    const asJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(origin() + url, {
      method,
      body: asJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(asJson && { 'content-type': 'application/json' }),
        ...extra.headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const headers = Object.fromEntries(response.headers);
    const isJson = headers['content-type']?.includes('json');
    return { status: response.status, headers, bytes, body: isJson ? JSON.parse(`${bytes}`) : '' };
  }
  return clientOver(send, token);
}

/** The same user, with every call going to this process. */
export const through = (server: ServerProcess, user: { token?: string } = {}) => ({
  ...user,
  ...httpClient(() => server.url, user.token),
});

interface SiteOptions extends Launch {
  processes?: number;
  location?: DatabaseLocation;
}

/**
 * Server processes started together on one database, and the team of `startTeam` on them. Calls go
 * to each of `servers` in turn, as through a load balancer; a test may replace its entries.
 */
export async function startSite({ processes = 1, location, ...launch }: SiteOptions = {}) {
  location ??= await emptyLocation();
  const servers = await Promise.all(
    Array.from({ length: processes }, () => serve(location, launch)),
  );
  let turn = 0;
  const client = (token?: string) => httpClient(() => servers[turn++ % servers.length].url, token);

  // Open only to issue the set-up code: a connection that outlived a kill would ease the recovery.
  const db = await openDatabase(location);
  const site = { db, clock: () => Date.parse(START), client, nobody: client() };
  const team = await startTeam({}, site).finally(() => db.destroy());
  return { ...team, location, servers };
}
