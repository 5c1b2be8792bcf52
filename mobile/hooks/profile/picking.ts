import { useOwnPhoto, setterForThisSession } from './own-photo';

export type PhotoSource = 'library' | 'camera';

/** The side of the largest picture that the server keeps. */
export const PHOTO_SIDE = 512;

/** Why a pick gave no picture, in words fit to show. */
export class PickFailure extends Error {
  constructor(
    message: string,
    readonly inSettings = false,
  ) {
    super(message);
  }
}

/**
 * Gives a picture's address, or nothing if the user cancelled. It calls `onChosen` when the picker
 * has closed and the picture is being prepared.
 */
export type PickPicture = (onChosen: () => void) => Promise<string | undefined>;

/** Runs a pick, and records how it ended. True when a picture now waits to be confirmed. */
export async function runPick(pick: PickPicture): Promise<boolean> {
  const update = setterForThisSession();
  useOwnPhoto.setState({ working: 'picking', notice: undefined });
  try {
    const picked = await pick(() => update({ working: 'preparing' }));
    return update({ working: undefined, picked }) && !!picked;
  } catch (error) {
    const { message, inSettings } =
      error instanceof PickFailure ? error : new PickFailure('No photo came back. Try again.');
    update({ working: undefined, notice: { message, inSettings } });
    return false;
  }
}
