import { wholeYear, type CalendarDate } from '../calendar-date';
import type { LeaveAllowance } from '../schemas/allowance';
import type { BalanceStatement } from '../schemas/statement';
import { availableDays, deriveBalance } from './balance';
import { chargedDays, type MarkedLeave } from './day-marks';
import { fromTenths, sumDays } from './days';
import {
  automaticCarry,
  carryLimitOf,
  entitlement,
  leftIn,
  ownAllowance,
  typedCarry,
  type Ledger,
} from './ledger';

/** A year's allowance as the admin sees it. The ledger must also cover the year before. */
export function deriveAllowance(ledger: Ledger, year: number): Omit<LeaveAllowance, 'userId'> {
  const { entitledDays, carriedDays, remaining, reserved } = deriveBalance(ledger, year);
  const laterYears = ownAllowance(ledger, year)?.laterYearsTenths ?? null;
  const typed = typedCarry(ledger, year);
  const previousYearLeft = leftIn(ledger, year - 1);
  return {
    year,
    entitledDays,
    laterYearsDays: laterYears === null ? entitledDays : fromTenths(laterYears),
    carriedDays,
    entitledFromYear: entitlement(ledger, year).fromYear,
    laterYearsIsSet: laterYears !== null,
    carriedIsTyped: typed !== null,
    automaticCarriedDays: fromTenths(automaticCarry(ledger, year)),
    previousYearLeft: fromTenths(previousYearLeft),
    carriedTooHigh: typed !== null && typed > previousYearLeft,
    remaining,
    reserved,
  };
}

/** What the year passed on to the next or, until it has ended, would pass on as things stand. */
function deriveCarryOut(ledger: Ledger, year: number): BalanceStatement['carryOut'] {
  const limit = carryLimitOf(ledger.carryLimits, year + 1).tenths;
  const left = leftIn(ledger, year);
  const typed = typedCarry(ledger, year + 1);
  const carries = typed ?? Math.min(limit, left);
  return {
    limit: fromTenths(limit),
    carries: fromTenths(carries),
    lapses: fromTenths(Math.max(0, left - carries)),
    yearEnded: year < ledger.thisYear,
    isTyped: typed !== null,
  };
}

/** The Balance screen's figures. `approved` is the year's approved annual leave. */
export function deriveStatement(
  ledger: Ledger,
  year: number,
  approved: readonly (MarkedLeave & { halfDay: boolean })[],
  today: CalendarDate,
): Omit<BalanceStatement, 'requests' | 'changes'> {
  const balance = deriveBalance(ledger, year);
  const untilToday = { ...wholeYear(year), endDate: today };
  const taken = sumDays(...approved.map((leave) => chargedDays(leave, untilToday)));
  return {
    ...balance,
    taken,
    booked: sumDays(balance.used, -taken),
    available: availableDays(balance),
    entitledFromYear: entitlement(ledger, year).fromYear,
    carriedIsTyped: typedCarry(ledger, year) !== null,
    carryOut: deriveCarryOut(ledger, year),
  };
}
