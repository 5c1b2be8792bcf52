import type { FastifyInstance, FastifyRequest } from 'fastify';

import { unauthenticated } from '../refusal';
import type { Services } from '../services';
import { requireAdmin } from '../writes/locks';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Lets the route be called without a token. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    viewer: Session;
  }
}

/**
 * Every route added after this needs a token unless it is marked public, and one under /admin/
 * needs an admin's. Both are checked before the body is read.
 */
export function requireSignIn(app: FastifyInstance, { db, clock }: Services): void {
  async function signedIn(request: FastifyRequest): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) unauthenticated();
    request.viewer = (await resumeSession(db, token, clock())) ?? unauthenticated();
  }

  async function admin(request: FastifyRequest): Promise<void> {
    requireAdmin(request.viewer);
  }

  app.decorateRequest('viewer');
  app.addHook('onRoute', (route) => {
    if (route.config?.public) return;
    const checks = route.url.startsWith('/admin/') ? [signedIn, admin] : [signedIn];
    route.onRequest = [...checks, ...[route.onRequest ?? []].flat()];
  });
}
