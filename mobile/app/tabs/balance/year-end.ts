import { formatDays } from '@employee-leave/core/format';
import type { BalanceStatement } from '@employee-leave/core/schemas/statement';

const daysOrNone = (days: number) => (days === 0 ? 'no days' : formatDays(days));

/** What the year's end did, or would do, with the unused days. Nothing when there are none. */
export function describeYearEnd({ year, carryOut }: Pick<BalanceStatement, 'year' | 'carryOut'>) {
  const { carries, lapses, limit, yearEnded, isTyped } = carryOut;
  if (carries === 0 && lapses === 0) return undefined;
  const outcome = yearEnded
    ? `When ${year} ended, ${daysOrNone(carries)} carried into ${year + 1} and ${daysOrNone(lapses)} lapsed.`
    : `If the available days stay unused, ${daysOrNone(carries)} would carry into ${year + 1} and ${daysOrNone(lapses)} would lapse.`;
  if (isTyped) return `${outcome} An administrator set the carried days.`;
  return limit > 0 ? `${outcome} The limit is ${formatDays(limit)}.` : outcome;
}
