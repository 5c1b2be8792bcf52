import { openURL } from 'expo-linking';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

export function CallRow({ phone }: { phone: string }) {
  return (
    <Row
      leading={<Icon name="call-outline" />}
      title={`Call ${parsePhoneNumberFromString(phone)?.formatInternational() ?? phone}`}
      onPress={() => openURL(`tel:${phone}`)}
    />
  );
}
