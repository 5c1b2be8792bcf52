import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const INSTALLED = 'installed';
const KEY_LIST = 'keys';
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The keychain cannot be listed, so the keys in use are a secret of their own.
async function storedKeys(): Promise<string[]> {
  // A damaged list must not stop every later write.
  const list = await SecureStore.getItemAsync(KEY_LIST, options).catch(() => null);
  return list?.match(/[\w.-]+/g) ?? [];
}

function storeKeys(keys: string[]) {
  return SecureStore.setItemAsync(KEY_LIST, keys.join(' '), options);
}

/** Small secrets, kept in the keychain or keystore. */
export const secretStore = {
  /** The iOS keychain outlives an uninstall; the app's own storage does not. */
  async open() {
    if (await AsyncStorage.getItem(INSTALLED)) return;
    for (const key of await storedKeys()) await SecureStore.deleteItemAsync(key, options);
    await storeKeys([]);
    await AsyncStorage.setItem(INSTALLED, 'yes');
  },
  read: (key: string) => SecureStore.getItemAsync(key, options),
  async write(key: string, value: string) {
    const keys = await storedKeys();
    if (!keys.includes(key)) await storeKeys([...keys, key]);
    await SecureStore.setItemAsync(key, value, options);
  },
  erase: (key: string) => SecureStore.deleteItemAsync(key, options),
  // A phone runs one copy of the app, so there is nobody to wait for or to hear from.
  exclusively: <Result>(_key: string, task: () => Promise<Result>) => task(),
  onChangeElsewhere: (_key: string, _listener: () => void) => () => {},
};
