import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/hooks/auth/account';
import { signOut } from '@/hooks/auth/sign-out';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { me } = useAccount();
  return (
    <Screen title="Profile" header="light">
      <ScrollBody>
        <RowCard>
          <PersonRow person={me} />
          <Row
            title="Change PIN"
            leading={<Icon name="keypad-outline" />}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <Row title="Sign out" leading={<Icon name="log-out-outline" />} onPress={signOut} />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
