export const pictureRefusals = {
  empty: 'This file is empty',
  heic: 'HEIC photos cannot be read here. Save the photo as a JPEG and try again',
  unreadable: 'This file is not a readable JPEG, PNG, WebP or AVIF picture',
  damaged: 'This photo is damaged or incomplete. Choose another one',
  slow: 'This photo takes too long to read. Choose a smaller one',
};

export function isHeic(bytes: Uint8Array): boolean {
  return /^ftyp(hei[cxms]|hev[cx])/.test(String.fromCharCode(...bytes.subarray(4, 12)));
}

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

/** Whether a JPEG stops before its end. Browsers draw such a file with the rest left blank. */
export function isCutOffJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE) return false;
  // The segments before the picture are skipped, since a thumbnail there has an end of its own.
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    const isPadding = bytes[at + 1] === MARKER;
    at += isPadding ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  for (; at < bytes.length; at += 1) {
    if (bytes[at] === MARKER && bytes[at + 1] === END_OF_IMAGE) return false;
  }
  return true;
}
