import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DateControlProps } from './picker-props';

// No clocks change on this day, so every time of day exists on it.
const PLAIN_DAY = '2001-01-10';

/**
 * The phone's pickers speak in instants on the device's clock. Going in and out through that same
 * clock gives back the date or time that the user saw, whatever the device's zone.
 */
export function nativePickerProps({ mode, value, suggestion, range, onChange }: DateControlProps) {
  const shown = value || suggestion;
  return {
    mode,
    value: parseISO(mode === 'date' ? `${shown}T12:00` : `${PLAIN_DAY}T${shown}`),
    minimumDate: range && parseISO(range.startDate),
    maximumDate: range && parseISO(`${range.endDate}T23:59`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };
}
