import type { User } from '@employee-leave/core/schemas/people';

import { uploadPart } from '@/utils/picture-store';

import { ApiError } from './api-error';
import { api, call } from './client';
import { useShowSaved } from './me';
import { useChange } from './queries';

const STALLED_AFTER_MS = 15_000;
// Progress counts the bytes handed to the system, which may hold a whole photo before sending it.
const ANSWER_WITHIN_MS = 30_000;

interface PhotoUpload {
  uri: string;
  controller: AbortController;
  onProgress: (fraction: number) => void;
}

/** Has no time limit as a whole, so that it can finish on a weak signal, but gives up when stalled. */
export async function sendPhoto({ uri, controller, onProgress }: PhotoUpload): Promise<User> {
  const data = new FormData();
  data.append('photo', await uploadPart(uri));

  let stalled = false;
  let finished = false;
  let timer = setTimeout(giveUp, STALLED_AFTER_MS);
  function giveUp() {
    stalled = true;
    controller.abort();
  }

  try {
    return await call<User>({
      method: 'POST',
      url: '/me/photo',
      data,
      // Android refuses a form under the type that axios would give it. A browser sets its own.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0, bytes }) => {
        if (finished || bytes === 0) return;
        clearTimeout(timer);
        timer = setTimeout(giveUp, progress < 1 ? STALLED_AFTER_MS : ANSWER_WITHIN_MS);
        onProgress(progress);
      },
    });
  } catch (error) {
    throw stalled ? new ApiError('timeout', 'The connection stalled.') : error;
  } finally {
    finished = true;
    clearTimeout(timer);
  }
}

export function useUploadPhoto() {
  const showSaved = useShowSaved();
  return useChange(sendPhoto, ({ photoUrl }) => showSaved({ photoUrl }));
}

export function useRemovePhoto() {
  const showSaved = useShowSaved();
  return useChange<void, User>(
    () => api.delete('/me/photo'),
    () => showSaved({ photoUrl: null }),
  );
}
