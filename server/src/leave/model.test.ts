import fc from 'fast-check';
import { expect, test } from 'vitest';

import { approve, cancel, giveBack, reject, startTeam } from '../testing/organisation';
import { ok, readAll, startServer } from '../testing/server';
import { exact, heldDates, isLive, Model, years } from './testing/model';

const calendar = Array.from({ length: 28 }, (_, day) =>
  new Date(Date.UTC(2027, 11, 20 + day)).toISOString().slice(0, 10),
);

function startNewWeeks(model, people) {
  for (const request of model.requests) {
    if (!people.includes(request.who) || request.dates[0] <= model.today) continue;
    request.week = model.weekOf(request.who);
  }
  return model.recount() ? 'recounted for a week' : 'idle';
}

const steps = {
  async submit(model, team, { who, by, day, length, annual }) {
    const halfDay = length === 0;
    const all = calendar.slice(day, day + Math.max(length, 1));
    const status = by === 'superior' ? 'Approved' : 'Pending';
    const common = { who, annual, halfDay, status, week: model.weekOf(who) };
    const parts = years
      .map((year) => ({
        ...common,
        year,
        dates: all.filter((d) => d.startsWith(year)),
        returned: [],
      }))
      .map((part) => ({ ...part, days: model.count(part) }))
      .filter(({ days }) => days > 0);
    const owner = team.people[who];
    const rest = { halfDay, leaveTypeId: (annual ? team.annual : team.sick).id };
    const { body } = await team.record(team[by] ?? owner, owner, all[0], all.at(-1), rest);
    const tooLate = by === 'owner' && annual && all[0] < model.today;
    expect(body.code).toBe(tooLate ? 'date_out_of_range' : model.refusalOf(parts));
    if (body.code) return body.message.includes('already carried') ? 'spent twice' : body.code;
    expect(body.items).toHaveLength(parts.length);
    model.requests.push(...parts.map((part, index) => ({ ...part, id: body.items[index].id })));
    return parts.length > 1 ? 'split' : `stored by ${by}`;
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

  async giveBack(model, team, { index, skip, length }) {
    const approved = model.requests.filter(({ status }) => status === 'Approved');
    const request = approved[index % approved.length];
    if (!request) return 'idle';
    const dates = request.dates.slice(skip % request.dates.length).slice(0, length + 1);
    const isRepeat = dates.every((date) => request.returned.includes(date));
    const { body } = await giveBack(team.superior, request, dates[0], dates.at(-1));
    expect(body.code).toBe(isRepeat ? 'already_decided' : undefined);
    if (isRepeat) return 'given back before';
    request.returned.push(...dates);
    if (request.days > 0 && model.count(request) === 0) request.returned = [...request.dates];
    model.recount();
    return heldDates(request).length > 0 ? 'partly given back' : 'wholly given back';
  },

  async toggleHoliday(model, team, { day }) {
    const date = calendar[day];
    const id = model.holidays.get(date);
    if (model.holidays.delete(date)) await ok(team.admin.delete(`/admin/holidays/${id}`));
    else model.holidays.set(date, (await team.addHoliday(date)).id);
    return model.recount() ? `recounted ${id ? 'up' : 'down'}` : 'idle';
  },

  async changeWeek(model, team, { who, week }) {
    await ok(team.change(team.people[who], week));
    model.weeks[who] = week;
    return startNewWeeks(model, [who]);
  },

  async changeOrgWeekend(model, team, { weekendDays }) {
    await ok(team.admin.patch('/admin/org', { weekendDays }));
    model.orgWeekend = weekendDays;
    return startNewWeeks(model, [0, 1]);
  },

  async allow(model, team, { who, year, figures }) {
    await ok(team.admin.put(`/admin/users/${team.people[who].id}/allowances/${year}`, figures));
    model.allowances[who][year] = { ...model.allowances[who][year], ...figures };
    return 'idle';
  },

  async limitCarry(model, team, { year, days }) {
    await team.limitCarry(year, days);
    model.limits[year] = days;
    return 'idle';
  },

  async wait(model, team, { days }) {
    model.today = calendar[Math.min(calendar.indexOf(model.today) + days, 21)];
    team.server.setTime(`${model.today}T09:00:00Z`);
    return 'idle';
  },
};

const upTo = (max) => fc.noBias(fc.nat(max));
const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));
const daysUpTo = (max) => upTo(max * 10).map((tenths) => tenths / 10);
const step = (weight, name, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});
const who = oneOf(0, 0, 1);
const weekends = [[6, 0], [1, 2, 3], [0]];
const anyStep = fc.oneof(
  step(10, 'submit', {
    who,
    by: oneOf('owner', 'owner', 'superior', 'admin'),
    day: upTo(27),
    length: upTo(7),
    annual: upTo(4).map(Boolean),
  }),
  step(5, 'end', {
    index: upTo(3),
    status: oneOf('Approved', 'Approved', 'Rejected', 'Cancelled'),
  }),
  step(4, 'giveBack', { index: upTo(5), skip: upTo(4), length: upTo(3) }),
  step(3, 'toggleHoliday', { day: oneOf(3, 9, 11, 14, 18) }),
  step(2, 'changeWeek', {
    who,
    week: fc.record({ weekendDays: oneOf(null, ...weekends), worksHolidays: fc.boolean() }),
  }),
  step(1, 'changeOrgWeekend', { weekendDays: oneOf(...weekends) }),
  step(4, 'allow', {
    who,
    year: oneOf(2026, 2027, 2028, 2028),
    figures: fc.record(
      {
        entitledDays: daysUpTo(5),
        laterYearsDays: fc.option(daysUpTo(5)),
        carriedDays: fc.oneof(fc.constant(null), fc.constant(null), daysUpTo(3)),
      },
      { requiredKeys: [] },
    ),
  }),
  step(2, 'limitCarry', { year: oneOf(2027, 2028, 2029), days: daysUpTo(12) }),
  step(3, 'wait', { days: oneOf(3, 6, 9) }),
);

// Two sequences that chance seldom finds.
const approvingAfterCut = [
  { name: 'submit', who: 0, by: 'owner', day: 0, length: 3, annual: true },
  { name: 'allow', who: 0, year: 2027, figures: { entitledDays: 2.9 } },
  { name: 'end', index: 0, status: 'Approved' },
];
const spendingTwice = [
  { name: 'limitCarry', year: 2028, days: 12 },
  { name: 'allow', who: 0, year: 2028, figures: { entitledDays: 0 } },
  { name: 'wait', days: 15 },
  { name: 'submit', who: 0, by: 'owner', day: 14, length: 12, annual: true },
  { name: 'submit', who: 0, by: 'superior', day: 0, length: 3, annual: true },
  { name: 'submit', who: 0, by: 'admin', day: 0, length: 2, annual: true },
];

async function expectBalancesToAgree(model, person, who) {
  const [old, next] = await Promise.all(
    [2027, 2028].map((year) => person.read(`/balance/statement?year=${year}`)),
  );
  for (const lines of [old, next]) {
    const { year, entitledDays, carriedDays, taken, booked, reserved, requests } = lines;
    expect(lines).toMatchObject(model.balance(who, year));
    expect(exact(entitledDays + carriedDays - taken - booked - reserved)).toBe(lines.available);
    expect(requests.reduce((sum, { days }) => sum + days, 0)).toBe(taken + booked + reserved);
  }
  expect(next).toMatchObject(await person.read('/balance?year=2028'));
  if (next.carriedIsTyped) return;
  // Each day that the old year left is either carried or lapses, and only once the year has ended.
  const { carries, lapses, yearEnded } = old.carryOut;
  expect(exact(carries + lapses)).toBe(Math.max(0, old.available));
  expect(next.carriedDays).toBe(yearEnded ? carries : 0);
}

async function expectRequestsToAgree(model, person, who) {
  const stored = await readAll(person, '/leave-requests', 50);
  const expected = model.requests.filter((request) => request.who === who);
  expect(stored.reverse()).toMatchObject(
    expected.map(({ id, status, days }) => ({ id, status, days })),
  );
  const covers = (date) => (range) => range.startDate <= date && date <= range.endDate;
  const holders = (date) =>
    stored.filter((r) => isLive(r) && covers(date)(r) && !r.givenBackDates.some(covers(date)));
  const held = calendar.flatMap((date) => holders(date).map(() => date));
  expect(held).toEqual([...new Set(expected.filter(isLive).flatMap(heldDates))].sort());
}

test('a random December and January agree with a model, and no day is counted twice', async () => {
  const server = await startServer();
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 90, size: 'max' }), async (sequence) => {
      const model = new Model();
      server.setTime(`${model.today}T09:00:00Z`);
      const started = await startTeam({}, server);
      const team = { ...started, people: [started.employee, started.colleague] };
      for (const next of sequence) {
        seen.add(await steps[next.name](model, team, next));
        for (const [who, person] of team.people.entries()) {
          await expectBalancesToAgree(model, person, who);
          await expectRequestsToAgree(model, person, who);
        }
      }
    }),
    { seed: 20270301, numRuns: 16, examples: [[spendingTwice], [approvingAfterCut]] },
  );
  // The sequences are only worth running if they reach every kind of result.
  expect([...seen].sort()).toEqual([
    'Approved',
    'Cancelled',
    'Rejected',
    'already_decided on deciding',
    'date_out_of_range',
    'given back before',
    'idle',
    'insufficient_balance',
    'insufficient_balance on deciding',
    'no_working_days',
    'overlap',
    'partly given back',
    'recounted down',
    'recounted for a week',
    'recounted up',
    'spent twice',
    'split',
    'stored by admin',
    'stored by owner',
    'stored by superior',
    'wholly given back',
  ]);
});
