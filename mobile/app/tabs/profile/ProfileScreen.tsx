import { formatPhone } from '@employee-leave/core/phone';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FactRow, RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/hooks/auth/account';
import { signOut } from '@/hooks/auth/sign-out';
import { useOwnPhoto } from '@/hooks/profile/own-photo';

import { HeroCard } from './components/HeroCard';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { me } = useAccount();
  const hasUnsentPhoto = useOwnPhoto(({ upload }) => !!upload);
  const [asking, setAsking] = useState(false);
  return (
    <Screen title="Profile" header="light">
      <ScrollBody>
        <HeroCard />
        <RowCard>
          <FactRow label="Phone" value={me.phone ? formatPhone(me.phone) : 'Not added'} />
          <FactRow label="E-mail" value={me.email} />
          <FactRow label="Employee number" value={me.employeeNo} />
          <FactRow label="Approver" value={me.approver?.fullName ?? 'Not assigned'} />
        </RowCard>
        <RowCard>
          <Row
            title="Change PIN"
            leading={<Icon name="keypad-outline" />}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <Row
            title="Change password"
            leading={<Icon name="key-outline" />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Row
            title="Sign out"
            leading={<Icon name="log-out-outline" />}
            onPress={hasUnsentPhoto ? () => setAsking(true) : signOut}
          />
        </RowCard>
      </ScrollBody>
      <ConfirmSheet
        open={asking}
        title="Sign out without your new photo?"
        message="It has not been saved yet, and signing out deletes it from this device."
        confirmLabel="Sign out anyway"
        destructive
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
