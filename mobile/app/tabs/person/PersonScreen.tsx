import type { LeaveStatus } from '@employee-leave/core/leave/status';
import type { PersonDetails } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { Screen } from '@/components/ui/Screen';
import { usePersonDetails } from '@/hooks/api/people';
import { useAccount } from '@/hooks/auth/account';

import { BalanceCard } from '../balance/components/BalanceCard';
import { RequestList } from '../leave/components/RequestList';
import { useYearChoice } from '../leave/useYearChoice';
import { PersonCard } from './components/PersonCard';

function PersonLeave({ person, year }: { person: PersonDetails; year: number }) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const [status, setStatus] = useState<LeaveStatus>();
  const userId = person.id === me.id ? undefined : person.id;
  return (
    <RequestList
      filter={{ userId, year, status }}
      onStatusChange={setStatus}
      above={
        <>
          <PersonCard person={person} />
          <BalanceCard year={year} userId={userId} />
          {!!userId && person.active && (
            <Button
              label="Record leave"
              icon="add"
              onPress={() => navigation.navigate('RecordLeave', { id: userId })}
            />
          )}
        </>
      }
      empty={<EmptyState icon="calendar-outline" title={`No leave requests in ${year}`} />}
    />
  );
}

/** Someone's leave, for their superior and for admins. */
export function PersonScreen({ route }: StaticScreenProps<{ id: string; year?: number }>) {
  const query = usePersonDetails(route.params.id);
  // After a reassignment the page is someone else's to read, whatever is still in memory.
  const person = query.error?.code === 'not_found' ? undefined : query.data;
  const { year, menu } = useYearChoice(route.params.year);
  return (
    <Screen
      title={person?.fullName ?? 'Person'}
      exit="back"
      action={person && <HeaderMenu {...menu} />}
    >
      {person ? <PersonLeave person={person} year={year} /> : <NotLoaded query={query} />}
    </Screen>
  );
}
