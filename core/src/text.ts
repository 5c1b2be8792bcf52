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

/**
 * Whether text is too long for any cleaning to bring it within a limit. Ask this first: putting a
 * long run of combining marks in order takes quadratic time.
 */
export function isFarTooLong(typed: string, maxLength: number): boolean {
  return typed.length > maxLength * 10;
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

/**
 * Cleans an identifier, such as an e-mail, to what a plain keyboard types. Phones and word
 * processors put in their own apostrophes and dashes, which look the same and would not match.
 */
export function cleanIdentifier(typed: string): string {
  return cleanLine(
    asciiDigits(typed)
      .replace(/\p{Cf}/gu, '')
      .replace(/[\u00b4\u02bb\u02bc\u2018\u2019\u2032]/g, "'")
      .normalize('NFKC')
      .replace(/[\u2010-\u2015\u2212]/g, '-'),
  );
}

// Accents, Hebrew points, and Arabic's vowel signs, hamza marks and stretching stroke.
const optionalMarks = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]|\u0640/g;

// prettier-ignore
const plainLetters: Record<string, string> = {
  // A stroke or a ligature is no combining mark, and sigma has a form of its own at a word's end.
  đ: 'd', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ς: 'σ',
  // Arabic and Persian keyboards have different keys for these.
  '\u06cc': '\u064a', '\u0649': '\u064a', '\u06a9': '\u0643', '\u0629': '\u0647',
};

function withoutMarks(text: string): string {
  return cleanIdentifier(text).normalize('NFKD').replace(optionalMarks, '');
}

function foldLetters(text: string): string {
  // By way of capitals, so that ß meets ss and ı meets i.
  const lowerCase = withoutMarks(text).toUpperCase().toLowerCase();
  return lowerCase.replace(/[^ -~]/g, (letter) => plainLetters[letter] ?? letter);
}

/**
 * The form in which searches compare text: no letter case, accents or keyboard differences.
 * Names are stored in it too, so changing it takes a migration.
 */
export function searchForm(text: string): string {
  return foldLetters(text);
}

/** A password or a code in plain lower case, to compare with a word list or an alphabet. */
export function dictionaryForm(typed: string): string {
  return foldLetters(typed);
}

/** A typed number with the digits 0 to 9, and without what a keyboard or a paste put around them. */
export function numberForm(typed: string): string {
  return withoutMarks(typed);
}
