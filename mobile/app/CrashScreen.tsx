import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/hooks/auth/session';
import { OFFLINE_COPY_KEY } from '@/hooks/auth/stored-data';
import { signOut } from '@/hooks/api/sign-out';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { WelcomeLayout } from './auth/components/WelcomeLayout';

const TITLE = 'Something went wrong';

/** Replaces the app when a screen throws. It is outside the lock, so it shows nothing of the error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const signedIn = useSessionStore((state) => !!state.session);
  useAnnouncement(TITLE);
  // What crashed a screen may have been saved for offline use, and would crash it again.
  const tryAgain = () => AsyncStorage.removeItem(OFFLINE_COPY_KEY).finally(resetErrorBoundary);
  return (
    <WelcomeLayout title={TITLE}>
      <Text tone="soft">
        {signedIn
          ? 'If trying again does not help, sign out. Signing in again needs a connection and your password.'
          : 'If trying again does not help, tell your administrator.'}
      </Text>
      <Button label="Try again" onPress={tryAgain} />
      {signedIn && (
        <Button
          label="Sign out"
          variant="link"
          onPress={() => signOut().finally(resetErrorBoundary)}
        />
      )}
    </WelcomeLayout>
  );
}
