import { addDays } from '@employee-leave/core/calendar-date';
import { describe, expect, test } from 'vitest';

import { startSite } from './operations/testing/site';
import { takingTurns } from './testing/database';
import {
  answer,
  approve,
  cancel,
  giveBack,
  idsOf,
  offer,
  reject,
  startTeam,
} from './testing/organisation';
import { ok, startServer, tally } from './testing/server';

const fifty = (call) => Array.from({ length: 50 }, (_, index) => call(index));
const monday = (week) => addDays('2027-03-08', week * 7);

describe.for([
  ['one process', async () => startTeam({}, await startServer(await takingTurns()))],
  ['two processes', () => startSite({ processes: 2 })],
])('in %s', ([, start]) => {
  test('50 simultaneous submits never overspend', async () => {
    const { employee, ask } = await start();
    const submits = fifty((index) => ask(employee, addDays(monday(index >> 1), index % 2)));
    expect(await tally(submits)).toEqual({ 201: 12, '422 insufficient_balance': 38 });
    expect(await employee.read('/balance')).toMatchObject({ remaining: 12, reserved: 12 });
  });

  test('50 simultaneous submits never overlap', async () => {
    const { employee, ask } = await start();
    const submits = fifty((index) =>
      ask(employee, addDays('2027-03-12', -(index % 5)), '2027-03-12'),
    );
    expect(await tally(submits)).toEqual({ 201: 1, '409 overlap': 49 });
  });

  test('50 simultaneous approvals, rejections and cancels end a request once', async () => {
    const { employee, superior, file } = await start();
    const request = await file(employee, '2027-03-08', '2027-03-12');
    const calls = fifty((i) =>
      i % 3 ? [approve, reject][i % 2](superior, request) : cancel(employee, request),
    );
    expect(await tally(calls)).toEqual({ 200: 1, '409 already_decided': 49 });
    const winner = (await Promise.all(calls)).find(({ status }) => status === 200);
    const caller = winner.body.status === 'Cancelled' ? employee : superior;
    expect(await caller.read(`/leave-requests/${request.id}`)).toEqual(winner.body);
    expect(await employee.read(`/leave-requests/${request.id}`)).toEqual({
      ...winner.body,
      unseen: winner.body.status !== 'Cancelled',
      canGiveBack: false,
    });
  });

  test('simultaneous approvals stop at an allowance that was cut', async () => {
    const { employee, superior, allow, file } = await start();
    const requests = [];
    for (let week = 0; week < 12; week += 1) requests.push(await file(employee, monday(week)));
    await allow(employee, 2027, 1);
    expect(await tally(requests.map((request) => approve(superior, request)))).toEqual({
      200: 1,
      '422 insufficient_balance': 11,
    });
  });

  test('50 simultaneous give-backs return each date once', async () => {
    const { admin, employee, superior, file } = await start();
    const request = await ok(approve(superior, await file(employee, '2027-03-08', '2027-03-12')));
    const calls = fifty((i) =>
      giveBack(i % 3 ? superior : admin, request, addDays(monday(0), i % 4)),
    );
    expect(await tally(calls)).toEqual({ 200: 4, '409 already_decided': 46 });
    const { days, givenBackDays, timeline } = await employee.read(`/leave-requests/${request.id}`);
    expect([days, givenBackDays, timeline.length]).toEqual([1, 4, 6]);
  });

  test('50 simultaneous records and submits never overlap', async () => {
    const { admin, employee, superior, record } = await start();
    const calls = fifty((i) => record([employee, superior, admin][i % 3], employee, monday(i % 5)));
    expect(await tally(calls)).toEqual({ 201: 5, '409 overlap': 45 });
  });

  test('simultaneous leave in the old year and the new spends a carried day once', async () => {
    const { employee, superior, allow, limitCarry, record } = await start();
    await allow(employee, 2026, 5);
    await allow(employee, 2027, 2);
    await limitCarry(2027, 5);
    const calls = fifty((i) =>
      record(superior, employee, addDays(monday(i % 2 ? -20 - (i >> 1) : i >> 1), 1)),
    );
    expect(await tally(calls)).toEqual({ 201: 7, '422 insufficient_balance': 43 });
    expect((await employee.read('/balance?year=2027')).remaining).toBe(0);
  });

  test('50 simultaneous exchanges for one shift leave one open', async () => {
    const { employee, colleague, addShift } = await start();
    const wanted = await addShift(colleague, '2027-03-05T08:00:00Z');
    const own = await Promise.all(fifty((week) => addShift(employee, `${monday(week)}T08:00:00Z`)));
    // The shift is asked for by half of them and offered by the rest.
    const calls = fifty((i) =>
      i % 2 ? offer(employee, own[i], wanted) : offer(colleague, wanted, own[i]),
    );
    const counts = await tally(calls);
    expect(counts).toEqual({
      201: 1,
      '409 shift_in_exchange colleagueShiftId': expect.any(Number),
      '409 shift_in_exchange requesterShiftId': expect.any(Number),
    });
  });

  test('50 simultaneous approvals of an exchange swap once', async () => {
    const { employee, colleague, superior, addShift } = await start();
    const given = await addShift(employee, '2027-03-08T08:00:00Z');
    const taken = await addShift(colleague, '2027-03-09T08:00:00Z');
    const exchange = await ok(offer(employee, given, taken));
    await ok(answer(colleague, exchange));
    const approvals = fifty(() => approve(superior, exchange));
    expect(await tally(approvals)).toEqual({ 200: 1, '409 already_decided': 49 });
    expect(idsOf(await employee.read('/guard-shifts'))).toEqual([taken.id]);
    expect(idsOf(await colleague.read('/guard-shifts'))).toEqual([given.id]);
  });

  test('50 simultaneous assignments give one person one shift at a time', async () => {
    const { admin, employee, shiftForm } = await start();
    const form = shiftForm(employee, '2027-03-08T08:00:00Z');
    const assignments = fifty(() => admin.post('/admin/guard-shifts', form));
    expect(await tally(assignments)).toEqual({ 201: 1, '409 shift_clash': 49 });
  });
});
