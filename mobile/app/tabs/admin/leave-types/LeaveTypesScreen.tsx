import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useAllLeaveTypes } from '@/hooks/api/org-admin';

export function LeaveTypesScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen title="Leave types" exit="back">
      <PagedList
        list={useAllLeaveTypes()}
        above={
          <Button label="New leave type" icon="add" onPress={() => navigate('NewLeaveType')} />
        }
        renderItem={({ id, name, deductsAnnual, active }) => (
          <Row
            leading={<IconDisc name="pricetag-outline" />}
            title={name}
            subtitle={deductsAnnual ? 'Deducts from annual leave' : 'Does not deduct'}
            trailing={active ? undefined : <Pill tint="soft" label="Inactive" />}
            onPress={() => navigate('EditLeaveType', { id })}
          />
        )}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title="No leave types yet"
            message="Add one, so that people can request leave."
          />
        }
      />
    </Screen>
  );
}
