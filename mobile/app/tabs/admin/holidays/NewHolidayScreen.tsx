import { yearOf } from '@employee-leave/core/calendar-date';
import { newHoliday } from '@employee-leave/core/schemas/org';
import { StackActions, useNavigation } from '@react-navigation/native';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useAddHoliday } from '@/hooks/api/org-admin';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const defaultValues = { name: '', date: '' };

export function NewHolidayScreen() {
  const navigation = useNavigation();
  const form = useSchemaForm({
    defaultValues,
    schema: newHoliday,
    change: useAddHoliday(),
    onDone: ({ date }) => {
      navigation.dispatch(StackActions.popTo('Holidays', { year: yearOf(date) }));
    },
  });
  return (
    <FormScreen title="New holiday" form={form} submitLabel="Add holiday">
      <TextField label="Name" autoComplete="off" autoCapitalize="words" {...form.field('name')} />
      <DateField
        label="Date"
        hint="Pending and approved leave over this date is recounted"
        {...form.field('date')}
      />
    </FormScreen>
  );
}
