import type { SharedFile } from './share';

// Safari reads a download's address only after asking the user, so it cannot be revoked at once.
const addresses: string[] = [];

// Many desktop browsers have no share sheet.
export const canShare = 'share' in navigator;

export async function shareText(text: string) {
  try {
    await navigator.share({ text });
  } catch (error) {
    // Closing the sheet is no failure.
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}

/** A browser downloads the file. */
export async function shareFile({ name, bytes, mimeType }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  addresses.push(link.href);
}

export function deleteSharedFiles() {
  addresses.splice(0).forEach((address) => URL.revokeObjectURL(address));
}
