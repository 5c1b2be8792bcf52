import { useNavigation } from '@react-navigation/native';

import { DateField, TimeField } from '@/components/form/DateField';
import { FieldRow, halfRow } from '@/components/form/FormBody';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useAddShift } from '@/hooks/api/roster';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { emptyShift, endDateOf, shiftForm } from './shift-form';

export function NewShiftScreen() {
  const navigation = useNavigation();
  const { timeZone } = useAccount().org;
  const form = useSchemaForm({
    defaultValues: emptyShift,
    schema: shiftForm(timeZone, Date.now),
    onSubmit: useAddShift().mutateAsync,
    onDone: () => {
      confirmSuccess('Shift added');
      navigation.goBack();
    },
  });
  const { field, values } = form;

  function setStartDate(date: string) {
    field('startDate').onChange(date);
    field('endDate').onChange('');
  }

  return (
    <FormScreen title="New shift" form={form} submitLabel="Add shift">
      <PersonField label="Guard" source="activeUsers" emptyLabel="Choose" {...field('userId')} />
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
        {`Times are in ${timeZone.replaceAll('_', ' ')}. For a night shift, the end date moves to the next day by itself.`}
      </Text>
    </FormScreen>
  );
}
