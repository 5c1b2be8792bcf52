import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

/** The way in, from Home. */
export function AdministrationRow() {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        leading={<IconDisc name="settings-outline" />}
        title="Administration"
        subtitle="Invite people, set allowances and shifts"
        onPress={() => navigation.navigate('Admin')}
      />
    </Card>
  );
}
