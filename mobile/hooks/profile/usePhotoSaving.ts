import type { User } from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { confirmSuccess, reportFailure } from '@/components/ui/Toast';
import { toApiError } from '@/hooks/api/api-error';
import { meKey } from '@/hooks/api/me';
import { useRemovePhoto, useUploadPhoto } from '@/hooks/api/photo';
import { useAccount } from '@/hooks/auth/account';
import { copyToMemory } from '@/utils/picture-store';

import { useOwnPhoto, whileSignedIn, type Upload } from './own-photo';

// The server may still be working on an upload that the app has let go of.
const RECHECK_WAITS_MS = [1000, 3000, 10_000];

let watchers = 0;

/** For a screen that shows the upload while it is in view. Elsewhere a failure needs a toast. */
export function watchUpload() {
  watchers += 1;
  return () => void (watchers -= 1);
}

/** Sends a confirmed picture, or removes the saved one. Both carry on after their screen has gone. */
export function usePhotoSaving() {
  const { me } = useAccount();
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto().mutateAsync;
  const removePhoto = useRemovePhoto().mutateAsync;

  async function checkCancelledUpload(update: ReturnType<typeof whileSignedIn>) {
    const { sent } = useOwnPhoto.getState();
    for (const wait of RECHECK_WAITS_MS) {
      await new Promise((resolve) => setTimeout(resolve, wait));
      await queryClient.invalidateQueries({ queryKey: meKey });
      const now = useOwnPhoto.getState();
      if (now.upload || now.sent !== sent) return;
      const photoUrl = queryClient.getQueryData<User>(meKey)?.photoUrl;
      if (photoUrl && photoUrl !== me.photoUrl) {
        return void update({ notice: { message: 'Too late to cancel: the photo had arrived.' } });
      }
    }
  }

  async function upload(uri: string) {
    const { upload: earlier } = useOwnPhoto.getState();
    if (earlier && !earlier.failure) return;
    const update = whileSignedIn();
    const started: Upload = { uri, progress: 0, controller: new AbortController() };
    update({ picked: undefined, notice: undefined, upload: started });
    try {
      const inMemory = await copyToMemory(uri);
      const { photoUrl } = await uploadPhoto({
        ...started,
        onProgress: (progress) => update({ upload: { ...started, progress } }),
      });
      if (update({ upload: undefined, sent: { photoUrl, uri: inMemory } })) {
        confirmSuccess('Photo updated');
      }
    } catch (error) {
      const failure = toApiError(error);
      if (failure.code === 'cancelled') {
        if (update({ upload: undefined })) await checkCancelledUpload(update);
      } else if (update({ upload: { ...started, failure } }) && watchers === 0) {
        reportFailure('Your new photo did not upload. Retry from Profile.');
      }
    }
  }

  async function remove() {
    const update = whileSignedIn();
    update({ working: 'removing', notice: undefined });
    try {
      await removePhoto();
      if (update({ working: undefined, sent: undefined })) confirmSuccess('Photo removed');
    } catch (error) {
      update({ working: undefined, notice: { message: toApiError(error).message } });
    }
  }

  return { upload, remove };
}
