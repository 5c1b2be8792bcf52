import type { LeaveRequest } from '@employee-leave/core/schemas/leave';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useBottomClearance } from '@/components/ui/ScrollBody';
import { usePersonDetails } from '@/hooks/api/people';
import { useAccount } from '@/hooks/auth/account';

interface Props {
  request: LeaveRequest;
  canGiveBack: boolean;
}

/** What a superior or an admin can do with someone's request, at the foot of its screen. */
export function SuperiorAction({ request: { id, userId, status }, canGiveBack }: Props) {
  const { navigate } = useNavigation();
  const { me } = useAccount();
  const paddingBottom = useBottomClearance();
  const owner = usePersonDetails(userId).data;
  const canDecide = status === 'Pending' && owner?.superiorId === me.id;
  if (!canDecide && !canGiveBack) return null;
  return (
    <View className="px-3.5 pt-2" style={{ paddingBottom }}>
      {canDecide ? (
        <Button label="Approve or reject" onPress={() => navigate('Approval', { id })} />
      ) : (
        <Button
          label="Give days back"
          variant="secondary"
          onPress={() => navigate('GiveBack', { id })}
        />
      )}
    </View>
  );
}
