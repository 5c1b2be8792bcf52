import { formatDayCount } from '@employee-leave/core/format';
import { sumDays } from '@employee-leave/core/leave/days';
import type { Balance } from '@employee-leave/core/schemas/leave';

/** "4 of 14 left". */
export function formatDaysLeft(year: Pick<Balance, 'remaining' | 'entitledDays' | 'carriedDays'>) {
  const total = sumDays(year.entitledDays, year.carriedDays);
  return `${formatDayCount(year.remaining)} of ${formatDayCount(total)} left`;
}
