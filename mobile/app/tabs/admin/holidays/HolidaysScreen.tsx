import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';
import type { Holiday } from '@employee-leave/core/schemas/org';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { IconDisc } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useHolidays } from '@/hooks/api/org';
import { useDeleteHoliday, useHolidaysOf } from '@/hooks/api/org-admin';
import { useAccount } from '@/hooks/auth/account';

import { DeletableRow } from '../components/DeletableRow';
import { yearOptions } from '../years';

function HolidayRow({ holiday: { id, name, date } }: { holiday: Holiday }) {
  const when = formatDate(date, { weekday: true });
  return (
    <DeletableRow
      leading={<IconDisc name="sunny-outline" />}
      title={name}
      subtitle={when}
      kind="Holiday"
      name={`${name}, ${when}`}
      consequence="Pending and approved leave over this date is recounted, and may cost a day more."
      deletion={useDeleteHoliday(id)}
    />
  );
}

export function HolidaysScreen({ route }: StaticScreenProps<{ year?: number } | undefined>) {
  const navigation = useNavigation();
  const { today } = useAccount().org;
  const year = route.params?.year || yearOf(today);
  const yearsInUse = useHolidays().data?.map(({ date }) => yearOf(date)) ?? [];
  return (
    <Screen
      title="Holidays"
      exit="back"
      action={
        <HeaderMenu
          label="Year"
          options={yearOptions(today, [year, ...yearsInUse])}
          value={year}
          onChange={(chosen) => navigation.setParams({ year: chosen })}
        />
      }
    >
      <PagedList
        list={useHolidaysOf(year)}
        above={
          <Button
            label="New holiday"
            icon="add"
            onPress={() => navigation.navigate('NewHoliday')}
          />
        }
        renderItem={(holiday) => <HolidayRow holiday={holiday} />}
        empty={
          <EmptyState
            icon="sunny-outline"
            title={`No holidays in ${year}`}
            message="Add the public holidays, so that they cost nobody a day of leave."
          />
        }
      />
    </Screen>
  );
}
