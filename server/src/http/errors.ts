import { problemStatus, type Problem } from '@employee-leave/core/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isResponseSerializationError } from 'fastify-type-provider-zod';
import type { Socket } from 'node:net';

import { DatabaseUnavailable } from '../db/engine';
import { isSqliteUnavailable } from '../db/sqlite';
import { Refusal } from '../refusal';
import { MAX_JSON_BYTES, notJson } from './bodies';
import { unknownAddress } from './validation';

export type Log = (line: string) => void;

const unreadable: Problem = { code: 'invalid', message: 'The server could not read this request' };

function problemOf(error: FastifyError): Problem {
  if (error instanceof Refusal) return error.problem;
  if (error instanceof DatabaseUnavailable || isSqliteUnavailable(error)) {
    const message = 'The server cannot reach its database. Try again in a moment';
    return { code: 'unavailable', message };
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const message = `The request is too large: the limit is ${MAX_JSON_BYTES / 1024} KB`;
    return { code: 'too_large', message };
  }
  if (status === 415) return notJson;
  if (status === 403 || status === 404 || status === 414) return unknownAddress;
  if (status < 500) return unreadable;
  return { code: 'internal', message: 'Something went wrong on the server. Try again' };
}

// An error's message can quote what a user typed, so the log gets its kind and place alone.
function describe(error: FastifyError): string {
  if (error instanceof DatabaseUnavailable) return `database unavailable (${error.message})`;
  if (isResponseSerializationError(error)) {
    const fields = error.cause.issues.map(({ path }) => path.join('.'));
    return `its answer does not fit the schema at ${fields.slice(0, 5).join(', ')}`;
  }
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*/gm) ?? [];
  return [`${error.name} ${error.code ?? ''}`.trim(), ...frames].join('\n');
}

export function sendProblem(reply: FastifyReply, problem: Problem): FastifyReply {
  return reply
    .code(problemStatus[problem.code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(problem));
}

export function errorHandler(log: Log) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const problem = problemOf(error);
    if (problemStatus[problem.code] >= 500) {
      log(`${request.method} ${request.routeOptions.url} failed: ${describe(error)}`);
    }
    if (error instanceof Refusal && error.retryAfterSeconds) {
      reply.header('retry-after', error.retryAfterSeconds);
    }
    sendProblem(reply, problem);
  };
}

/** For what never became a request: broken HTTP, oversized headers, or a stalled upload. */
export function answerBrokenRequest(_error: Error, socket: Socket): void {
  const body = JSON.stringify(unreadable);
  const head = [
    'HTTP/1.1 400 Bad Request',
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
