import { TextField, type TextFieldProps } from '@/components/form/TextField';

/** The decimal keypad has the device's own separator, and `typedAllowanceDays` reads any. */
export function DaysField(props: TextFieldProps) {
  return <TextField inputMode="decimal" autoComplete="off" {...props} />;
}
