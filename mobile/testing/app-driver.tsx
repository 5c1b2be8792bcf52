import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { savePin } from '@/hooks/auth/pin';
import { saveServerAddress } from '@/hooks/auth/server-address';
import { beginSession, restoreSession, useSessionStore } from '@/hooks/auth/session';

import { SERVER, standIn } from './stand-in';

// A cache's timers outlive its test by minutes, and must not keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

export const PIN = '135790';

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Picks in the platform's date or time picker. `picked` is on the device's clock. */
export async function pickDate(label, picked) {
  await press(new RegExp(`^${label}:`));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, picked));
  if (Platform.OS === 'ios') await press('Done');
}

/** Chooses in a select field, by the option's value. */
export async function choose(label, value) {
  if (Platform.OS === 'ios') await press(new RegExp(`^${label.replace(/[()]/g, '\\$&')}:`));
  // The options may still be loading.
  const picker = await waitFor(() => {
    const found = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
    expect(found.props.children.map((item) => item.props.value)).toContain(value);
    return found;
  });
  await act(async () => picker.props.onValueChange(value));
  if (Platform.OS === 'ios') await press('Done');
}

export async function enterPin(pin = PIN) {
  for (const digit of pin) await press(digit);
}

/** Starts the app with nothing in memory. What the device has stored is still there. */
export async function coldStart() {
  await cleanupAsync();
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  render(<App />);
  await act(async () => {});
}

/** Leaves the device as a signed-in user with a PIN would have left it. */
export async function installSession() {
  await saveServerAddress(SERVER);
  await restoreSession();
  await beginSession({ token: 'token', user: standIn.data.me });
  await savePin(standIn.data.me.id, PIN);
}

/** Opens the app as `standIn.data.me`, unlocked, on Home. */
export async function openApp() {
  await installSession();
  await coldStart();
  await enterPin();
  await screen.findByText(/days? remaining/);
}
