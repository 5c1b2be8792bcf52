import { yearOf } from '@employee-leave/core/calendar-date';

/** Last year, this year and the next, which is as far as leave can reach, with any `others`. */
export function yearOptions(today: string, others: number[] = []) {
  const thisYear = yearOf(today);
  return [...new Set([thisYear - 1, thisYear, thisYear + 1, ...others])]
    .sort((a, b) => b - a)
    .map((value) => ({ value, label: String(value) }));
}
