import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
// Under Jest, the library leaves it to the test to give React Native's components their classes.
import 'react-native-css-interop/dist/runtime/components';

import { layOut } from './boxes';
import { faultsIn } from './faults';

const { styles } = globalThis.layoutTools;
StyleSheet.registerCompiled(styles);

const phones = [100, 200].flatMap((textSize) => [
  { width: 320, height: 568, fontScale: textSize / 100 },
  { width: 390, height: 844, fontScale: textSize / 100 },
]);

const followingTextSize = Object.fromEntries(
  Object.entries(styles.rules).filter(([, rule]) => JSON.stringify(rule).includes('fontScale')),
);

function changeTo(phone) {
  const window = { ...Dimensions.get('window'), ...phone };
  Dimensions.set({ window, screen: window });
  // A style reads the text size only once, unless it is replaced as in a hot reload.
  StyleSheet.registerCompiled({ rules: structuredClone(followingTextSize) });
}

/** Lays out what is rendered on a small and a common phone, at two text sizes. Gives what is wrong. */
export async function layoutFaults() {
  const faults = new Set();
  for (const phone of phones) {
    await act(async () => changeTo(phone));
    const where = `At ${phone.width} wide and ${phone.fontScale * 100}% text`;
    for (const window of layOut(screen.toJSON(), phone)) {
      faultsIn(window, phone).forEach((fault) => faults.add(`${where}, ${fault}`));
    }
  }
  return [...faults];
}
