import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyCalendar, anyDate, holds } from '../testing/properties';
import { allowedLeaveDates, planLeave } from './plan';

function plan(startDate, endDate, { halfDay = false, ...context } = {}) {
  const usual = { today: '2027-03-10', deductsAnnual: true, weekendDays: [6, 0] };
  return planLeave({ startDate, endDate, halfDay }, { ...usual, holidays: new Set(), ...context });
}

test('annual leave may start today, but not yesterday', () => {
  expect(plan('2027-03-10', '2027-03-12')).toEqual({
    value: [{ year: 2027, startDate: '2027-03-10', endDate: '2027-03-12', days: 3 }],
  });
  expect(plan('2027-03-09', '2027-03-12').problem).toEqual({
    code: 'date_out_of_range',
    message: 'Annual leave cannot start in the past',
    field: 'startDate',
  });
});

test('other leave may start 30 days ago, but not 31', () => {
  const sick = { deductsAnnual: false };
  expect(plan('2027-02-08', '2027-02-08', sick).value).toMatchObject([{ days: 1 }]);
  expect(plan('2027-02-07', '2027-02-08', sick).problem).toEqual({
    code: 'date_out_of_range',
    message: 'Leave can start at most 30 days in the past',
    field: 'startDate',
  });
});

test('leave ends by the last day of next year', () => {
  expect(plan('2028-12-29', '2028-12-31').value).toMatchObject([{ days: 1 }]);
  for (const endDate of ['2029-01-01', '9999-12-31']) {
    expect(plan('2028-12-29', endDate).problem).toEqual({
      code: 'date_out_of_range',
      message: 'Leave must end by 31 December 2028',
      field: 'endDate',
    });
  }
});

test('backdated leave in January can touch three years', () => {
  const { value } = plan('2026-12-31', '2028-01-03', { today: '2027-01-05', deductsAnnual: false });
  expect(value).toEqual([
    { year: 2026, startDate: '2026-12-31', endDate: '2026-12-31', days: 1 },
    { year: 2027, startDate: '2027-01-01', endDate: '2027-12-31', days: 261 },
    { year: 2028, startDate: '2028-01-01', endDate: '2028-01-03', days: 1 },
  ]);
});

test('an end before the start, or half of several days, is refused at its field', () => {
  expect(plan('2027-03-12', '2027-03-11').problem).toMatchObject({
    code: 'invalid',
    field: 'endDate',
  });
  expect(plan('2027-03-11', '2027-03-12', { halfDay: true }).problem).toMatchObject({
    code: 'invalid',
    field: 'halfDay',
  });
});

test('dates without a working day are refused', () => {
  expect(plan('2027-03-13', '2027-03-14').problem).toEqual({
    code: 'no_working_days',
    message: 'Selected dates contain no working days',
  });
});

test('the range that the date pickers offer is the range that a plan accepts', () => {
  const context = fc.record({ today: anyDate, deductsAnnual: fc.boolean() });
  holds(
    fc.property(anyDate, context, anyCalendar, (date, { today, deductsAnnual }, calendar) => {
      const { startDate, endDate } = allowedLeaveDates(today, deductsAnnual);
      const { problem } = plan(date, date, { today, deductsAnnual, ...calendar });
      expect(problem?.code === 'date_out_of_range').toBe(date < startDate || date > endDate);
    }),
  );
});
