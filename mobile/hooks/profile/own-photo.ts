import { create } from 'zustand';

import { useSessionStore } from '@/hooks/auth/session';
import { deletePicture } from '@/utils/picture-store';

import { updateDraft } from './draft';

export interface Upload {
  uri: string;
  /** From 0 to 1. */
  progress: number;
  controller: AbortController;
  /** The user has asked to stop. It may have arrived all the same. */
  cancelled?: boolean;
  /** No answer came, and the server has yet to say whether it arrived. */
  unconfirmed?: boolean;
  /** Why it is known not to be saved. Set while the picture waits for Retry. */
  failure?: string;
}

interface OwnPhoto {
  /** A picture that the user has yet to confirm. */
  picked?: string;
  upload?: Upload;
  /** The last upload, shown from memory so that nothing flickers while its new address loads. */
  sent?: { photoUrl: string | null; uri?: string };
  working?: 'picking' | 'preparing' | 'removing' | 'unconfirmed removal';
  /** Why the last pick gave no picture, and whether the phone's settings can mend that. */
  notice?: { message: string; inSettings?: boolean };
}

/** A change of the user's photo. It lives outside the screens, so leaving one loses nothing. */
export const useOwnPhoto = create<OwnPhoto>(() => ({}));

const unsent = ({ picked, upload }: OwnPhoto) => [picked, upload?.uri];

useOwnPhoto.subscribe((now, before) => {
  const { session } = useSessionStore.getState();
  // Ending a session wipes all its files.
  if (!session) return;
  for (const uri of unsent(before)) {
    if (uri && !unsent(now).includes(uri)) deletePicture(uri);
  }
  updateDraft(session.userId, {
    photo: now.picked ?? now.upload?.uri,
    picking: now.working === 'picking',
  });
});

useSessionStore.subscribe(({ session }, before) => {
  if (!before.session || before.session.token === session?.token) return;
  useOwnPhoto.getState().upload?.controller.abort();
  useOwnPhoto.setState({}, true);
});

/** Gives a setter for slow work. Once this session has ended, it changes nothing and returns false. */
export function setterForThisSession() {
  const { session } = useSessionStore.getState();
  return (changes: Partial<OwnPhoto>): boolean => {
    const current = !!session && session.token === useSessionStore.getState().session?.token;
    if (current) useOwnPhoto.setState(changes);
    return current;
  };
}
