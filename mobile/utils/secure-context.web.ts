/** Browsers offer hashing only over HTTPS or on localhost. */
export const { isSecureContext } = window;
