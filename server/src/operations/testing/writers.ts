import { addDays } from '@employee-leave/core/calendar-date';
import { expect } from 'vitest';

import { answer, approve, cancel, idsOf, offer } from '../../testing/organisation';
import { ok, readAll } from '../../testing/server';

/** Files leave over New Year and cancels both parts, again and again. */
async function leaveWriter({ invite, superior, allow, ask }) {
  const member = await invite({ superiorId: superior.id, entitledDays: 12 });
  await allow(member, 2028, 12);
  const acknowledged = new Map();
  let serial = 0;

  return {
    async write() {
      for (const part of (await member.read('/leave-requests?status=Pending')).items) {
        await ok(cancel(member, part));
        acknowledged.set(part.id, /Cancelled/);
      }
      const reason = `Trip ${++serial}`;
      const { items } = await ok(ask(member, '2027-12-30', '2028-01-04', { reason }));
      for (const { id } of items) acknowledged.set(id, /Pending|Cancelled/);
    },
    snapshot: () => new Map(acknowledged),
    async check(reader, expected) {
      const stored = await readAll(reader(member.token), '/leave-requests', 200);
      const statuses = new Map(stored.map(({ id, status }) => [id, status]));
      for (const [id, status] of expected) expect(statuses.get(id)).toMatch(status);
      const tripsFrom = (date) =>
        stored
          .filter((part) => part.startDate === date)
          .map((part) => part.reason)
          .sort();
      expect(tripsFrom('2028-01-01')).toEqual(tripsFrom('2027-12-30'));
    },
  };
}

/** Has two guards swap the same two shifts back and forth. */
async function swapWriter({ invite, superior, addShift }, index) {
  const [one, other] = [await invite({ superiorId: superior.id }), await invite()];
  const date = addDays('2027-06-01', index);
  const shifts = [
    await addShift(one, `${date}T06:00:00Z`),
    await addShift(other, `${date}T14:00:00Z`),
  ];
  const acknowledged = new Map();

  // Takes whichever step is next, since a step that was never answered may have been stored.
  async function step() {
    const { items } = await one.read('/guard-exchanges?limit=1');
    if (items[0]?.status === 'AwaitingColleague') return ok(answer(other, items[0]));
    if (items[0]?.status === 'AwaitingApproval') return ok(approve(superior, items[0]));
    const [own] = (await one.read('/guard-shifts')).items;
    return ok(
      offer(
        one,
        own,
        shifts.find(({ id }) => id !== own.id),
      ),
    );
  }
  const stages = ['AwaitingColleague', 'AwaitingApproval', 'Approved'];

  return {
    async write() {
      const { id, status } = await step();
      acknowledged.set(id, status);
    },
    snapshot: () => new Map(acknowledged),
    async check(reader, expected) {
      const stored = await readAll(reader(one.token), '/guard-exchanges', 200);
      const statuses = new Map(stored.map(({ id, status }) => [id, status]));
      for (const [id, status] of expected) {
        expect(stages.slice(stages.indexOf(status))).toContain(statuses.get(id));
      }
      const swaps = stored.filter(({ status }) => status === 'Approved').length;
      const held = async ({ token }) => idsOf(await reader(token).read('/guard-shifts'));
      expect([await held(one), await held(other)]).toEqual([
        [shifts[swaps % 2].id],
        [shifts[1 - (swaps % 2)].id],
      ]);
    },
  };
}

/** Users who keep making the writes that span several rows, and remember each one that was answered. */
export async function startWriters(team) {
  const writers = await Promise.all(
    [0, 1, 2, 3].map((index) => (index ? swapWriter : leaveWriter)(team, index)),
  );
  let writes = 0;

  return {
    count: () => writes,
    /** Each writes until told to stop or until a call fails. Gives those failures. */
    async work(isOver = () => false) {
      const results = await Promise.allSettled(
        writers.map(async (writer) => {
          for (; !isOver(); writes += 1) await writer.write();
        }),
      );
      return results.flatMap(({ reason }) => reason?.message ?? []);
    },
    /** Gives a check that a server holds all that was answered so far, and nothing half done. */
    checkpoint() {
      const snapshots = writers.map((writer) => writer.snapshot());
      return (reader) =>
        Promise.all(writers.map((writer, i) => writer.check(reader, snapshots[i])));
    },
  };
}
