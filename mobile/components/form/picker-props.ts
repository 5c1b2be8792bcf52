import type { DateRange } from '@employee-leave/core/calendar-date';

import type { FieldFaceProps } from './FieldButton';
import type { ControlLabels } from './FieldFrame';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectControlProps<Value extends string> {
  labels: ControlLabels;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface DateControlProps {
  labels: ControlLabels;
  face: FieldFaceProps;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD`, `HH:mm`, or "" before anything is picked. */
  value: string;
  onChange: (value: string) => void;
  /** The dates on offer. */
  range?: DateRange;
  /** Where the picker opens while the value is empty. */
  suggestion: string;
}

export function selectFace({ options, value }: { options: readonly Option[]; value: string }) {
  return { text: options.find((option) => option.value === value)?.label ?? '', empty: !value };
}

const FITS_ONE_LINE = 28;

/** The phones' pickers cut a label at one line, which would hide a shift's post or a person's number. */
export function linesFor({ options }: { options: readonly Option[] }): number {
  return options.some(({ label }) => label.length > FITS_ONE_LINE) ? 2 : 1;
}
