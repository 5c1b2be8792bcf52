import { createElement } from 'react';
import NativeFormData from 'react-native/Libraries/Network/FormData';

// As on a phone. It must be there before axios loads, which notes the class once.
globalThis.FormData = NativeFormData;

/** The phone's files by address. A picture is an object that says what it would hold. */
const files = new Map();
const CACHE = 'file:///cache';
let count = 0;

function store(folder, extension, picture) {
  const uri = `${CACHE}/${folder}/${(count += 1)}.${extension}`;
  files.set(uri, picture);
  return uri;
}

function read(uri) {
  if (!files.has(uri)) throw new Error(`No such file: ${uri}`);
  return files.get(uri);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get contents() {
    return [...files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  get size() {
    return read(this.uri).size;
  }
  delete() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    this.contents.forEach((uri) => files.delete(uri));
  }
  create = () => this.write('');
  write = (text) => void files.set(this.uri, text);
  textSync = () => read(this.uri);
  base64 = async () => Buffer.from(JSON.stringify(read(this.uri))).toString('base64');
}

export const fileSystem = { File: Entry, Directory: Entry, Paths: { cache: CACHE } };

export const expoImage = {
  Image: Object.assign((props) => createElement('ExpoImage', props), {
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
    async loadAsync(uri, { maxWidth, maxHeight }) {
      const { width, height, damaged, ...rest } = read(uri);
      if (damaged) throw new Error('Failed to load an image');
      const scale = Math.min(1, maxWidth / width, maxHeight / height);
      return { ...rest, width: Math.round(width * scale), height: Math.round(height * scale) };
    },
  }),
};

function manipulate(picture) {
  return {
    crop: (crop) => manipulate({ ...picture, width: crop.width, height: crop.height, crop }),
    resize: (size) => manipulate({ ...picture, ...size }),
    renderAsync: async () => ({
      ...picture,
      async saveAsync({ format }) {
        const size = picture.width * picture.height * (picture.bytesPerPixel ?? 0.2);
        return { uri: store('ImageManipulator', format, { ...picture, format, size }) };
      },
    }),
  };
}

export const manipulator = { ImageManipulator: { manipulate }, SaveFormat: { WEBP: 'webp' } };

export const picker = {
  CameraType: { front: 'front' },
  requestMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

export const pictures = {
  files,
  /** The addresses of the pictures on the phone. */
  left: () => [...files.keys()].filter((uri) => !uri.endsWith('.json')),
  /** What the picker answers, once it has copied a photo into the app's folder. */
  picked: (picture = {}) => ({
    canceled: false,
    assets: [{ uri: store('ImagePicker', 'jpg', { width: 6048, height: 6048, ...picture }) }],
  }),
  reset() {
    files.clear();
    picker.requestMediaLibraryPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
    picker.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
    picker.launchImageLibraryAsync.mockReset().mockImplementation(async () => this.picked());
    picker.launchCameraAsync.mockReset().mockImplementation(async () => this.picked());
    picker.getPendingResultAsync.mockReset().mockResolvedValue(null);
  },
};
