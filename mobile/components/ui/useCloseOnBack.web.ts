import { useEffect, useEffectEvent } from 'react';

declare const CloseWatcher: (new () => { onclose: () => void; destroy(): void }) | undefined;

/** Has Android's Back close a sheet, where it would leave the screen or the app. */
export function useCloseOnBack(open: boolean, onClose: () => void) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    // Safari has neither this nor such a button.
    if (!open || typeof CloseWatcher === 'undefined') return;
    const watcher = new CloseWatcher();
    watcher.onclose = () => close();
    return () => watcher.destroy();
  }, [open]);
}
