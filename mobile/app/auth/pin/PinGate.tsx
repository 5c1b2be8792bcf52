import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { useMe } from '@/hooks/api/me';
import { LockedContext, useLock } from '@/hooks/auth/lock';
import { pinTriesLeft } from '@/hooks/auth/pin';
import { signOut } from '@/hooks/auth/sign-out';

import { ChoosePin } from './ChoosePin';
import { VerifyPin } from './VerifyPin';

function Lock({ userId, onUnlock }: { userId: string; onUnlock: () => void }) {
  const name = useMe().data?.fullName;
  const insets = useSafeAreaInsets();
  const [hasPin, setHasPin] = useState<boolean>();
  useEffect(() => {
    void pinTriesLeft(userId).then((left) => setHasPin(left !== undefined));
  }, [userId]);

  return (
    <View className="absolute inset-0 bg-white" style={{ paddingTop: insets.top }}>
      <StatusBar style="dark" />
      {hasPin && (
        <VerifyPin userId={userId} title="Enter your PIN" subtitle={name} onVerified={onUnlock} />
      )}
      {hasPin === false && (
        <ChoosePin userId={userId} title="Choose a PIN" onSaved={onUnlock}>
          <Button label="Sign out" variant="link" onPress={signOut} />
        </ChoosePin>
      )}
    </View>
  );
}

/** The one place that enforces the lock. The app stays mounted beneath it, so nothing typed is lost. */
export function PinGate({ userId, children }: { userId: string; children: ReactNode }) {
  const { locked, unlock } = useLock();
  return (
    <LockedContext value={locked}>
      <View
        aria-hidden={locked}
        collapsable={false}
        className={`flex-1 ${locked ? 'invisible' : 'visible'}`}
        style={{ pointerEvents: locked ? 'none' : 'auto' }}
      >
        {children}
      </View>
      {locked && <Lock userId={userId} onUnlock={unlock} />}
    </LockedContext>
  );
}
