import type { AssignedShift } from '@employee-leave/core/schemas/guard';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PersonField } from '@/components/form/PersonField';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDeleteShift, useRoster } from '@/hooks/api/roster';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

import { DeletableRow } from '../components/DeletableRow';

function ShiftRow({ shift }: { shift: AssignedShift }) {
  const { user, post } = shift;
  const when = formatShift(shift, useAccount().org);
  return (
    <DeletableRow
      leading={<Avatar person={user} />}
      title={user.fullName}
      subtitle={joinFacts(user.employeeNo, post)}
      kind="Shift"
      name={`${user.fullName}'s shift, ${when}`}
      consequence="An open exchange that includes it is cancelled."
      deletion={useDeleteShift(shift.id)}
    >
      <Text size="small">{when}</Text>
    </DeletableRow>
  );
}

export function ShiftsScreen() {
  const navigation = useNavigation();
  const [userId, setUserId] = useState('');
  return (
    <Screen title="Guard shifts" exit="back">
      <PagedList
        list={useRoster(userId)}
        above={
          <>
            <Button label="New shift" icon="add" onPress={() => navigation.navigate('NewShift')} />
            <PersonField
              label="Shifts of"
              source="activeUsers"
              emptyLabel="Everyone"
              value={userId}
              onChange={setUserId}
            />
          </>
        }
        renderItem={(shift) => <ShiftRow shift={shift} />}
        empty={
          <EmptyState
            icon="shield-outline"
            title="No upcoming shifts"
            message="Add a shift and assign it. Its guard can then exchange it with a colleague."
          />
        }
      />
    </Screen>
  );
}
