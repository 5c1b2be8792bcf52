import { useRef } from 'react';

/** iOS cannot present a picker while the sheet is still closing. */
export function useAfterSheet() {
  const waiting = useRef<() => void>(undefined);
  return {
    run(action: () => void) {
      waiting.current = action;
    },
    onDismiss() {
      waiting.current?.();
      waiting.current = undefined;
    },
  };
}
