import type { AssignedShift } from '@employee-leave/core/schemas/guard';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { PersonField } from '@/components/form/PersonField';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useDeleteShift, useRoster } from '@/hooks/api/roster';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

import { DeletableRow } from '../components/DeletableRow';

const coverReasons = { deactivated: 'Deactivated', leave: 'On leave' };

const noShifts = {
  title: 'No upcoming shifts',
  message: 'Add a shift and assign it. Its guard can then exchange it with a colleague.',
};

const allCovered = {
  title: 'No shift needs cover',
  message: 'A shift shows here when its guard is deactivated or on approved leave.',
};

function ShiftRow({ shift }: { shift: AssignedShift }) {
  const { user, post, needsCover } = shift;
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
      <Text size="small" lettersPerLine={14}>
        {when}
      </Text>
      {needsCover && (
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
          <Pill tint="amber" label="Needs cover" />
          <Text size="small" tone="soft">
            {coverReasons[needsCover]}
          </Text>
        </View>
      )}
    </DeletableRow>
  );
}

export function ShiftsScreen({ route }: StaticScreenProps<{ userId?: string } | undefined>) {
  const navigation = useNavigation();
  const [userId, setUserId] = useState(route.params?.userId ?? '');
  const [onlyUncovered, setOnlyUncovered] = useState(false);
  return (
    <Screen title="Guard shifts" exit="back">
      <PagedList
        list={useRoster(userId, onlyUncovered)}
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
        cardHeader={
          <Segments
            label="Shifts"
            options={[
              { value: false, label: 'All' },
              { value: true, label: 'Needs cover' },
            ]}
            value={onlyUncovered}
            onChange={setOnlyUncovered}
          />
        }
        renderItem={(shift) => <ShiftRow shift={shift} />}
        empty={<EmptyState icon="shield-outline" {...(onlyUncovered ? allCovered : noShifts)} />}
      />
    </Screen>
  );
}
