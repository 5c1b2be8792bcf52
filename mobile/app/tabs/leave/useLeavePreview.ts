import { yearOf } from '@employee-leave/core/calendar-date';
import { availableDays, checkBalanceToSubmit } from '@employee-leave/core/leave/balance';
import { planLeave, type LeavePart } from '@employee-leave/core/leave/plan';
import type { LeaveDates } from '@employee-leave/core/leave/working-days';
import type { Problem } from '@employee-leave/core/problem';

import { useBalance } from '@/hooks/api/balance';
import { useHolidays, useLeaveTypes } from '@/hooks/api/org';
import { useAsOf } from '@/hooks/api/useAsOf';
import { useAccount } from '@/hooks/auth/account';

/** All that the form's figures depend on. Annual leave can only fall in this year or the next. */
export function useLeaveBasis() {
  const year = yearOf(useAccount().org.today);
  return {
    types: useLeaveTypes(),
    holidays: useHolidays(),
    balances: [useBalance(year), useBalance(year + 1)] as const,
  };
}

export interface PreviewPart extends LeavePart {
  /** For annual leave: what stays available after this request. */
  daysLeft?: number;
}

export interface LeavePreview {
  parts: PreviewPart[];
  problem?: Problem;
  /** The time of a balance that the server has not just confirmed. */
  asOf?: string;
}

/** What the server would make of these dates, worked out on the device with the server's rules. */
export function useLeavePreview(dates: LeaveDates, deductsAnnual: boolean): LeavePreview {
  const { today, weekendDays } = useAccount().org;
  const basis = useLeaveBasis();
  const [thisYear, nextYear] = basis.balances;
  const ages = [useAsOf(thisYear), useAsOf(nextYear)];
  if (!dates.startDate || !dates.endDate || !basis.holidays.data) return { parts: [] };

  const holidays = new Set(basis.holidays.data.map(({ date }) => date));
  const plan = planLeave(dates, { today, weekendDays, holidays, deductsAnnual });
  if (plan.problem) return { parts: [], problem: plan.problem };

  let problem: Problem | undefined;
  let asOf: string | undefined;
  const parts: PreviewPart[] = [];
  for (const part of plan.value) {
    const index = part.year - yearOf(today);
    const balance = deductsAnnual ? basis.balances[index]?.data : undefined;
    asOf ??= balance && ages[index];
    problem ??= balance && checkBalanceToSubmit(part, balance);
    parts.push({ ...part, daysLeft: balance && availableDays(balance) - part.days });
  }
  return { parts, problem, asOf };
}
