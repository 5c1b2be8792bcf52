/** On a phone the keypad on screen is the only way in. */
export function useTypedKeys(_onKey: (key: string) => void) {}
