import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { confirmSuccess } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/auth/account';
import { useLocked } from '@/hooks/auth/lock';

import { ChoosePin } from './ChoosePin';
import { VerifyPin } from './VerifyPin';

function Steps() {
  const navigation = useNavigation();
  const { me } = useAccount();
  const [verified, setVerified] = useState(false);
  function onSaved() {
    confirmSuccess('PIN changed');
    navigation.goBack();
  }
  if (verified) return <ChoosePin userId={me.id} title="Choose a new PIN" onSaved={onSaved} />;
  return <VerifyPin userId={me.id} title="Current PIN" onVerified={() => setVerified(true)} />;
}

export function ChangePinScreen() {
  // Under the lock, a second keypad would hear the same keys.
  const locked = useLocked();
  return (
    <Screen title="Change PIN" header="light" exit="close">
      {!locked && <Steps />}
    </Screen>
  );
}
