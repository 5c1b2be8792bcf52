import { useOwnPhoto } from '@/hooks/profile/own-photo';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

/** Asks before a reload drops a photo that the server does not have yet, on any screen. */
export function UnfinishedProfile() {
  useUnloadWarning(useOwnPhoto(({ upload }) => !!upload));
  return null;
}
