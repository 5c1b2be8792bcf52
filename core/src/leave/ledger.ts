import type { LeaveStatus } from './status';

/** What an admin has set for one person's year. Null is "not set". */
export interface StoredAllowance {
  year: number;
  entitledTenths: number | null;
  laterYearsTenths: number | null;
  carriedTenths: number | null;
}

export interface StoredCarryLimit {
  year: number;
  tenths: number;
}

/** `count` requests of one year, status and kind, with their days summed. */
export interface LeaveTally {
  year: number;
  status: LeaveStatus;
  deductsAnnual: boolean;
  tenths: number;
  /** Without the requests that were wholly given back. */
  count: number;
}

/** Allowances and limits, each in the order of their years. */
export interface Entitlements {
  thisYear: number;
  allowances: readonly StoredAllowance[];
  carryLimits: readonly StoredCarryLimit[];
}

/** All that one person's balances are derived from. Its figures are tenths of a day. */
export interface Ledger extends Entitlements {
  tallies: readonly LeaveTally[];
}

export function ownAllowance({ allowances }: Entitlements, year: number) {
  return allowances.find((allowance) => allowance.year === year);
}

/** The year's own entitled days, or else what the latest earlier allowance passes on. */
export function entitlement(entitlements: Entitlements, year: number) {
  let found: { tenths: number; fromYear: number | null } = { tenths: 0, fromYear: null };
  for (const { year: fromYear, entitledTenths, laterYearsTenths } of entitlements.allowances) {
    if (fromYear > year) break;
    const tenths = fromYear === year ? entitledTenths : (laterYearsTenths ?? entitledTenths);
    if (tenths !== null) found = { tenths, fromYear };
  }
  return found;
}

/** The most that comes into the year by itself: its own limit, or else the latest earlier one. */
export function carryLimitOf(carryLimits: readonly StoredCarryLimit[], year: number) {
  const limit = carryLimits.filter((each) => each.year <= year).at(-1);
  return { tenths: limit?.tenths ?? 0, fromYear: limit?.year ?? null };
}

export function typedCarry(entitlements: Entitlements, year: number): number | null {
  return ownAllowance(entitlements, year)?.carriedTenths ?? null;
}

/** The limit in force: nothing comes from a year that has not ended, or that had no allowance. */
function openLimit({ thisYear, allowances, carryLimits }: Entitlements, year: number): number {
  const firstYear = allowances[0]?.year ?? year;
  return firstYear < year && year <= thisYear ? carryLimitOf(carryLimits, year).tenths : 0;
}

/** The earliest year whose requests can change this year's balance, through what was carried. */
export function firstYearBehind(entitlements: Entitlements, year: number): number {
  let first = year;
  while (typedCarry(entitlements, first) === null && openLimit(entitlements, first) > 0) first -= 1;
  return first;
}

export function annualTenths({ tallies }: Ledger, year: number, status: LeaveStatus): number {
  let sum = 0;
  for (const tally of tallies) {
    if (tally.year === year && tally.status === status && tally.deductsAnnual) sum += tally.tenths;
  }
  return sum;
}

function leftWith(ledger: Ledger, year: number, carried: number): number {
  const spent = annualTenths(ledger, year, 'Approved') + annualTenths(ledger, year, 'Pending');
  return Math.max(0, entitlement(ledger, year).tenths + carried - spent);
}

/** The typed figure, or else what the years before have passed on, each within its limit. */
export function carriedInto(ledger: Ledger, year: number): number {
  const first = firstYearBehind(ledger, year);
  let carried = typedCarry(ledger, first) ?? 0;
  for (let ended = first; ended < year; ended += 1) {
    carried = Math.min(openLimit(ledger, ended + 1), leftWith(ledger, ended, carried));
  }
  return carried;
}

/** Remaining − reserved, not below 0. */
export function leftIn(ledger: Ledger, year: number): number {
  return leftWith(ledger, year, carriedInto(ledger, year));
}

/** What would come into the year if no figure were typed. */
export function automaticCarry(ledger: Ledger, year: number): number {
  return Math.min(openLimit(ledger, year), leftIn(ledger, year - 1));
}
