/** A button stays this long after a tap, so that a second tap cannot hit what takes its place. */
export const DOUBLE_TAP_MS = 400;
