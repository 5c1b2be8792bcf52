import { formatDays } from '../format';
import type { Problem } from '../problem';
import type { Balance } from '../schemas/leave';
import type { LeavePart } from './plan';
import type { LeaveStatus } from './status';

export interface Allowance {
  entitledDays: number;
  carriedDays: number;
}

/** `count` requests of one status and kind, with their days summed. */
export interface LeaveTally {
  status: LeaveStatus;
  deductsAnnual: boolean;
  days: number;
  count: number;
}

/** The balance is always derived from the year's requests, so it cannot drift from them. */
export function deriveBalance(
  year: number,
  allowance: Allowance | undefined,
  tallies: readonly LeaveTally[],
): Balance {
  const { entitledDays = 0, carriedDays = 0 } = allowance ?? {};
  const days = { Pending: 0, Approved: 0, Rejected: 0, Cancelled: 0 };
  const counts = { ...days };
  for (const tally of tallies) {
    counts[tally.status] += tally.count;
    if (tally.deductsAnnual) days[tally.status] += tally.days;
  }
  return {
    year,
    entitledDays,
    carriedDays,
    used: days.Approved,
    remaining: entitledDays + carriedDays - days.Approved,
    reserved: days.Pending,
    counts: { pending: counts.Pending, approved: counts.Approved, rejected: counts.Rejected },
  };
}

/** What a new request may still take. */
export function availableDays(balance: Balance): number {
  return balance.remaining - balance.reserved;
}

export function checkBalanceToSubmit(part: LeavePart, balance: Balance): Problem | undefined {
  const available = availableDays(balance);
  if (part.days <= available) return undefined;
  const cause =
    balance.entitledDays + balance.carriedDays === 0
      ? `you have no allowance for ${part.year}`
      : `this needs ${formatDays(part.days)} in ${part.year} and you have ${formatDays(available)} available`;
  return { code: 'insufficient_balance', message: `Insufficient balance: ${cause}` };
}

/** Reserved days do not count here, or a request would block itself. */
export function checkBalanceToApprove(days: number, balance: Balance): Problem | undefined {
  if (days <= balance.remaining) return undefined;
  return { code: 'insufficient_balance', message: 'Insufficient balance' };
}
