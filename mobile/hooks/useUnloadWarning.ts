/** Only a browser page can be reloaded or closed with a question first. */
export function useUnloadWarning(_active: boolean) {}
