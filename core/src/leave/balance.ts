import { formatDays } from '../format';
import type { Problem } from '../problem';
import type { Balance } from '../schemas/leave';
import { fromTenths, sumDays, toTenths } from './days';
import { annualTenths, carriedInto, entitlement, type Ledger } from './ledger';
import type { LeavePart } from './plan';

/** The balance is always derived from the requests, so it cannot drift from them. */
export function deriveBalance(ledger: Ledger, year: number): Balance {
  const entitled = entitlement(ledger, year).tenths;
  const carried = carriedInto(ledger, year);
  const used = annualTenths(ledger, year, 'Approved');
  const counts = { Pending: 0, Approved: 0, Rejected: 0, Cancelled: 0 };
  for (const tally of ledger.tallies) {
    if (tally.year === year) counts[tally.status] += tally.count;
  }
  return {
    year,
    entitledDays: fromTenths(entitled),
    carriedDays: fromTenths(carried),
    used: fromTenths(used),
    remaining: fromTenths(entitled + carried - used),
    reserved: fromTenths(annualTenths(ledger, year, 'Pending')),
    counts: { pending: counts.Pending, approved: counts.Approved, rejected: counts.Rejected },
  };
}

/** What a new request may still take. */
export function availableDays(balance: Pick<Balance, 'remaining' | 'reserved'>): number {
  return sumDays(balance.remaining, -balance.reserved);
}

function insufficient(cause: string): Problem {
  return { code: 'insufficient_balance', message: `Insufficient balance: ${cause}` };
}

/** `ownerName` is for leave that is recorded for someone else. */
export function checkBalanceToSubmit(
  part: LeavePart,
  balance: Balance,
  ownerName?: string,
): Problem | undefined {
  const available = availableDays(balance);
  if (part.days <= available) return undefined;
  const has = ownerName ? `${ownerName} has` : 'you have';
  return insufficient(
    balance.entitledDays + balance.carriedDays === 0
      ? `${has} no allowance for ${part.year}`
      : `this needs ${formatDays(part.days)} in ${part.year} and ${has} ${formatDays(available)} available`,
  );
}

/**
 * Checks the parts of an annual request in turn, since leave in a year that has ended also lowers
 * what that year carried. It cannot take days that were carried and have been spent since.
 */
export function checkLedgerToSubmit(
  parts: readonly LeavePart[],
  ledger: Ledger,
  ownerName?: string,
): Problem | undefined {
  let after = ledger;
  for (const part of parts) {
    const problem = checkBalanceToSubmit(part, deriveBalance(after, part.year), ownerName);
    if (problem) return problem;
    const { year, days } = part;
    const tally = { year, status: 'Pending', deductsAnnual: true, count: 1 } as const;
    after = { ...after, tallies: [...after.tallies, { ...tally, tenths: toTenths(days) }] };
  }
  const { thisYear } = ledger;
  const availableIn = (state: Ledger) => availableDays(deriveBalance(state, thisYear));
  const overdrawn = sumDays(Math.min(0, availableIn(ledger)), -availableIn(after));
  if (overdrawn <= 0) return undefined;
  return insufficient(
    `this needs ${formatDays(overdrawn)} already carried into ${thisYear} and taken or requested there`,
  );
}

/** Reserved days do not count here, or a request would block itself. */
export function checkBalanceToApprove(days: number, balance: Balance): Problem | undefined {
  if (days <= balance.remaining) return undefined;
  return { code: 'insufficient_balance', message: 'Insufficient balance' };
}
