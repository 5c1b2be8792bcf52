/** Has the browser keep the build's files, so that the app starts without a connection. */
export function keepAppShell() {
  // Metro serves no worker. A private window may refuse one, and the app then needs the network to start.
  if (__DEV__) return;
  navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).catch(() => undefined);
}
