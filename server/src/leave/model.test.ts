import fc from 'fast-check';
import { expect, test } from 'vitest';

import { approve, cancel, reject, startTeam } from '../testing/organisation';
import { ok, readAll, startServer } from '../testing/server';

// The model shares no code with the server: a request is simply the list of its dates.
const calendar = Array.from({ length: 28 }, (_, day) =>
  new Date(Date.UTC(2027, 11, 20 + day)).toISOString().slice(0, 10),
);
const years = [2027, 2028];
const isLive = ({ status }) => status === 'Pending' || status === 'Approved';

class Model {
  requests = [];
  holidays = new Map();
  allowances = { '0 2027': 12, '1 2027': 12, '0 2028': 6 };

  count({ dates, halfDay }) {
    const isWorked = (date) => new Date(date).getUTCDay() % 6 !== 0 && !this.holidays.has(date);
    return dates.filter(isWorked).length * (halfDay ? 0.5 : 1);
  }

  balance(who, year) {
    const having = (status) =>
      this.requests.filter((r) => r.who === who && r.year === year && r.status === status);
    const days = (status) => having(status).reduce((sum, r) => sum + (r.annual ? r.days : 0), 0);
    const [pending, approved, rejected] = ['Pending', 'Approved', 'Rejected'].map(having);
    return {
      remaining: (this.allowances[`${who} ${year}`] ?? 0) - days('Approved'),
      reserved: days('Pending'),
      counts: { pending: pending.length, approved: approved.length, rejected: rejected.length },
    };
  }

  refusalOf(parts) {
    if (parts.length === 0) return 'no_working_days';
    const taken = this.requests.filter((r) => r.who === parts[0].who && isLive(r));
    const isTaken = (date) => taken.some(({ dates }) => dates.includes(date));
    if (parts.some(({ dates }) => dates.some(isTaken))) return 'overlap';
    const overdraws = ({ who, year, annual, days }) =>
      annual && days > this.balance(who, year).remaining - this.balance(who, year).reserved;
    return parts.some(overdraws) ? 'insufficient_balance' : undefined;
  }
}

const steps = {
  async submit(model, team, { who, day, length, annual }) {
    const halfDay = length === 0;
    const all = calendar.slice(day, day + Math.max(length, 1));
    const parts = years
      .map((year) => ({ year, dates: all.filter((date) => date.startsWith(year)), halfDay }))
      .map((part) => ({ ...part, who, annual, status: 'Pending', days: model.count(part) }))
      .filter(({ days }) => days > 0);
    const leaveTypeId = (annual ? team.annual : team.sick).id;
    const { body } = await team.ask(team.people[who], all[0], all.at(-1), { halfDay, leaveTypeId });
    expect(body.code).toBe(model.refusalOf(parts));
    if (body.code) return body.code;
    expect(body.items).toHaveLength(parts.length);
    model.requests.push(...parts.map((part, index) => ({ ...part, id: body.items[index].id })));
    return parts.length > 1 ? 'split' : 'stored';
  },

  async end(model, team, { index, status }) {
    const request = model.requests.at(-1 - (index % model.requests.length));
    if (!request) return 'idle';
    const { who, year, annual, days } = request;
    let expected;
    if (request.status !== 'Pending') expected = 'already_decided';
    else if (status === 'Approved' && annual && days > model.balance(who, year).remaining) {
      expected = 'insufficient_balance';
    }
    const act = { Approved: approve, Rejected: reject, Cancelled: cancel }[status];
    const { body } = await act(status === 'Cancelled' ? team.people[who] : team.superior, request);
    expect(body.code).toBe(expected);
    if (!expected) request.status = status;
    return expected ? `${expected} on deciding` : status;
  },

  async toggleHoliday(model, team, { day }) {
    const date = calendar[day];
    const id = model.holidays.get(date);
    if (model.holidays.delete(date)) await ok(team.admin.delete(`/admin/holidays/${id}`));
    else model.holidays.set(date, (await team.addHoliday(date)).id);
    const changed = model.requests.filter((r) => isLive(r) && r.days !== model.count(r));
    for (const request of changed) request.days = model.count(request);
    return changed.length > 0 ? `recounted ${id ? 'up' : 'down'}` : 'idle';
  },

  async allow(model, team, { who, year, halves, carried }) {
    await team.allow(team.people[who], year, halves / 2, carried);
    model.allowances[`${who} ${year}`] = halves / 2 + carried;
    return 'idle';
  },
};

const upTo = (max) => fc.noBias(fc.nat(max));
const step = (weight, name, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});
const who = upTo(1);
const anyStep = fc.oneof(
  step(5, 'submit', { who, day: upTo(27), length: upTo(8), annual: upTo(3).map(Boolean) }),
  step(4, 'end', {
    index: upTo(3),
    status: fc.constantFrom('Approved', 'Approved', 'Rejected', 'Cancelled'),
  }),
  step(2, 'toggleHoliday', { day: fc.constantFrom(3, 9, 11, 12, 14, 18) }),
  step(2, 'allow', { who, year: fc.constantFrom(...years), halves: upTo(8), carried: upTo(1) }),
);

async function expectAgreement(model, team) {
  for (const [who, person] of team.people.entries()) {
    for (const year of years) {
      expect(await person.read(`/balance?year=${year}`)).toMatchObject(model.balance(who, year));
    }
    const stored = await readAll(person, '/leave-requests', 50);
    const essence = ({ id, status, days }) => ({ id, status, days });
    const expected = model.requests.filter((request) => request.who === who);
    expect(stored.map(essence).reverse()).toEqual(expected.map(essence));
    const live = stored.filter(isLive).sort((a, b) => a.startDate.localeCompare(b.startDate));
    expect(live.filter((r, i) => i > 0 && r.startDate <= live[i - 1].endDate)).toEqual([]);
  }
}

test('random submits, decisions, cancels, holidays and allowances agree with a model', async () => {
  const server = await startServer();
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 70, size: 'max' }), async (sequence) => {
      const started = await startTeam({}, server);
      const team = { ...started, people: [started.employee, started.colleague] };
      await team.allow(team.employee, 2028, 6);
      const model = new Model();
      for (const next of sequence) {
        seen.add(await steps[next.name](model, team, next));
        await expectAgreement(model, team);
      }
    }),
    { seed: 20270301, numRuns: 30 },
  );
  // The sequences are only worth running if they reach every kind of result.
  expect([...seen].sort()).toEqual([
    'Approved',
    'Cancelled',
    'Rejected',
    'already_decided on deciding',
    'idle',
    'insufficient_balance',
    'insufficient_balance on deciding',
    'no_working_days',
    'overlap',
    'recounted down',
    'recounted up',
    'split',
    'stored',
  ]);
});
