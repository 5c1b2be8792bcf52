import { onlineManager, useQueryClient } from '@tanstack/react-query';

import { confirmSuccess, reportOutcome } from '@/components/ui/Toast';
import { useShowSaved } from '@/hooks/api/me';
import { photoRemoval, photoUpload } from '@/hooks/api/photo';
import { refreshAfterChange } from '@/hooks/api/queries';
import { followWrite } from '@/hooks/api/writes/follow';
import { tellOutcome } from '@/hooks/api/writes/tell';
import { copyToMemory } from '@/utils/picture-store';

import { setterForThisSession, useOwnPhoto, type Upload } from './own-photo';

const uploadWords = { saved: 'Photo updated', notSaved: 'Your new photo was not saved' };
const removalWords = { saved: 'Photo removed', notSaved: 'Your photo was not removed' };

let watchingScreens = 0;

/** For a screen that shows the upload while it is in view. Elsewhere a failure needs a toast. */
export function watchUpload() {
  watchingScreens += 1;
  return () => void (watchingScreens -= 1);
}

function changeUpload({ controller }: Upload, changes: Partial<Upload>) {
  const { upload } = useOwnPhoto.getState();
  if (upload?.controller === controller)
    useOwnPhoto.setState({ upload: { ...upload, ...changes } });
}

export function cancelUpload(upload: Upload) {
  changeUpload(upload, { cancelled: true });
  upload.controller.abort();
}

/** Sends a confirmed picture, or removes the saved one. Both carry on after their screen has gone. */
export function usePhotoSaving() {
  const queryClient = useQueryClient();
  const showSaved = useShowSaved();

  async function upload(uri: string) {
    const { upload: earlier } = useOwnPhoto.getState();
    if (earlier && !earlier.failure) return;
    const started: Upload = { uri, progress: 0, controller: new AbortController() };
    useOwnPhoto.setState({ picked: undefined, notice: undefined, upload: started });
    if (!onlineManager.isOnline())
      return changeUpload(started, { failure: 'It has not been sent yet.' });

    // Without this copy, the avatar merely waits for the server's.
    const inMemory = copyToMemory(uri).catch(() => undefined);
    const onProgress = (progress: number) => changeUpload(started, { progress });
    const update = setterForThisSession();
    const outcome = await followWrite(photoUpload({ ...started, onProgress }), uploadWords, () =>
      changeUpload(started, { unconfirmed: true }),
    );
    if (!outcome) return;

    const { cancelled, unconfirmed } = useOwnPhoto.getState().upload ?? started;
    if (outcome.status === 'saved') {
      const { photoUrl } = outcome.result;
      if (!update({ sent: { photoUrl, uri: await inMemory } })) return;
      showSaved({ photoUrl });
      update({ upload: undefined });
      if (cancelled) reportOutcome('Too late to cancel: your new photo was saved');
      else (unconfirmed ? reportOutcome : confirmSuccess)(uploadWords.saved);
    } else {
      const failure = cancelled ? 'You cancelled the upload.' : outcome.error.message;
      changeUpload(started, { failure });
      if (watchingScreens === 0 && !cancelled) tellOutcome(outcome, uploadWords);
    }
    refreshAfterChange(queryClient);
  }

  async function remove() {
    const update = setterForThisSession();
    update({ working: 'removing', notice: undefined });
    const outcome = await followWrite(photoRemoval(), removalWords, () =>
      update({ working: 'unconfirmed removal' }),
    );
    if (!outcome) return;
    const late = useOwnPhoto.getState().working === 'unconfirmed removal';
    update({ working: undefined });
    if (outcome.status === 'saved') {
      showSaved({ photoUrl: null });
      update({ sent: undefined });
    }
    if (outcome.status === 'saved' && !late) confirmSuccess(removalWords.saved);
    else tellOutcome(outcome, removalWords);
    refreshAfterChange(queryClient);
  }

  return { upload, remove };
}
