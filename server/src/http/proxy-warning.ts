import type { FastifyInstance } from 'fastify';

import type { Log } from './errors';

/** For a server that trusts no proxy: says once that it seems to stand behind one. */
export function warnOfUntrustedProxy(app: FastifyInstance, log: Log): void {
  app.server.on('request', function check({ headers }) {
    if (!headers['x-forwarded-for'] && !headers.forwarded) return;
    app.server.off('request', check);
    log(
      'Calls arrive through a proxy, but TRUST_PROXY is off, so all users count as one address and share its limit on failed sign-ins. Set TRUST_PROXY=on if the proxy is yours.',
    );
  });
}
