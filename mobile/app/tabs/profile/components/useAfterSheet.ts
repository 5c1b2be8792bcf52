/** Runs what a sheet's button asked for. A browser opens its file dialog only within the gesture. */
export function useAfterSheet(): { run: (action: () => void) => void; onDismiss?: () => void } {
  return { run: (action) => action() };
}
