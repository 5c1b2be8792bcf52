import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { checkPin, MAX_PIN_ATTEMPTS } from '@/hooks/auth/pin';
import { lockOut } from '@/hooks/api/sign-out';
import { haptics } from '@/utils/haptics';

import { SignOutLink } from '../components/SignOutLink';
import { PinEntry } from './PinEntry';
import { usePinStatus } from './usePinStatus';

interface Props {
  userId: string;
  title: string;
  subtitle?: string;
  onVerified: () => void;
  /** Shown instead, where a sign-in has left the PIN to be chosen. */
  setUp?: ReactNode;
  /** Beside "Forgot your PIN?". */
  children?: ReactNode;
}

/** Asks for the saved PIN. The last wrong try ends the session. */
export function VerifyPin({ userId, title, subtitle, onVerified, setUp, children }: Props) {
  const [status, setStatus] = usePinStatus(userId);
  const [wasWrong, setWasWrong] = useState(false);
  if (!status) return null;
  if (status.awaitsChoice) return setUp;

  async function onComplete(pin: string) {
    const { right, triesLeft } = await checkPin(userId, pin);
    if (right) return onVerified();
    haptics.failure();
    if (triesLeft === 0) return lockOut(userId);
    setWasWrong(true);
    setStatus({ awaitsChoice: false, triesLeft });
  }

  const { triesLeft } = status;
  const tries =
    triesLeft < MAX_PIN_ATTEMPTS
      ? `${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`
      : undefined;
  return (
    <PinEntry
      {...{ title, subtitle, onComplete }}
      note={tries}
      error={wasWrong && tries ? `Wrong PIN. ${tries}` : undefined}
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <SignOutLink label="Forgot your PIN?" erasePinOf={userId} />
        {children}
      </View>
    </PinEntry>
  );
}
