import { z } from 'zod';

import { readCode } from '../one-time-code';
import {
  cleanIdentifier,
  cleanLine,
  cleanNote,
  hasBrokenCharacter,
  isFarTooLong,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  textLength,
} from '../text';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

function text(label: string, maxLength: number, clean: (typed: string) => string) {
  const tooLong = { error: `${label} can have at most ${maxLength} characters`, abort: true };
  return z
    .string({
      error: ({ input }) => `${label} ${input === undefined ? 'is required' : 'must be text'}`,
    })
    .refine((typed) => !isFarTooLong(typed, maxLength), tooLong)
    .refine((typed) => !hasBrokenCharacter(typed), `${label} contains a broken character`)
    .overwrite(clean)
    .refine((value) => textLength(value) <= maxLength, tooLong);
}

export const optionalLine = (label: string) => text(label, MAX_LABEL_LENGTH, cleanLine);
export const requiredLine = (label: string) => optionalLine(label).min(1, `${label} is required`);

export const identifier = (label: string) =>
  text(label, MAX_LABEL_LENGTH, cleanIdentifier).min(1, `${label} is required`);

export const optionalNote = (label: string) => text(label, MAX_NOTE_LENGTH, cleanNote);
export const requiredNote = (label: string) => optionalNote(label).min(1, `${label} is required`);

export const id = (message = 'This id is not valid') => z.guid(message).toLowerCase();

export const calendarDate = (label: string) =>
  z.iso.date({
    error({ input }) {
      if (!input) return `${label} is required`;
      const isSpeltRight = typeof input === 'string' && /^\d{4,}-\d\d-\d\d$/.test(input);
      return `${label} ${isSpeltRight ? 'is not a real date' : 'must be written as YYYY-MM-DD'}`;
    },
  });

export const year = z
  .number('Year must be a number')
  .int('Year must be a whole number')
  .min(1900, 'Year must be 1900 or later')
  .max(9998, 'Year must be before 9999');

export const yearInAddress = z.coerce.number('Year must be a number').pipe(year);

// A Turkish keyboard starts a field with İ, whose lower case would keep a second dot.
const cleanEmail = (typed: string) =>
  cleanIdentifier(typed)
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/^mailto:/, '');

// Any script is allowed, but not the quotes, brackets and slashes that come along with a paste.
const emailShape =
  /^[^\s@.,;:<>()[\]"“”\\]+(\.[^\s@.,;:<>()[\]"“”\\]+)*@[\p{L}\p{M}\d_-]+(\.[\p{L}\p{M}\d_-]+)+$/u;

export const email = text('E-mail', MAX_EMAIL_LENGTH, cleanEmail)
  .min(1, 'E-mail is required')
  .regex(emailShape, 'Enter an e-mail like name@example.org');

// Keyboards compose accents differently; spaces are part of a password and stay.
const password = text('Password', MAX_PASSWORD_LENGTH, (typed) => typed.normalize('NFC'));

export const existingPassword = password.min(1, 'Password is required');

export const newPassword = password.refine(
  (value) => textLength(value) >= MIN_PASSWORD_LENGTH,
  `Password needs at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const oneTimeCode = (label: string) =>
  text(label, MAX_LABEL_LENGTH, readCode).min(1, `${label} is required`);
