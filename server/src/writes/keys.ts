import { idempotencyKey } from '@employee-leave/core/schemas/writes';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import { z } from 'zod';

import { refuse } from '../refusal';
import type { Caller } from './locks';

const KEY_HEADER = 'idempotency-key';

const keyHeaders = z.looseObject({
  [KEY_HEADER]: idempotencyKey.optional().describe('Makes the call safe to repeat'),
});

export const keyOf = ({ headers }: FastifyRequest) => String(headers[KEY_HEADER] ?? '') || null;

/** The key of a write that has no session yet, and whether the caller only asks for its outcome. */
export interface PublicKey {
  key: string | null;
  settleOnly: boolean;
}

export const settleQuery = z.object({
  settle: z.stringbool().default(false).describe('Answers as a repeat, or else closes the key'),
});

export function publicKeyOf(request: FastifyRequest, settleOnly: boolean): PublicKey {
  const key = keyOf(request);
  if (settleOnly && !key) refuse('invalid', 'Give the Idempotency-Key of the write', KEY_HEADER);
  return { key, settleOnly };
}

/** For a write whose handler reads the body itself, so that another file is another write. */
export function withUploadedBytes(caller: Caller, bytes: Buffer): Caller {
  if (!caller.write) return caller;
  const content = [caller.write.content, hash('sha256', bytes)];
  return { ...caller, write: { ...caller.write, content } };
}

/** Every write route added after this takes an Idempotency-Key, which its lock then honours. */
export function acceptIdempotencyKeys(app: FastifyInstance): void {
  app.addHook('onRoute', (route) => {
    if (route.method === 'GET' || route.method === 'HEAD') return;
    route.schema = { ...route.schema, headers: keyHeaders };
    if (route.config?.public) return;
    const status = Object.keys(route.schema.response ?? {})[0] ?? '204';

    async function describeWrite(request: FastifyRequest, reply: FastifyReply) {
      const { viewer, params, body } = request;
      const key = keyOf(request);
      if (!key) return;
      viewer.write = {
        ownerId: viewer.id,
        key,
        token: viewer.token,
        content: [route.method, route.url, params, body ?? {}],
        serialise: (answer) =>
          status === '204' ? null : String(reply.serializeInput(answer as never, status)),
      };
    }
    route.preHandler = [describeWrite, ...[route.preHandler ?? []].flat()];
  });
}
