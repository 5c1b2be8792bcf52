import { addDays, isWithin, type CalendarDate } from '@employee-leave/core/calendar-date';
import { formatMonth, weeksOfMonth, wholeMonth } from '@employee-leave/core/calendar-month';
import type { TeamDay } from '@employee-leave/core/schemas/team';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Heading, Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { announce } from '@/utils/announce';

import { DayCell, dayMarks } from './DayCell';

const WEEKDAY_HEADINGS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const legend = {
  'People away': `border border-blue-soft ${dayMarks.away}`,
  'Weekend or holiday': `border border-line-strong ${dayMarks.off}`,
  Today: `border-2 ${dayMarks.today}`,
};

// For the eye alone: each day's label says the same in words.
function Legend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 px-2 py-2.5">
      {Object.entries(legend).map(([label, mark]) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <View className={`h-3 w-3 rounded-full ${mark}`} />
          <Text size="caption" tone="soft" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  chosen: CalendarDate;
  days?: TeamDay[];
  onChoose: (date: CalendarDate) => void;
}

/** The chosen day's month, with the number of people away on each day. */
export function MonthGrid({ chosen, days, onChoose }: Props) {
  const { today } = useAccount().org;
  const month = wholeMonth(chosen);

  function openMonthOf(date: CalendarDate) {
    const opened = wholeMonth(date);
    announce(formatMonth(date));
    onChoose(isWithin(today, opened) ? today : opened.startDate);
  }

  return (
    <>
      <View className="flex-row items-center p-1">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          look="bare"
          onPress={() => openMonthOf(addDays(month.startDate, -1))}
        />
        <Heading level={2} size="body" aria-live="polite" className="flex-1 text-center">
          {formatMonth(chosen)}
        </Heading>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          look="bare"
          onPress={() => openMonthOf(addDays(month.endDate, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_HEADINGS.map((name) => (
          <Text key={name} size="caption" tone="soft" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {weeksOfMonth(chosen).map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((date, column) =>
            date ? (
              <DayCell
                key={column}
                date={date}
                day={days?.find((day) => day.date === date)}
                chosen={date === chosen}
                onChoose={onChoose}
              />
            ) : (
              <View key={column} className="flex-1 p-px" />
            ),
          )}
        </View>
      ))}
      <Legend />
    </>
  );
}
