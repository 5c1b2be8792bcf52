import { formatPhone } from '@employee-leave/core/phone';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSignOutEffect } from '@/app/auth/components/useSignOutEffect';
import { FactRow, RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/hooks/auth/account';
import { signOut } from '@/hooks/api/sign-out';

import { HeroCard } from './components/HeroCard';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { me } = useAccount();
  const signOutEffect = useSignOutEffect();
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
            onPress={() => setAsking(true)}
          />
        </RowCard>
      </ScrollBody>
      <ConfirmSheet
        worksOffline
        open={asking}
        title="Sign out?"
        message={signOutEffect}
        confirmLabel="Yes, sign out"
        destructive
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
