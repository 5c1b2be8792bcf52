import { useEffect, useEffectEvent } from 'react';

/** Lets a physical keyboard work the keypad. */
export function useTypedKeys(onKey: (key: string) => void) {
  const handle = useEffectEvent((event: KeyboardEvent) => {
    if (!event.repeat && !event.ctrlKey && !event.metaKey) onKey(event.key);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => handle(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
