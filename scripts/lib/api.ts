import type { Problem } from '@employee-leave/core/problem';

/** The server's answer to a call that it refused. */
export class Refusal extends Error {
  constructor(
    call: string,
    readonly status: number,
    readonly problem: Problem,
  ) {
    super(`${call} answered ${status} ${problem.code}: ${problem.message}`);
  }
}

export type Api = ReturnType<typeof connect>;

/** Calls the HTTP API as the token's owner. Each call gives the JSON, or throws a `Refusal`. */
export function connect(url: string, token?: string) {
  const caller =
    (method: string) =>
    async <Result>(path: string, body?: unknown): Promise<Result> => {
      const headers = new Headers();
      if (token) headers.set('authorization', `Bearer ${token}`);
      if (body !== undefined) headers.set('content-type', 'application/json');
      const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
      const answer = JSON.parse((await response.text()) || 'null');
      if (!response.ok) throw new Refusal(`${method} ${path}`, response.status, answer);
      return answer;
    };
  return {
    get: caller('GET'),
    post: caller('POST'),
    put: caller('PUT'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
  };
}
