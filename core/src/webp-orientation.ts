const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const EXIF_ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

const nameAt = (bytes: Uint8Array, at: number) =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

/** Where the EXIF data starts. Some programs put a JPEG's "Exif" label before it. */
function findExif(bytes: Uint8Array, view: DataView): number | undefined {
  for (let at = RIFF_HEADER_BYTES; at + CHUNK_HEADER_BYTES <= bytes.length;) {
    const content = at + CHUNK_HEADER_BYTES;
    if (nameAt(bytes, at) === 'EXIF')
      return nameAt(bytes, content) === 'Exif' ? content + 6 : content;
    const size = view.getUint32(at + 4, true);
    at = content + size + (size % 2);
  }
  return undefined;
}

/**
 * Gives a WebP's EXIF orientation (1 to 8, where 1 is upright), and sets it to 1 in the bytes.
 * Browsers disagree on whether to apply it, so this leaves the turning to the caller alone.
 */
export function takeWebpOrientation(bytes: Uint8Array): number {
  if (nameAt(bytes, 0) !== 'RIFF' || nameAt(bytes, 8) !== 'WEBP') return 1;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const exif = findExif(bytes, view);
  if (exif === undefined) return 1;
  try {
    const littleEndian = nameAt(bytes, exif).startsWith('II');
    const directory = exif + view.getUint32(exif + 4, littleEndian);
    for (let index = 0; index < view.getUint16(directory, littleEndian); index += 1) {
      const entry = directory + 2 + index * EXIF_ENTRY_BYTES;
      if (view.getUint16(entry, littleEndian) !== ORIENTATION_TAG) continue;
      const orientation = view.getUint16(entry + 8, littleEndian);
      view.setUint16(entry + 8, 1, littleEndian);
      return orientation >= 1 && orientation <= 8 ? orientation : 1;
    }
  } catch {
    // EXIF data that points outside the file is no reason to refuse the picture.
  }
  return 1;
}
