import { inWeekOrder, WeekdaysField } from '@/components/form/WeekdaysField';
import type { FieldBinding } from '@/hooks/useSchemaForm';

const otherDays = (days: number[]) =>
  inWeekOrder([0, 1, 2, 3, 4, 5, 6].filter((day) => !days.includes(day)));

/** People think in the days that they work. The field's value is the other days: the weekend. */
export function WorkingDaysField({ value, onChange, ...field }: FieldBinding<number[]>) {
  return (
    <WeekdaysField
      label="Working days"
      hint="The other days cost no leave"
      value={otherDays(value)}
      onChange={(workingDays) => onChange(otherDays(workingDays))}
      {...field}
    />
  );
}
