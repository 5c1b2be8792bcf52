import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { signOut, signOutAndErasePin } from '@/hooks/api/sign-out';

import { useSignOutEffect } from './useSignOutEffect';

interface Props {
  label?: string;
  /** The user whose PIN goes too. */
  erasePinOf?: string;
}

/** Asks first: it sits beside the keys, and there may be no signal or password to come back with. */
export function SignOutLink({ label = 'Sign out', erasePinOf }: Props) {
  const effect = useSignOutEffect();
  const pin = erasePinOf ? 'You then choose a new PIN.' : '';
  return (
    <ConfirmButton
      label={label}
      variant="link"
      worksOffline
      question={{
        title: erasePinOf ? 'Sign out and reset your PIN?' : 'Sign out?',
        message: `${effect} ${pin}`.trim(),
        confirmLabel: 'Yes, sign out',
      }}
      onConfirm={() => (erasePinOf ? signOutAndErasePin(erasePinOf) : signOut())}
    />
  );
}
