import { problemStatus } from '@employee-leave/core/problem';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../../package.json';
import type { Api } from './api';

const problem = z
  .object({
    code: z.enum(Object.keys(problemStatus)),
    message: z.string().describe('Fit to show to the user'),
    field: z.string().optional().describe('The dotted path of the field at fault'),
    readings: z
      .array(z.string())
      .optional()
      .describe('The phone numbers that may have been meant, in E.164'),
  })
  .describe('A refusal or failure');

/** Must come before the routes that it describes. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Employee Leave', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema, route } = document;
      const described = {
        ...schema,
        security: route.config?.public ? [] : [{ token: [] }],
        response: { ...(schema?.response ?? {}), default: problem },
      };
      const { multipartBody } = route.config ?? {};
      if (multipartBody) {
        Object.assign(described, { consumes: ['multipart/form-data'], body: multipartBody });
      }
      return jsonSchemaTransform({ ...document, schema: described });
    },
  });

  // Written once: it is large, and anyone may ask for it.
  let written: Buffer | undefined;
  api.get(
    '/openapi.json',
    { config: { public: true }, schema: { hide: true } },
    (_request, reply) =>
      reply
        .type('application/json; charset=utf-8')
        .send((written ??= Buffer.from(JSON.stringify(api.swagger())))),
  );
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Describes a form that the handler reads by itself. */
    multipartBody?: z.ZodType;
  }
}
