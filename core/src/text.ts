import { asciiDigits } from './digits';

export const MAX_LABEL_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;

const controls = /(?![\t\n])\p{Cc}/gu;
// Word processors paste a soft line break as a vertical tab.
const lineBreaks = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Direction marks, the zero-width space, the soft hyphen and the byte order mark arrive with pastes.
const pasteDebris = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Beside spaces and format marks, Hangul fillers and the empty Braille cell draw nothing.
const visible = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Length in Unicode code points, the unit of every limit. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

export function looksEmpty(text: string): boolean {
  return !visible.test(text);
}

/** Half of a surrogate pair has no UTF-8 form, so no database could store it. */
export function hasBrokenCharacter(text: string): boolean {
  return Array.from(text).some((character) => /^[\ud800-\udfff]$/.test(character));
}

/** Cleans one line, such as a name. Joiners stay, since Persian and emoji depend on them. */
export function cleanLine(typed: string): string {
  const line = typed
    .replace(pasteDebris, '')
    .replace(/[\s\u0085]/g, ' ')
    .replace(controls, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
  return looksEmpty(line) ? '' : line;
}

/** Cleans free text, such as a reason, and keeps its line breaks. */
export function cleanNote(typed: string): string {
  const note = typed.replace(lineBreaks, '\n').replace(controls, '').trim();
  return looksEmpty(note) ? '' : note;
}

// A stroke is no combining mark, and sigma has a form of its own at the end of a word.
const plainLetters: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', ς: 'σ' };

/** The form in which searches compare text: no letter case, accents or keyboard width. */
export function searchForm(text: string): string {
  return (
    asciiDigits(cleanLine(text))
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[\u2018\u2019]/g, "'")
      // By way of capitals, so that ß meets ss and ı meets i.
      .toUpperCase()
      .toLowerCase()
      .replace(/[đłøς]/g, (letter) => plainLetters[letter] ?? letter)
  );
}
