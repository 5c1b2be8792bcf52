import { lastRepeatDate, LONGEST_SHIFT_HOURS } from '@employee-leave/core/guard/shift-plan';

import { DateField, TimeField } from '@/components/form/DateField';
import { FieldRow, halfRow } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { TextField } from '@/components/form/TextField';
import { WeekdaysField } from '@/components/form/WeekdaysField';
import { Text } from '@/components/ui/Text';
import { useAddShift } from '@/hooks/api/roster';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { clockFor } from '@/utils/clock';

import { describeRepeats, emptyShift, endDateOf, shiftForm } from './shift-form';

export function NewShiftScreen() {
  const { timeZone, today } = useAccount().org;
  const { zone, suffix } = clockFor(timeZone);
  const zoneName = suffix ? 'UTC' : timeZone.replaceAll('_', ' ');
  const form = useSchemaForm({
    defaultValues: emptyShift,
    schema: shiftForm(zone, Date.now),
    // The form stays open with its values, since the next shift usually differs in one of them.
    change: useAddShift(),
  });
  const { field, values } = form;

  function setStartDate(date: string) {
    field('startDate').onChange(date);
    field('endDate').onChange('');
  }

  return (
    <FormScreen title="New shift" form={form} submitLabel="Add shift">
      <PersonField label="Guard" source="activeUsers" {...field('userId')} />
      <TextField
        label="Post"
        hint="Where the duty is, such as Main gate"
        autoComplete="off"
        {...field('post')}
      />
      <FieldRow>
        <DateField
          label="Start date"
          className={halfRow}
          {...field('startDate')}
          onChange={setStartDate}
        />
        <TimeField label="Start time" className={halfRow} {...field('startsAt')} />
      </FieldRow>
      <FieldRow>
        <DateField
          label="End date"
          className={halfRow}
          {...field('endDate')}
          value={endDateOf(values)}
        />
        <TimeField label="End time" className={halfRow} {...field('endsAt')} />
      </FieldRow>
      <Text size="small" tone="soft">
        {`Times are in ${zoneName}. For a night shift, the end date moves to the next day by itself. A shift lasts at most ${LONGEST_SHIFT_HOURS} hours.`}
      </Text>
      <WeekdaysField
        label="Repeat on these weekdays (optional)"
        hint="From the start date on, at the same times"
        {...field('weekdays')}
      />
      {values.weekdays.length > 0 && (
        <DateField
          label="Until"
          range={{ startDate: values.startDate || today, endDate: lastRepeatDate(today) }}
          hint={describeRepeats(values, today) ?? 'Up to a year ahead'}
          {...field('until')}
        />
      )}
    </FormScreen>
  );
}
