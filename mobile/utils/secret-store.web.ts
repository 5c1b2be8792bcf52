/** A browser has no keychain, so secrets live in this origin's local storage, which tabs share. */
export const secretStore = {
  open: async () => {},
  read: async (key: string) => localStorage.getItem(key),
  write: async (key: string, value: string) => localStorage.setItem(key, value),
  erase: async (key: string) => localStorage.removeItem(key),
  exclusively: <Result>(key: string, task: () => Promise<Result>) =>
    navigator.locks.request(key, task),
  onChangeElsewhere(key: string, listener: () => void) {
    const stop = new AbortController();
    const { signal } = stop;
    // No key means that the storage was cleared.
    addEventListener('storage', (event) => (event.key ?? key) === key && listener(), { signal });
    // A page that comes back from the browser's history heard nothing meanwhile.
    addEventListener('pageshow', (event) => event.persisted && listener(), { signal });
    return () => stop.abort();
  },
};
