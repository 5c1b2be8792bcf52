import type { User } from '@employee-leave/core/schemas/people';

import { uploadPart } from '@/utils/picture-store';

import { ApiError } from './api-error';
import { api, call, keyHeader, settleWrite, type Write } from './client';

const STALLED_AFTER_MS = 15_000;
// Progress counts the bytes handed to the system, which may hold a whole photo before sending it.
const ANSWER_WITHIN_MS = 30_000;

interface PhotoUpload {
  uri: string;
  controller: AbortController;
  onProgress: (fraction: number) => void;
}

/** Has no time limit as a whole, so that it can finish on a weak signal, but gives up when stalled. */
export async function sendPhoto(
  { uri, controller, onProgress }: PhotoUpload,
  key: string,
): Promise<User> {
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
      headers: { 'Content-Type': 'multipart/form-data', ...keyHeader(key) },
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

export const photoUpload = (upload: PhotoUpload): Write<User> => ({
  send: (key) => sendPhoto(upload, key),
  settle: settleWrite,
});

export const photoRemoval = () => api.delete<User>('/me/photo');
