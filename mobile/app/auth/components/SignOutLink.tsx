import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useMe } from '@/hooks/api/me';
import { signOut, signOutAndErasePin } from '@/hooks/auth/sign-out';

interface Props {
  label?: string;
  /** The user whose PIN goes too. */
  erasePinOf?: string;
}

/** Asks first: it sits beside the keys, and there may be no signal or password to come back with. */
export function SignOutLink({ label = 'Sign out', erasePinOf }: Props) {
  const wayBack = useMe().data?.needsPassword
    ? 'Your code is used and you have no password yet, so you will need a new code from your administrator.'
    : 'Signing in needs a connection and a password.';
  const pin = erasePinOf ? 'You then choose a new PIN.' : '';
  return (
    <ConfirmButton
      label={label}
      variant="link"
      worksOffline
      question={{
        title: erasePinOf ? 'Sign out and reset your PIN?' : 'Sign out?',
        message: `The data saved on this device is cleared. ${wayBack} ${pin}`.trim(),
        confirmLabel: 'Yes, sign out',
      }}
      onConfirm={() => (erasePinOf ? signOutAndErasePin(erasePinOf) : signOut())}
    />
  );
}
