/** A browser has no keychain, so secrets live in this origin's local storage. */
export const secretStore = {
  open: async () => {},
  read: async (key: string) => localStorage.getItem(key),
  write: async (key: string, value: string) => localStorage.setItem(key, value),
  erase: async (key: string) => localStorage.removeItem(key),
};
