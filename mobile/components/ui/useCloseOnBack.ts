/** On a phone, the modal itself hears Android's Back. */
export function useCloseOnBack(_open: boolean, _onClose: () => void) {}
