import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDayCount, formatDays } from '@employee-leave/core/format';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { LeavePreview, PreviewPart } from '../useLeavePreview';
import { DayFigure, dayUnit } from './DayFigure';

const HOLIDAYS_MISSING = 'Holidays could not be loaded, so the count may be too high.';

function figuresOf({ year, days, daysLeft }: PreviewPart, namesYear: boolean) {
  const count = { days, caption: `working ${dayUnit(days)}${namesYear ? ` in ${year}` : ''}` };
  if (daysLeft === undefined) return [count];
  const caption = `${dayUnit(daysLeft)} left ${namesYear ? `in ${year}` : 'after this'}`;
  return [count, { days: daysLeft, caption }];
}

function Remark({ tone = 'blue', children }: { tone?: 'blue' | 'amber'; children: string }) {
  return (
    <Text size="small" tone={tone} className="text-center">
      {children}
    </Text>
  );
}

/** The working days and the balance after them, for each year that the dates reach. */
export function PreviewPanel({ parts, asOf, holidaysMissing, carriedDaysAtRisk }: LeavePreview) {
  const thisYear = yearOf(useAccount().org.today);
  const namesYears = parts.some(({ year }) => year !== thisYear);
  const rows = parts.map((part) => figuresOf(part, namesYears));
  const spoken = rows.flat().map(({ days, caption }) => `${formatDayCount(days)} ${caption}`);
  useAnnouncement(spoken.join(', '));
  return (
    <Panel tint="blue">
      <View role="status" className="min-h-[52px] justify-center gap-2">
        {parts.length === 0 && <Remark>The working days show here once the dates are set</Remark>}
        {rows.map((figures, row) => (
          <View key={row} className="flex-row flex-wrap gap-2">
            {figures.map((figure, column) => (
              <DayFigure key={column} {...figure} />
            ))}
          </View>
        ))}
        {!!asOf && <Remark tone="amber">{asOf}</Remark>}
        {holidaysMissing && <Remark tone="amber">{HOLIDAYS_MISSING}</Remark>}
        {!!carriedDaysAtRisk && (
          <Remark tone="amber">{`This may lower the ${formatDays(carriedDaysAtRisk)} carried into ${thisYear}.`}</Remark>
        )}
        {parts.length > 1 && <Remark>This is filed as one request for each year.</Remark>}
      </View>
    </Panel>
  );
}
