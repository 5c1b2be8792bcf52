/** Browsers press a switch or box with the space bar; react-native-web only does so for buttons. */
export function onSpaceBar(press: () => void, disabled?: boolean) {
  return {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      press();
    },
  };
}
