import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { checkPin, MAX_PIN_ATTEMPTS, pinTriesLeft } from '@/hooks/auth/pin';
import { lockOut, signOutAndErasePin } from '@/hooks/auth/sign-out';
import { haptics } from '@/utils/haptics';

import { PinEntry } from './PinEntry';

interface Props {
  userId: string;
  title: string;
  subtitle?: string;
  onVerified: () => void;
}

/** Asks for the saved PIN. The last wrong try ends the session. */
export function VerifyPin({ userId, title, subtitle, onVerified }: Props) {
  const [triesLeft, setTriesLeft] = useState(MAX_PIN_ATTEMPTS);

  useEffect(() => {
    void pinTriesLeft(userId).then((left = 0) => (left > 0 ? setTriesLeft(left) : lockOut(userId)));
  }, [userId]);

  async function onComplete(pin: string) {
    const check = await checkPin(userId, pin);
    if (check.right) return onVerified();
    haptics.failure();
    if (check.triesLeft === 0) return lockOut(userId);
    setTriesLeft(check.triesLeft);
  }

  const warning = `Wrong PIN. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
  return (
    <PinEntry
      {...{ title, subtitle, onComplete }}
      error={triesLeft < MAX_PIN_ATTEMPTS ? warning : undefined}
    >
      <Button
        label="Forgot your PIN? Sign in again"
        variant="link"
        onPress={() => signOutAndErasePin(userId)}
      />
    </PinEntry>
  );
}
