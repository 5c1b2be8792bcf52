import { weekdayOf, type CalendarDate } from '@employee-leave/core/calendar-date';
import { dayOfMonth, formatDayInMonth } from '@employee-leave/core/calendar-month';
import type { TeamDay } from '@employee-leave/core/schemas/team';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, typeScale } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/account';

export const dayMarks = { away: 'bg-blue-tint', off: 'bg-fill', today: 'border-blue' };

// Three enlarged digits do not fit a day. The chosen day's count is repeated below at full size.
const fixedSize = { maxFontSizeMultiplier: 1, style: { fontSize: typeScale.caption[0] } };

/** "3 away (1 pending)". */
export function describeAway({ approved, pending }: TeamDay): string {
  if (approved + pending === 0) return 'Nobody away';
  return `${approved + pending} away${pending > 0 ? ` (${pending} pending)` : ''}`;
}

interface Props {
  date: CalendarDate;
  /** Missing until the month has loaded. */
  day?: TeamDay;
  chosen: boolean;
  onChoose: (date: CalendarDate) => void;
}

export function DayCell({ date, day, chosen, onChoose }: Props) {
  const { org } = useAccount();
  const away = day ? day.approved + day.pending : 0;
  const isToday = date === org.today;
  const isOff = !!day?.holiday || org.weekendDays.includes(weekdayOf(date));
  const mark = away > 0 ? dayMarks.away : isOff ? dayMarks.off : '';
  // The two figures stand together as on the screen, so that voice control finds the day by them.
  const spoken = [
    formatDayInMonth(date),
    day && describeAway(day),
    day?.holiday,
    isToday && 'today',
    chosen && 'chosen',
  ];

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onChoose(date)}
      className="flex-1 p-px -outline-offset-2 active:opacity-60"
    >
      <View
        collapsable={false}
        className={`min-h-12 grow items-center rounded-field border-2 pt-0.5 ${chosen ? 'bg-navy' : mark} ${isToday ? dayMarks.today : 'border-transparent'}`}
      >
        <Text
          size="small"
          weight={chosen ? 'semibold' : 'regular'}
          tone={chosen ? 'white' : isOff ? 'soft' : 'ink'}
        >
          {dayOfMonth(date)}
        </Text>
        {away > 0 && (
          <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-0.5 pt-0.5">
            <Icon name="person" size={10} color={chosen ? colors.white : colors.navy} />
            <Text
              size="caption"
              weight="semibold"
              tone={chosen ? 'white' : 'navy'}
              className="max-w-full text-center"
              {...(away > 99 && fixedSize)}
            >
              {away}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}
