import { problemStatus } from '@employee-leave/core/problem';
import { AxiosError } from 'axios';

import { http } from '@/hooks/api/client';

import { device } from './device';
import { fixtureReads, freshFixtures } from './fixtures';

export const SERVER = 'https://stand-in-server.example.org';

export { page } from './fixtures/lists';

// These read fixtures and know no rules. A test says what a change answers, with `standIn.on`.
const reads = {
  'GET /health': () => ({ ok: true, needsSetup: false }),
  'POST /auth/sign-in': ({ data }) => ({ token: `token-${standIn.calls.length}`, user: data.me }),
  'POST /auth/sign-out': () => ({}),
  'POST /writes/settle': ({ body: { key } }) => ({
    saved: standIn.receipts.has(key),
    answer: standIn.receipts.get(key),
  }),
  ...fixtureReads,
};

function refusal(config, problem) {
  const response = { status: problemStatus[problem.code], data: problem, headers: {}, config };
  return new AxiosError(problem.message, AxiosError.ERR_BAD_REQUEST, config, {}, response);
}

const timeout = (config) => new AxiosError('timeout', AxiosError.ETIMEDOUT, config);

/** An in-memory server behind the app's own axios instance. Routes are named like `GET /approvals/:id`. */
export const standIn = {
  data: freshFixtures(),
  /** Every call so far, oldest first. */
  calls: [],
  /** The answer to each write, by its key. */
  receipts: new Map(),
  routes: { ...reads },
  /** `answer` gets `{ data, id, params, body, config }` and may change `data`. */
  on(route, answer) {
    this.routes[route] = answer;
  },
  refuse(route, problem) {
    this.on(route, ({ config }) => Promise.reject(refusal(config, problem)));
  },
  /** The call never arrives. */
  timeOut(route) {
    this.on(route, ({ config }) => Promise.reject(timeout(config)));
  },
  /** The write is saved with this answer, which never arrives. */
  loseReply(route, answer) {
    this.on(route, async (call) => {
      this.receipts.set(call.config.headers.get('Idempotency-Key'), await answer(call));
      throw timeout(call.config);
    });
  },
  callsTo(route) {
    return this.calls.filter((call) => call.route === route);
  },
  reset() {
    this.data = freshFixtures();
    this.calls = [];
    this.receipts.clear();
    this.routes = { ...reads };
  },
};

http.defaults.adapter = async (config) => {
  if (!device.connected || config.baseURL !== SERVER) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const [id] = /[\da-f-]{36}/.exec(config.url) ?? [];
  const route = `${config.method.toUpperCase()} ${id ? config.url.replace(id, ':id') : config.url}`;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const call = { route, id, params: config.params ?? {}, body, config };
  standIn.calls.push(call);

  const answer = await standIn.routes[route]?.({ ...call, data: standIn.data });
  if (answer === undefined)
    throw refusal(config, { code: 'not_found', message: `No fixture for ${route}` });
  const data = config.responseType === 'arraybuffer' ? answer : JSON.stringify(answer);
  return { status: 200, statusText: 'OK', data, headers: {}, config };
};
