import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';
import type { StaticScreenProps } from '@react-navigation/native';

import { Card, RowCard } from '@/components/ui/Card';
import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useHolidays } from '@/hooks/api/org';
import { useAccount } from '@/hooks/auth/account';

import { useYearChoice } from './useYearChoice';

// Next year, this year and the last: earlier holidays are not fetched.
const YEARS_LOADED = 3;

function HolidayList({ year }: { year: number }) {
  const query = useHolidays();
  const holidays = query.data?.filter(({ date }) => yearOf(date) === year);
  if (!holidays) return <NotLoaded query={query} />;
  if (holidays.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="sunny-outline"
          title={`No holidays in ${year}`}
          message="Your administrator adds them."
        />
      </Card>
    );
  }
  return (
    <RowCard>
      {holidays.map(({ id, name, date }) => (
        <Row
          key={id}
          leading={<IconDisc name="sunny-outline" />}
          title={name}
          subtitle={formatDate(date, { weekday: true })}
        />
      ))}
    </RowCard>
  );
}

/** The organisation's holidays, for everyone to read. */
export function YearHolidaysScreen({ route }: StaticScreenProps<{ year?: number } | undefined>) {
  const { me } = useAccount();
  const { year, menu } = useYearChoice(route.params?.year);
  return (
    <Screen
      title="Holidays"
      exit="back"
      action={<HeaderMenu {...menu} options={menu.options.slice(0, YEARS_LOADED)} />}
    >
      <ScrollBody>
        {me.worksHolidays && (
          <Text size="small" tone="soft">
            You work on holidays, so your leave on them counts like any other day.
          </Text>
        )}
        <HolidayList year={year} />
      </ScrollBody>
    </Screen>
  );
}
