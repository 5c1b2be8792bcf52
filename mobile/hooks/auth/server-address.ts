import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'server-address';

/** The address that the user entered, else the one that the app was built with. */
export async function loadServerAddress(): Promise<string | null> {
  return (await AsyncStorage.getItem(KEY)) ?? (process.env.EXPO_PUBLIC_SERVER_URL || null);
}

export function saveServerAddress(address: string): Promise<void> {
  return AsyncStorage.setItem(KEY, address);
}
