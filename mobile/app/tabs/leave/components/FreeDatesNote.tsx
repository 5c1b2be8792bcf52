import { datesIn, yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDays } from '@employee-leave/core/format';
import type { FreeDates } from '@employee-leave/core/leave/working-days';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';

// A long leave would list every weekend, and push the rest of the form out of sight.
const MOST_WEEKENDS_LISTED = 3;

function describe(free: FreeDates[], impliedYear: number): string[] {
  const line = (run: FreeDates) => {
    const dayOff = run.startDate === run.endDate ? 'day off' : 'days off';
    return `${formatDateRange(run, { weekday: true, impliedYear })}: ${run.holidayName ?? dayOff}`;
  };
  const weekends = free.filter(({ holidayName }) => holidayName === null);
  if (weekends.length <= MOST_WEEKENDS_LISTED) return free.map(line);
  const holidays = free.filter(({ holidayName }) => holidayName !== null);
  return [...holidays.map(line), `${formatDays(weekends.flatMap(datesIn).length)} off`];
}

/** Which of the picked dates cost nothing, and why. */
export function FreeDatesNote({ free }: { free: FreeDates[] }) {
  const thisYear = yearOf(useAccount().org.today);
  if (free.length === 0) return null;
  return (
    <View accessible className="gap-0.5">
      <Text size="small" weight="semibold">
        Not counted
      </Text>
      {describe(free, thisYear).map((line) => (
        <Text key={line} size="small" tone="soft">
          {line}
        </Text>
      ))}
    </View>
  );
}
