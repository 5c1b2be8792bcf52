import { createHash, randomUUID } from 'node:crypto';
import { AppState, BackHandler, Linking } from 'react-native';

import { pictures } from './pictures';

const keychain = new Map();
const networkListeners = new Set();
const appStateListeners = new Set();
const linkListeners = new Set();
const backListeners = new Set();
let connected = true;

const addingTo = (listeners) => (_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key ${key}`);
    keychain.set(key, value);
  },
  deleteItemAsync: async (key) => void keychain.delete(key),
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  randomUUID,
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: connected });
    return () => networkListeners.delete(listener);
  },
};

export const sharing = {
  async shareAsync(uri, options) {
    device.sharedFiles.push({
      name: uri.split('/').pop(),
      bytes: pictures.files.get(uri),
      ...options,
    });
  },
};

/** The phone around the app: its keychain, network, foreground, links and back button. */
export const device = {
  keychain,
  /** What was handed to the share sheet, oldest first. */
  sharedFiles: [],
  get connected() {
    return connected;
  },
  setConnected(isConnected) {
    connected = isConnected;
    networkListeners.forEach((listener) => listener({ isConnected }));
  },
  setAppState(state) {
    appStateListeners.forEach((listener) => listener(state));
  },
  openLink(url) {
    linkListeners.forEach((listener) => listener({ url }));
  },
  /** As Android does it: the newest listener first, until one takes it. */
  pressBack() {
    return [...backListeners].reverse().some((listener) => listener());
  },
  reset() {
    keychain.clear();
    this.sharedFiles = [];
    connected = true;
    AppState.addEventListener = addingTo(appStateListeners);
    Linking.addEventListener = addingTo(linkListeners);
    BackHandler.addEventListener = addingTo(backListeners);
  },
};
