import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDayCount, formatDays } from '@employee-leave/core/format';
import type { AllowanceHolder } from '@employee-leave/core/schemas/people';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ErrorText } from '@/components/ui/ErrorText';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useAllowances, useCopyAllowances } from '@/hooks/api/allowances';
import { useAccount } from '@/hooks/auth/account';

import { PeopleList, useSearch } from '../components/PeopleList';
import { yearOptions } from '../years';

function describeCopy(created: number, toYear: number): string {
  if (created === 0) return `No allowances were left to copy to ${toYear}`;
  return `${created} ${created === 1 ? 'allowance' : 'allowances'} copied to ${toYear}`;
}

function CopyToNextYear({ year }: { year: number }) {
  const copy = useCopyAllowances();
  const next = year + 1;
  return (
    <>
      <ConfirmButton
        label={`Copy ${year} to ${next}`}
        icon="copy-outline"
        variant="secondary"
        busy={copy.isPending}
        question={{
          title: `Copy allowances to ${next}?`,
          message: `Active users with no allowance for ${next} get the days that they are entitled to in ${year}. Unused days are not carried over; enter those for each person.`,
          confirmLabel: 'Yes, copy',
        }}
        onConfirm={() =>
          copy.mutate(year, {
            onSuccess: ({ created }) => confirmSuccess(describeCopy(created, next)),
          })
        }
      />
      <ErrorText message={copy.error?.message} />
    </>
  );
}

function Days({ allowance }: Pick<AllowanceHolder, 'allowance'>) {
  const carried = allowance?.carriedDays
    ? ` + ${formatDayCount(allowance.carriedDays)} carried`
    : '';
  return (
    <Text size="small" weight="semibold" tone={allowance ? 'blue' : 'amber'}>
      {allowance ? formatDays(allowance.entitledDays) + carried : 'No allowance'}
    </Text>
  );
}

function YearList({ year, search }: { year: number; search: ReturnType<typeof useSearch> }) {
  const { navigate } = useNavigation();
  const { today } = useAccount().org;
  return (
    <PeopleList
      list={useAllowances(year, search.words)}
      search={search}
      above={
        <>
          <Text size="small" tone="soft">{`Choose someone to set their days for ${year}.`}</Text>
          {year <= yearOf(today) && <CopyToNextYear year={year} />}
        </>
      }
      renderItem={(holder) => (
        <PersonRow person={holder} onPress={() => navigate('Allowance', { id: holder.id, year })}>
          <Days allowance={holder.allowance} />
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
