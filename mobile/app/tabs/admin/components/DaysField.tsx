import { typedAllowanceDays } from '@employee-leave/core/schemas/allowance';
import { z } from 'zod';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

/** Reads a field that may be left empty, as null. */
export const daysOrEmpty = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(typedAllowanceDays.nullable());

/** The decimal keypad has the device's own separator, and `typedAllowanceDays` reads any. */
export function DaysField(props: TextFieldProps) {
  return <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus {...props} />;
}
