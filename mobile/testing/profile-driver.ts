import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { openApp, press } from './app-driver';
import { device } from './device';
import { picker } from './pictures';

/** Makes the app refresh, and look for the server if it had lost it. */
export async function returnToApp() {
  await act(async () => device.setAppState('background'));
  await act(async () => device.setAppState('active'));
}

export async function openEditor() {
  await openApp();
  await press('Profile', 'tab');
  await press('Edit profile');
}

/** On iOS a choice takes effect once its sheet has gone. */
export async function chooseInPhotoMenu(...choices) {
  await press(/^(Add|Change) photo$/);
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  for (const choice of choices) await press(choice);
  if (Platform.OS !== 'ios') return;
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  await act(async () => sheet.props.onDismiss());
}

export const pick = (source = 'Choose from library') => chooseInPhotoMenu(source);

/** Looks for the toast first, since it may be gone by the time the screen has closed. */
export async function confirmPhoto(toast) {
  await press('Use photo');
  if (toast) await screen.findByText(toast);
  await waitFor(() => expect(screen.queryByText('New photo')).toBeNull());
}
