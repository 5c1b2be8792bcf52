import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AwayCover } from '@/components/ui/AwayCover';
import { dismissConfirmation } from '@/components/ui/Toast';
import { useMe } from '@/hooks/api/me';
import { useForgetSeenWrites } from '@/hooks/api/writes/untold';
import { AwayContext, LockedContext, useLock } from '@/hooks/auth/lock';
import { deleteSharedFiles } from '@/utils/share';

import { SignOutLink } from '../components/SignOutLink';
import { ChoosePin } from './ChoosePin';
import { LockWindow } from './LockWindow';
import { VerifyPin } from './VerifyPin';

function Lock({ userId, onUnlock }: { userId: string; onUnlock: () => void }) {
  const name = useMe().data?.fullName;
  const insets = useSafeAreaInsets();
  return (
    <LockWindow>
      <View className="flex-1 bg-white" style={{ paddingTop: insets.top }}>
        <StatusBar style="dark" />
        <VerifyPin
          userId={userId}
          title="Enter your PIN"
          subtitle={name}
          onVerified={onUnlock}
          setUp={
            <ChoosePin userId={userId} title="Choose a PIN" onSaved={onUnlock}>
              <SignOutLink />
            </ChoosePin>
          }
        >
          <SignOutLink label="Not you?" />
        </VerifyPin>
      </View>
    </LockWindow>
  );
}

function noteTouch() {
  dismissConfirmation();
  return false;
}

/** The one place that enforces the lock. The app stays mounted beneath it, so nothing typed is lost. */
export function PinGate({ userId, children }: { userId: string; children: ReactNode }) {
  const { locked, away, unlock } = useLock();
  useForgetSeenWrites(!locked && !away);
  // At each lock and unlock, and at signing out.
  useEffect(() => deleteSharedFiles, [locked]);
  return (
    <>
      <LockedContext value={locked}>
        <AwayContext value={away}>
          {/* On phones `invisible` only clears the opacity, so touch and speech are shut off apart. */}
          <View
            aria-hidden={locked}
            collapsable={false}
            onStartShouldSetResponderCapture={noteTouch}
            className={`flex-1 ${locked ? 'invisible' : 'visible'}`}
            style={{ pointerEvents: locked ? 'none' : 'auto' }}
          >
            {children}
          </View>
          <AwayCover />
        </AwayContext>
      </LockedContext>
      {locked && <Lock userId={userId} onUnlock={unlock} />}
    </>
  );
}
