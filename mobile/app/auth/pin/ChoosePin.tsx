import { useState, type ReactNode } from 'react';

import { savePin } from '@/hooks/auth/pin';
import { haptics } from '@/utils/haptics';

import { PinEntry } from './PinEntry';

interface Props {
  userId: string;
  title: string;
  onSaved: () => void;
  children?: ReactNode;
}

/** Takes a new PIN twice, and saves it when both agree. */
export function ChoosePin({ userId, title, onSaved, children }: Props) {
  const [first, setFirst] = useState<string>();
  const [mismatched, setMismatched] = useState(false);

  async function onComplete(pin: string) {
    if (pin === first) {
      await savePin(userId, pin);
      return onSaved();
    }
    if (first) haptics.failure();
    setMismatched(!!first);
    setFirst(first ? undefined : pin);
  }

  return (
    <PinEntry
      title={first ? 'Confirm your PIN' : title}
      subtitle={first ? 'Enter the same 6 digits again' : '6 digits to unlock this app'}
      error={mismatched ? 'The PINs did not match. Start again.' : undefined}
      onComplete={onComplete}
    >
      {children}
    </PinEntry>
  );
}
