/** A browser takes a zone's old and new names alike, so the first download needs no list of them. */
export const namesOfZone = (timeZone: string) => [timeZone];
