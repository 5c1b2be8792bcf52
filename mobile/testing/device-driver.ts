import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { enterPin, PIN, press, type } from './app-driver';
import { device } from './device';
import { standIn } from './stand-in';

export const heading = (name) => screen.findByRole('heading', { name });

export async function signInWithPassword() {
  await type('E-mail', standIn.data.me.email);
  await type('Password', 'a long password');
  await press('Sign in');
}

export async function choosePin(pin = PIN, title = 'Choose a PIN') {
  await heading(title);
  await enterPin(pin);
  await heading('Confirm your PIN');
  await enterPin(pin);
}

export async function enterWrongPins(count) {
  for (let done = 0; done < count; done += 1) await enterPin('000000');
}

/** Leaves the app and returns. `meanwhile` moves the fake clock. */
export async function goAway(meanwhile) {
  await act(async () => device.setAppState('background'));
  await act(async () => meanwhile());
  await act(async () => device.setAppState('active'));
}

export const savedData = () => AsyncStorage.getItem('saved-data');

export const untilSaved = (text) => waitFor(async () => expect(await savedData()).toContain(text));
