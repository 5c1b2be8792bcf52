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
