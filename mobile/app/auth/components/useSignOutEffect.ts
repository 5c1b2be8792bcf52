import { useMe } from '@/hooks/api/me';
import { useHasUntoldWrite } from '@/hooks/api/writes/untold';
import { useOwnPhoto } from '@/hooks/profile/own-photo';

/** What signing out would do just now, for every question that offers it. */
export function useSignOutEffect(): string {
  const hasUntoldWrite = useHasUntoldWrite();
  const hasUnsentPhoto = useOwnPhoto(({ upload }) => !!upload);
  const needsPassword = useMe().data?.needsPassword;
  return [
    hasUntoldWrite &&
      'You have not been told yet whether a change was saved. You will get a message when you next sign in on this device.',
    hasUnsentPhoto &&
      'Your new photo may not have arrived, and signing out deletes it from this device.',
    'The data saved on this device is cleared.',
    needsPassword
      ? 'Your code is used and you have no password yet, so you will need a new code from your administrator.'
      : 'Signing in needs a connection and a password.',
  ]
    .filter(Boolean)
    .join(' ');
}
