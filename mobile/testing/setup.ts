import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { device } from './device';
import { pictures } from './pictures';
import { standIn } from './stand-in';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./device').netInfo);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// jest-expo's own mocks of these two store nothing and hash to "".
jest.mock('expo-secure-store', () => jest.requireActual('./device').secureStore);
jest.mock('expo-crypto', () => jest.requireActual('./device').crypto);
jest.mock('expo-file-system', () => jest.requireActual('./pictures').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('./pictures').manipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./pictures').picker);
jest.mock('expo-image', () => jest.requireActual('./pictures').expoImage);
jest.mock('expo-sharing', () => jest.requireActual('./device').sharing);
// So that a test finds a tab by one role on both platforms. screen-readers.test has iOS's own.
jest.mock('@/components/ui/tab-role', () => jest.requireActual('../components/ui/tab-role.ts'));
jest.mock('expo-linking', () => ({
  createURL: () => 'employee-leave://',
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

// Only a failing test waits this long; the first render on a busy machine is slow.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  // The whole app runs on real timers, so lists and queries also update between a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  await AsyncStorage.clear();
  device.reset();
  pictures.reset();
  standIn.reset();
  onlineManager.setOnline(true);
});
