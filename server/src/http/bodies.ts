import type { Problem } from '@employee-leave/core/problem';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal, refuse } from '../refusal';

export const MAX_JSON_BYTES = 65_536;

export const notJson: Problem = {
  code: 'invalid',
  message: 'Send the request body as application/json',
};

const nothing = z.strictObject({}).nullish();

async function refuseBody({ body }: FastifyRequest): Promise<void> {
  if (!nothing.safeParse(body).success) refuse('invalid', 'This action takes no request body');
}

/** Accepts JSON, or no body at all whatever the content type says. */
export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  const invalid = (message: string) => new Refusal({ code: 'invalid', message });
  const badJson = () => invalid('The request body is not valid JSON');

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (bytes.length === 0) return done(null);
      let text;
      try {
        text = utf8.decode(bytes);
      } catch {
        return done(invalid('The request body must be encoded as UTF-8'));
      }
      void parseJson(request, text, (error, body) => done(error && badJson(), body));
    },
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    done(bytes.length === 0 ? null : new Refusal(notJson));
  });

  app.addHook('onRoute', (route) => {
    const mayCarryBody = route.method === 'POST' || route.method === 'DELETE';
    if (mayCarryBody && !route.schema?.body) route.preValidation = refuseBody;
  });
}
