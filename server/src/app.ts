import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { adminRoutes } from './admin/routes';
import { approvalRoutes } from './approvals/routes';
import { requireSignIn } from './auth/authenticate';
import { authRoutes } from './auth/routes';
import type { Db } from './db/tables';
import { guardRoutes } from './guard/routes';
import { MAX_JSON_BYTES, readJsonBodies } from './http/bodies';
import { compressAnswers } from './http/compression';
import { answerBrokenRequest, errorHandler, sendProblem, type Log } from './http/errors';
import { describeApi } from './http/openapi';
import { unknownAddress, validatorCompiler } from './http/validation';
import { serveWebBuild, setSecurityHeaders } from './http/web';
import { leaveAdminRoutes } from './leave/admin-routes';
import { leaveRoutes } from './leave/routes';
import { orgRoutes } from './org/routes';
import { peopleRoutes } from './people/routes';
import { profileRoutes } from './profile/routes';
import { MINUTE_MS, type Clock } from './services';
import { setupRoutes } from './setup/routes';
import { teamRoutes } from './team/routes';
import { acceptIdempotencyKeys } from './writes/keys';
import { writeRoutes } from './writes/routes';

export interface AppOptions {
  /** Already migrated. The caller closes it. */
  db: Db;
  clock?: Clock;
  /** The folder of the web build. Without it only the API is served. */
  webRoot?: string;
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** Hears of the server's own failures, and nothing else. */
  log?: Log;
  /** Hears of each route as it is added. */
  onRoute?: (route: { method: string | string[]; url: string }) => void;
}

const subjects = [
  setupRoutes,
  authRoutes,
  writeRoutes,
  orgRoutes,
  peopleRoutes,
  profileRoutes,
  leaveRoutes,
  leaveAdminRoutes,
  guardRoutes,
  approvalRoutes,
  teamRoutes,
  adminRoutes,
];

/** The whole server, ready to listen or to have requests injected. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, clock = Date.now, webRoot, trustProxy, log = console.error, onRoute } = options;
  const services = { db, clock };
  const handleError = errorHandler(log);

  const app = Fastify({
    trustProxy,
    bodyLimit: MAX_JSON_BYTES,
    // Long enough for a photo on one bar of signal, but a stalled upload cannot stay for ever.
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: handleError,
    clientErrorHandler: answerBrokenRequest,
    // Fastify's own 503 is not in the API's error shape; calls that arrive in time are answered.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendProblem(reply, unknownAddress));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  if (onRoute) app.addHook('onRoute', onRoute);
  readJsonBodies(app);
  requireSignIn(app, services);
  acceptIdempotencyKeys(app);
  setSecurityHeaders(app);

  const api = app.withTypeProvider<ZodTypeProvider>();
  await compressAnswers(app);
  await describeApi(api);
  for (const addRoutes of subjects) addRoutes(api, services);
  if (webRoot) await serveWebBuild(app, webRoot);

  await app.ready();
  return app;
}
