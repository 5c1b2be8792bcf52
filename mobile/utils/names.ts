import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Scripts whose letters join, or whose names are not abbreviated word by word.
const oneInitialScript =
  /^[\u0600-\u08ff\u1100-\u11ff\u2e80-\ud7ff\uf900-\ufeff\uff66-\uffdc\u{20000}-\u{3ffff}]/u;
// A keycap emoji starts with a digit. An ʻokina counts as a letter, but reads as an apostrophe.
const letterOrDigit = /^(?![\u02b9-\u02bf])[\p{L}\p{N}](?!\ufe0f)/u;

function firstLetter(word: string): string | undefined {
  return [...splitGraphemes(word)].find((character) => letterOrDigit.test(character));
}

/** The first and last word's letters. A name without letters gives its first character. */
export function initialsOf(fullName: string): string {
  const [first, ...others] = fullName.split(' ').flatMap((word) => firstLetter(word) ?? []);
  if (first === undefined) return [...splitGraphemes(fullName)][0] ?? '';
  if (oneInitialScript.test(first)) return first;
  const last = others.filter((letter) => !oneInitialScript.test(letter)).at(-1) ?? '';
  return (first + last).toUpperCase();
}

/** Joins the facts that are present, as in "E-0042 · Security". */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
