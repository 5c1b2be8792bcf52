import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDayCount, formatDays } from '@employee-leave/core/format';
import type { LeaveAllowance } from '@employee-leave/core/schemas/allowance';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PeopleList, useSearch } from '@/components/form/PeopleList';
import { Card } from '@/components/ui/Card';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { IconDisc } from '@/components/ui/Icon';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAllowances, useCarryLimit } from '@/hooks/api/allowances';
import { useAccount } from '@/hooks/auth/account';
import { formatDaysLeft } from '@/utils/days-left';

import { yearOptions } from '../years';

function CarryLimitRow({ year }: { year: number }) {
  const { navigate } = useNavigation();
  const days = useCarryLimit(year).data?.days;
  return (
    <Card>
      <Row
        leading={<IconDisc name="arrow-redo-outline" />}
        title={days === undefined ? 'Carry limit' : `Carry limit: ${formatDays(days)}`}
        subtitle={`Unused days that may come from ${year - 1} into ${year}`}
        onPress={() => navigate('CarryLimit', { year })}
      />
    </Card>
  );
}

function DaysLeft({ allowance }: { allowance: LeaveAllowance }) {
  const { year, carriedDays, remaining, previousYearLeft } = allowance;
  return (
    <>
      <Text size="small" weight="semibold" tone={remaining < 0 ? 'red' : 'blue'}>
        {formatDaysLeft(allowance)}
      </Text>
      {allowance.carriedTooHigh && (
        <Text size="small" weight="semibold" tone="amber">
          {`${formatDayCount(carriedDays)} carried, but ${year - 1} has ${formatDayCount(previousYearLeft)} left`}
        </Text>
      )}
    </>
  );
}

function YearList({ year, search }: { year: number; search: ReturnType<typeof useSearch> }) {
  const { navigate } = useNavigation();
  return (
    <PeopleList
      list={useAllowances(year, search.words)}
      search={search}
      above={<CarryLimitRow year={year} />}
      renderItem={(holder) => (
        <PersonRow person={holder} onPress={() => navigate('Allowance', { id: holder.id, year })}>
          {holder.allowance ? (
            <DaysLeft allowance={holder.allowance} />
          ) : (
            <Text size="small" weight="semibold" tone="amber">
              No allowance
            </Text>
          )}
        </PersonRow>
      )}
    />
  );
}

export function AllowancesScreen() {
  const { today } = useAccount().org;
  const [year, setYear] = useState(yearOf(today));
  const search = useSearch();
  return (
    <Screen
      title="Allowances"
      exit="back"
      action={
        <HeaderMenu label="Year" options={yearOptions(today)} value={year} onChange={setYear} />
      }
    >
      {/* A new list for each year, or one year's days would stand in while another's load. */}
      <YearList key={year} year={year} search={search} />
    </Screen>
  );
}
