import { formatPhone } from '@employee-leave/core/phone';
import { openURL } from 'expo-linking';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

export function CallRow({ phone }: { phone: string }) {
  return (
    <Row
      leading={<Icon name="call-outline" />}
      title={`Call ${formatPhone(phone)}`}
      onPress={() => openURL(`tel:${phone}`)}
    />
  );
}
