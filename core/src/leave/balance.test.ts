import fc from 'fast-check';
import { expect, test } from 'vitest';

import { holds } from '../testing/properties';
import {
  availableDays,
  checkBalanceToApprove,
  checkBalanceToSubmit,
  deriveBalance,
} from './balance';
import { leaveStatuses } from './status';

const annual = (status, days) => ({
  year: 2027,
  status,
  tenths: days * 10,
  deductsAnnual: true,
  count: 1,
});
const derive = (allowances, tallies) =>
  deriveBalance({ thisYear: 2027, carryLimits: [], allowances, tallies }, 2027);
const allowance = (days, carriedTenths = null) => ({
  year: 2027,
  entitledTenths: days * 10,
  laterYearsTenths: null,
  carriedTenths,
});
const balanceOf = (entitledDays, ...tallies) => derive([allowance(entitledDays)], tallies);
const part = (days) => ({ year: 2027, startDate: '2027-03-08', endDate: '2027-03-19', days });

test('pending days are reserved, and approved days are used', () => {
  expect(balanceOf(12, annual('Pending', 5))).toMatchObject({ remaining: 12, reserved: 5 });
  expect(balanceOf(12, annual('Approved', 5))).toMatchObject({ remaining: 7, reserved: 0 });
});

test('every request is counted, but only live annual leave takes days', () => {
  const balance = derive(
    [allowance(12, 25)],
    [
      { ...annual('Approved', 3.5), count: 2 },
      { ...annual('Approved', 4), deductsAnnual: false },
      { ...annual('Pending', 2), deductsAnnual: false },
      annual('Pending', 0.5),
      annual('Rejected', 6),
      annual('Cancelled', 7),
    ],
  );
  expect(balance).toEqual({
    year: 2027,
    entitledDays: 12,
    carriedDays: 2.5,
    used: 3.5,
    remaining: 11,
    reserved: 0.5,
    counts: { pending: 2, approved: 3, rejected: 1 },
  });
});

test('an allowance cut below the days used gives a negative balance', () => {
  expect(balanceOf(3, annual('Approved', 5)).remaining).toBe(-2);
});

test('a new request may take what is not reserved, and not half a day more', () => {
  const balance = balanceOf(12, annual('Approved', 5), annual('Pending', 5));
  expect(checkBalanceToSubmit(part(2), balance)).toBeUndefined();
  expect(checkBalanceToSubmit(part(2.5), balance)).toEqual({
    code: 'insufficient_balance',
    message: 'Insufficient balance: this needs 2.5 days in 2027 and you have 2 days available',
  });
});

test('a year without an allowance has no days, and the refusal names it', () => {
  expect(checkBalanceToSubmit(part(0.5), derive([], [])).message).toBe(
    'Insufficient balance: you have no allowance for 2027',
  );
});

test('approval compares with the remaining days, so a request never blocks itself', () => {
  expect(checkBalanceToApprove(5, balanceOf(5, annual('Pending', 5)))).toBeUndefined();
  expect(checkBalanceToApprove(5, balanceOf(4.5, annual('Pending', 5)))).toEqual({
    code: 'insufficient_balance',
    message: 'Insufficient balance',
  });
});

test('requests that pass the submit check never overspend, and can all be approved', () => {
  const halfDays = (max) => fc.integer({ min: 1, max: max * 2 }).map((halves) => halves / 2);
  const attempts = fc.array(fc.tuple(fc.constantFrom(...leaveStatuses), halfDays(8)));
  holds(
    fc.property(halfDays(25), attempts, (entitled, requests) => {
      const stored = [];
      for (const [status, days] of requests) {
        const refused = checkBalanceToSubmit(part(days), balanceOf(entitled, ...stored));
        if (!refused) stored.push(annual(status, days));
      }
      expect(availableDays(balanceOf(entitled, ...stored))).toBeGreaterThanOrEqual(0);
      for (const request of stored.filter(({ status }) => status === 'Pending')) {
        expect(
          checkBalanceToApprove(request.tenths / 10, balanceOf(entitled, ...stored)),
        ).toBeUndefined();
        request.status = 'Approved';
      }
      const { used, remaining, reserved } = balanceOf(entitled, ...stored);
      expect([used + remaining, reserved]).toEqual([entitled, 0]);
    }),
  );
});
