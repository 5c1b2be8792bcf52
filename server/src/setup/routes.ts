import { health, signedIn } from '@employee-leave/core/schemas/auth';
import { newOrganisation } from '@employee-leave/core/schemas/org';

import type { Api } from '../http/api';
import { anyOrganisationExists } from '../org/organisations';
import type { Services } from '../services';
import { publicKeyOf, settleQuery } from '../writes/keys';
import { createOrganisation } from './create-organisation';

export function setupRoutes(api: Api, services: Services): void {
  const { db } = services;

  // An organisation is never deleted, so once there is one the question needs no query.
  let setUp = false;
  api.get(
    '/health',
    { config: { public: true }, schema: { response: { 200: health } } },
    async () => {
      setUp ||= await anyOrganisationExists(db);
      return { ok: true as const, needsSetup: !setUp };
    },
  );

  api.post(
    '/orgs',
    {
      config: { public: true },
      schema: { querystring: settleQuery, body: newOrganisation, response: { 201: signedIn } },
    },
    async (request, reply) => {
      const caller = { ...publicKeyOf(request, request.query.settle), address: request.ip };
      return reply.code(201).send(await createOrganisation(services, request.body, caller));
    },
  );
}
