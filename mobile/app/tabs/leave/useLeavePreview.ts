import { yearOf } from '@employee-leave/core/calendar-date';
import { availableDays, checkBalanceToSubmit } from '@employee-leave/core/leave/balance';
import { sumDays } from '@employee-leave/core/leave/days';
import { planLeave, type LeavePart } from '@employee-leave/core/leave/plan';
import {
  freeDates,
  workWeekOf,
  type FreeDates,
  type LeaveDates,
} from '@employee-leave/core/leave/working-days';
import type { Problem } from '@employee-leave/core/problem';
import type { PersonDetails } from '@employee-leave/core/schemas/people';
import { useState } from 'react';

import { useBalance } from '@/hooks/api/balance';
import { useOffline } from '@/hooks/api/connection';
import { useHolidays } from '@/hooks/api/org';
import { useAsOf } from '@/hooks/api/useAsOf';
import { useAccount } from '@/hooks/auth/account';

export interface PreviewPart extends LeavePart {
  /** For annual leave: what stays available after this request. */
  daysLeft?: number;
}

export interface LeavePreview {
  parts: PreviewPart[];
  /** The picked dates that cost nothing. */
  free: FreeDates[];
  problem?: Problem;
  /** The time of a balance that the server has not just confirmed. */
  asOf?: string;
  /** The count then takes holidays for working days. */
  holidaysMissing: boolean;
  /** Set when the leave uses days of last year that this year has already carried over. */
  carriedDaysAtRisk?: number;
}

interface Options {
  deductsAnnual: boolean;
  /** Whose leave it is, unless one's own. */
  recordedFor?: PersonDetails;
  /** The request is on its way or may be stored, so a new balance could already include it. */
  sent: boolean;
}

/** A year's balance as it was before the request was sent. */
function useBalanceBefore(year: number, { recordedFor, sent }: Options, enabled = true) {
  const query = useBalance(year, recordedFor?.id, { enabled });
  const [balance, keep] = useState(query.data);
  if (!sent && balance !== query.data) keep(query.data);
  return { year, balance, asOf: useAsOf(query) };
}

/** What the server would make of these dates, worked out on the device with the server's rules. */
export function useLeavePreview(dates: LeaveDates, options: Options): LeavePreview {
  const { deductsAnnual, recordedFor } = options;
  const { me, org } = useAccount();
  const { today } = org;
  const recorded = !!recordedFor;
  const balances = [
    // Only recorded annual leave can fall in last year.
    useBalanceBefore(yearOf(today) - 1, options, recorded),
    useBalanceBefore(yearOf(today), options),
    useBalanceBefore(yearOf(today) + 1, options),
  ];
  const week = workWeekOf(recordedFor ?? me, org);
  const holidays = useHolidays();
  const gaveUp = useOffline() || holidays.isError;
  const holidaysUnknown = !holidays.data && !week.worksHolidays;
  const preview: LeavePreview = { parts: [], free: [], holidaysMissing: holidaysUnknown && gaveUp };
  if (!dates.startDate || !dates.endDate || (holidaysUnknown && !gaveUp)) return preview;

  const calendar = {
    ...week,
    holidays: new Map(holidays.data?.map(({ date, name }) => [date, name])),
  };
  const plan = planLeave(dates, { ...calendar, today, deductsAnnual, recorded });
  preview.problem = plan.problem;
  if (plan.problem && plan.problem.code !== 'no_working_days') return preview;

  preview.free = freeDates(dates, calendar);
  for (const part of plan.value ?? []) {
    const known = deductsAnnual ? balances.find(({ year }) => year === part.year) : undefined;
    const balance = known?.balance;
    preview.asOf ??= balance && known.asOf;
    preview.problem ??= balance && checkBalanceToSubmit(part, balance, recordedFor?.fullName);
    preview.parts.push({
      ...part,
      daysLeft: balance && sumDays(availableDays(balance), -part.days),
    });
  }
  const leftLastYear = preview.parts.find(({ year }) => year < yearOf(today))?.daysLeft;
  const carried = balances.find(({ year }) => year === yearOf(today))?.balance?.carriedDays ?? 0;
  if (leftLastYear !== undefined && Math.max(leftLastYear, 0) < carried)
    preview.carriedDaysAtRisk = carried;
  return preview;
}
