import { credentials, passwordChange, signedIn } from '@employee-leave/core/schemas/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { noContent, type Api } from '../http/api';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { keyOf, publicKeyOf, settleQuery } from '../writes/keys';
import { changePassword } from './change-password';
import { signInWithCode } from './code-sign-in';
import { endSession } from './sessions';
import { signInWithPassword } from './sign-in';

/** A repeated sign-out comes with a token that has ended, which is all that it asks for. */
function acceptRepeatedSignOut(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const hasEnded = error instanceof Refusal && error.problem.code === 'unauthenticated';
  if (!hasEnded || !request.headers.authorization || !keyOf(request)) throw error;
  return reply.code(204).send();
}

export function authRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/sign-in',
    {
      config: { public: true },
      schema: { querystring: settleQuery, body: credentials, response: { 200: signedIn } },
    },
    (request) => {
      const { email, password = '', code } = request.body;
      const attempt = { email, address: request.ip };
      if (code === undefined) return signInWithPassword(services, attempt, password);
      const key = publicKeyOf(request, request.query.settle);
      return signInWithCode(services, { ...attempt, ...key, code });
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { response: noContent }, errorHandler: acceptRepeatedSignOut },
    async ({ viewer }, reply) => {
      await endSession(services.db, viewer);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/password',
    { schema: { body: passwordChange, response: noContent } },
    async ({ viewer, body, ip }, reply) => {
      await changePassword(services, { ...body, session: viewer, address: ip });
      return reply.code(204).send();
    },
  );
}
