/** Whether the PIN can be hashed here. A phone always can. */
export const isSecureContext = true;
