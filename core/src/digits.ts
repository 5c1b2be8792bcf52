// The zero of each script: Arabic, Persian, Devanagari, Bengali, Thai, Myanmar, full-width.
const zeros = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040, 0xff10];

/** Rewrites digits typed on other keyboards as 0 to 9 and leaves the rest alone. */
export function asciiDigits(typed: string): string {
  return typed.replace(/[\u0660-\uff19]/g, (character) => {
    const point = character.charCodeAt(0);
    const zero = zeros.find((start) => point >= start && point <= start + 9);
    return zero === undefined ? character : String(point - zero);
  });
}
