import { profileChanges, user } from '@employee-leave/core/schemas/people';
import multipart from '@fastify/multipart';
import { z } from 'zod';

import { idParams, type Api } from '../http/api';
import { readUser } from '../people/users';
import type { Services } from '../services';
import { withUploadedBytes } from '../writes/keys';
import { withOrgLock } from '../writes/locks';
import { changeProfile, readPhoto, replacePhoto } from './profile';
import { checkUploadHeaders, readUploadedPhoto, uploadLimits } from './upload';

const PHOTO_CONTENT_TYPE = 'image/jpeg';

const photoQuery = z.object({ size: z.enum(['large', 'small']).default('large') });

export function profileRoutes(api: Api, services: Services): void {
  const { db } = services;
  const response = { 200: user };

  api.get('/me', { schema: { response } }, ({ viewer }) => readUser(db, viewer));

  api.patch('/me', { schema: { body: profileChanges, response } }, ({ viewer, body }) =>
    withOrgLock(services, viewer, (locked) => changeProfile(locked, body)),
  );

  // A scope of its own, so that no other route reads multipart bodies.
  api.register(async (uploads) => {
    await uploads.register(multipart, { limits: uploadLimits, throwFileSizeLimit: false });
    uploads.post(
      '/me/photo',
      {
        onRequest: checkUploadHeaders,
        config: { multipartBody: z.object({ photo: z.file() }) },
        schema: { response },
      },
      async (request) => {
        const bytes = await readUploadedPhoto(request);
        // Loaded on first use: most processes never see an upload, and sharp is large.
        const { preparePhoto } = await import('./image');
        const versions = await preparePhoto(bytes);
        const caller = withUploadedBytes(request.viewer, bytes);
        return withOrgLock(services, caller, (locked) => replacePhoto(locked, versions));
      },
    );
  });

  api.delete('/me/photo', { schema: { response } }, ({ viewer }) =>
    withOrgLock(services, viewer, (locked) => replacePhoto(locked, null)),
  );

  api.get(
    '/photos/:id',
    {
      schema: {
        params: idParams,
        querystring: photoQuery,
        response: { 200: { content: { [PHOTO_CONTENT_TYPE]: { schema: z.instanceof(Buffer) } } } },
      },
    },
    async ({ viewer, params, query }, reply) => {
      const bytes = await readPhoto(db, viewer.orgId, params.id, query.size);
      return reply
        .type(PHOTO_CONTENT_TYPE)
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'Authorization')
        .send(bytes);
    },
  );
}
