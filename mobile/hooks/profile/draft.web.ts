// A browser asks before it drops a page with unsaved work, so nothing needs keeping.
export const readDraft = () => ({});
export function updateDraft() {}
export async function wipeDraft() {}
