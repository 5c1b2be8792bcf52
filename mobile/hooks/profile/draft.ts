import { File, Paths } from 'expo-file-system';

import type { ProfileEdits } from './profile-edits';

/**
 * Unsaved work on the profile. A phone may end the app at any time, and does so on purpose behind
 * the camera or when a permission changes in Settings.
 */
export interface Draft {
  edits?: ProfileEdits;
  /** A prepared picture that the server does not have yet. */
  photo?: string;
  /** The system's picker is open. */
  picking?: boolean;
}

// A changed shape needs a new name.
const draftFile = () => new File(Paths.cache, 'profile-draft-1.json');

export function readDraft(userId: string): Draft {
  try {
    const { owner, ...draft }: Draft & { owner: string } = JSON.parse(draftFile().textSync());
    if (owner !== userId) return {};
    // The system empties the cache folder when space runs low.
    return draft.photo && !new File(draft.photo).exists ? { ...draft, photo: undefined } : draft;
  } catch {
    return {};
  }
}

export function updateDraft(userId: string, changes: Draft) {
  try {
    draftFile().write(JSON.stringify({ ...readDraft(userId), ...changes, owner: userId }));
  } catch {
    // A full disk must not stop the editing itself.
  }
}

export async function wipeDraft() {
  const file = draftFile();
  if (file.exists) file.delete();
}
