import { yearOf } from '@employee-leave/core/calendar-date';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ErrorText } from '@/components/ui/ErrorText';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useCopyAllowances } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';

import { UserList } from '../components/UserList';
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

export function AllowancesScreen() {
  const navigation = useNavigation();
  const { today } = useAccount().org;
  const [year, setYear] = useState(yearOf(today));
  return (
    <Screen
      title="Allowances"
      exit="back"
      action={
        <HeaderMenu label="Year" options={yearOptions(today)} value={year} onChange={setYear} />
      }
    >
      <UserList
        above={
          <>
            <Text
              size="small"
              tone="soft"
            >{`Choose someone to see and set their days for ${year}.`}</Text>
            {year <= yearOf(today) && <CopyToNextYear key={year} year={year} />}
          </>
        }
        onOpen={(id) => navigation.navigate('Allowance', { id, year })}
      />
    </Screen>
  );
}
