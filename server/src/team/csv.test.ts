import { addDays } from '@employee-leave/core/calendar-date';
import { wholeMonth } from '@employee-leave/core/calendar-month';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { approve, giveBack, startTeam } from '../testing/organisation';
import { ok } from '../testing/server';

const csvFor = ({ startDate, endDate }) => `/team/leave.csv?from=${startDate}&to=${endDate}`;
const rowsOf = (csv) => csv.split('\r\n').slice(1, -1);

test('a row for each Approved request, leavers included, with its days in the range', async () => {
  const { employee, colleague, superior, change, file } = await startTeam();
  await ok(change(employee, { employeeNo: 'E-1', fullName: 'Ева "Ewa" Nowak, 王' }));
  await ok(change(colleague, { employeeNo: 'E-2' }));
  const trip = await ok(approve(superior, await file(employee, '2027-03-29', '2027-04-06')));
  await ok(giveBack(superior, trip, '2027-04-05'));
  await ok(approve(superior, await file(colleague, '2027-04-07', '2027-04-07', { halfDay: true })));
  await file(colleague, '2027-04-08');
  await ok(change(colleague, { active: false }));

  const { headers, bytes } = await superior.get(csvFor(wholeMonth('2027-04-01')));
  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="leave-2027-04-01-2027-04-30.csv"',
  });
  expect(headers).not.toHaveProperty('content-length');
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeffEmployee number,Name,Department,Leave type,First date,Last date,Working days in range',
    'E-2,Col League,Gates,Annual leave,2027-04-07,2027-04-07,0.5',
    'E-1,"Ева ""Ewa"" Nowak, 王",Gates,Annual leave,2027-03-29,2027-04-06,3',
    '',
  ]);
});

test("users' text never starts a cell as a formula, whichever separator Excel uses", async () => {
  const { admin, annual, employee, superior, change, file } = await startTeam();
  await ok(change(employee, { employeeNo: '-1', fullName: ' =1+1', department: 'A;+B1' }));
  await ok(admin.patch(`/admin/leave-types/${annual.id}`, { name: '@SUM(A1)' }));
  await ok(approve(superior, await file(employee, '2027-03-08')));
  expect(rowsOf(await superior.read(csvFor(wholeMonth('2027-03-01'))))).toEqual([
    "'-1,'=1+1,A;'+B1,'@SUM(A1),2027-03-08,2027-03-08,1",
  ]);
});

const anyYear = fc.record({
  weekendDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 4 }),
  leave: fc.array(
    fc.record({
      gap: fc.nat(40),
      moreDays: fc.oneof(fc.constant(0), fc.nat(45)),
      halfDay: fc.boolean(),
      givenBackDays: fc.nat(4),
      holidayOnDay: fc.nat(20),
    }),
    { minLength: 6, maxLength: 10 },
  ),
});

test("twelve monthly files add up to the year's used days", async () => {
  const { admin, invite, change, leaveForm } = await startTeam();
  const months = Array.from({ length: 12 }, (_, index) =>
    wholeMonth(addDays('2027-01-01', index * 31)),
  );

  const addsUp = fc.asyncProperty(anyYear, async ({ weekendDays, leave }) => {
    const superior = await invite({ role: 'superior' });
    const member = await invite({ superiorId: superior.id, entitledDays: 366 });
    let endDate = '2026-12-20';
    for (const { gap, moreDays, halfDay, givenBackDays, holidayOnDay } of leave) {
      const startDate = addDays(endDate, gap + 1);
      endDate = addDays(startDate, moreDays);
      const details = { userId: member.id, halfDay: halfDay && moreDays === 0 };
      // Refusals, such as for dates without a working day, are part of a year too.
      const { body } = await superior.post(
        '/leave-requests',
        leaveForm(startDate, endDate, details),
      );
      await admin.post('/admin/holidays', {
        date: addDays(startDate, holidayOnDay),
        name: 'Feast',
      });
      if (body.items && givenBackDays > 0) {
        await giveBack(superior, body.items[0], addDays(endDate, 1 - givenBackDays), endDate);
      }
    }
    await ok(change(member, { weekendDays }));

    const files = await Promise.all(months.map((month) => superior.read(csvFor(month))));
    const days = files.flatMap(rowsOf).map((row) => Number(row.split(',').at(-1)));
    const { used } = await member.read('/balance?year=2027');
    expect(used).toBeGreaterThan(0);
    expect(days.reduce((sum, more) => sum + more, 0)).toBe(used);
  });
  await fc.assert(addsUp, { seed: 2027, numRuns: 8 });
});
