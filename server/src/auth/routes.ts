import { credentials, passwordChange, signedIn } from '@employee-leave/core/schemas/auth';

import { noContent, type Api } from '../http/api';
import type { Services } from '../services';
import { endSession } from './sessions';
import { changePassword, signIn } from './sign-in';

export function authRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/sign-in',
    { config: { public: true }, schema: { body: credentials, response: { 200: signedIn } } },
    ({ body, ip }) => signIn(services, body, ip),
  );

  api.post('/auth/sign-out', { schema: { response: noContent } }, async ({ viewer }, reply) => {
    await endSession(services.db, viewer);
    return reply.code(204).send();
  });

  api.put(
    '/me/password',
    { schema: { body: passwordChange, response: noContent } },
    async ({ viewer, body, ip }, reply) => {
      await changePassword(services, viewer, body, ip);
      return reply.code(204).send();
    },
  );
}
