import { problemStatus } from '@employee-leave/core/problem';
import { AxiosError } from 'axios';

import { http } from '@/hooks/api/client';

import { device } from './device';
import { freshFixtures } from './fixtures';

export const SERVER = 'https://stand-in-server.example.org';

export const page = (items, extra = {}) => ({
  items,
  nextCursor: null,
  total: items.length,
  ...extra,
});
const byId = (items, id) => items.find((item) => item.id === id);

// These read fixtures and know no rules. A test says what a change answers, with `standIn.on`.
const reads = {
  'GET /health': () => ({ ok: true, needsSetup: false }),
  'POST /auth/sign-in': ({ data }) => ({ token: `token-${standIn.calls.length}`, user: data.me }),
  'POST /auth/sign-out': () => ({}),
  'GET /me': ({ data }) => data.me,
  'GET /org': ({ data }) => data.org,
  'GET /holidays': ({ data }) => page(data.holidays),
  'GET /leave-types': ({ data }) => page(data.leaveTypes),
  'GET /colleagues': ({ data }) => page(data.colleagues),
  'GET /balance': ({ data, params }) => data.balances.find(({ year }) => year === params.year),
  'GET /leave-requests': ({ data }) => page(data.leaveRequests),
  'GET /leave-requests/:id': ({ data, id }) => byId(data.leaveRequests, id),
  'GET /approvals': ({ data }) => page(data.approvals),
  'GET /approvals/:id': ({ data, id }) => byId(data.approvals, id),
  'GET /guard-shifts': ({ data, params }) =>
    page(data.shifts.filter(({ userId }) => userId === (params.userId ?? data.me.id))),
  'GET /guard-exchanges': ({ data, params }) => {
    const side = params.box === 'sent' ? 'requesterId' : 'colleagueId';
    return page(
      data.exchanges.filter((exchange) => exchange[side] === data.me.id),
      { awaitingMyAnswer: 0 },
    );
  },
  'GET /admin/users': ({ data }) => page(data.users),
  'GET /admin/users/:id': ({ data, id }) => byId(data.users, id),
};

function refusal(config, problem) {
  const response = { status: problemStatus[problem.code], data: problem, headers: {}, config };
  return new AxiosError(problem.message, AxiosError.ERR_BAD_REQUEST, config, {}, response);
}

/** An in-memory server behind the app's own axios instance. Routes are named like `GET /approvals/:id`. */
export const standIn = {
  data: freshFixtures(),
  /** Every call so far, oldest first. */
  calls: [],
  routes: { ...reads },
  /** `answer` gets `{ data, id, params, body, config }` and may change `data`. */
  on(route, answer) {
    this.routes[route] = answer;
  },
  refuse(route, problem) {
    this.on(route, ({ config }) => Promise.reject(refusal(config, problem)));
  },
  timeOut(route) {
    this.on(route, ({ config }) =>
      Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config)),
    );
  },
  callsTo(route) {
    return this.calls.filter((call) => call.route === route);
  },
  reset() {
    this.data = freshFixtures();
    this.calls = [];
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
  return { status: 200, statusText: 'OK', data: JSON.stringify(answer), headers: {}, config };
};
