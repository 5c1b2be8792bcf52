import { yearOf } from '@employee-leave/core/calendar-date';
import { allowedLeaveDates } from '@employee-leave/core/leave/plan';
import { newLeaveRequest, type LeaveType } from '@employee-leave/core/schemas/leave';
import type { PersonDetails } from '@employee-leave/core/schemas/people';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FieldRow, halfRow } from '@/components/form/FormBody';
import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { HandoverField } from '@/components/form/HandoverField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { NoteField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { NoApproverPanel } from '@/components/ui/NoApproverPanel';
import { useSubmitLeave } from '@/hooks/api/leave';
import { useLeaveTypes } from '@/hooks/api/org';
import { usePersonDetails } from '@/hooks/api/people';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { FreeDatesNote } from './components/FreeDatesNote';
import { PreviewPanel } from './components/PreviewPanel';
import { RecordedFor } from './components/RecordedFor';
import { useLeavePreview } from './useLeavePreview';

const wording = {
  own: { title: 'New leave request', submit: 'Submit request' },
  recorded: { title: 'Record leave', submit: 'Record leave' },
};

const schema = newLeaveRequest.extend({ handoverUserId: z.string().transform((id) => id || null) });

interface Props {
  types: LeaveType[];
  /** Whose leave it is, unless one's own. */
  recordedFor?: PersonDetails;
}

function LeaveForm({ types, recordedFor }: Props) {
  const navigation = useNavigation();
  const { me, org } = useAccount();
  const words = recordedFor ? wording.recorded : wording.own;
  const form = useSchemaForm({
    defaultValues: {
      leaveTypeId: (types.find((type) => type.deductsAnnual) ?? types[0])?.id ?? '',
      startDate: '',
      endDate: '',
      halfDay: false,
      reason: '',
      handoverUserId: '',
    },
    schema,
    change: useSubmitLeave(recordedFor?.id),
    onDone: ({ items: [first] }) => {
      navigation.dispatch(StackActions.replace('Request', { id: first?.id }));
    },
  });
  const { values, field } = form;
  const type = types.find(({ id }) => id === values.leaveTypeId);
  const deductsAnnual = type?.deductsAnnual ?? false;
  const allowed = allowedLeaveDates(org.today, deductsAnnual, !!recordedFor);
  const sent = form.status !== 'idle' && form.status !== 'refused';
  const preview = useLeavePreview(values, { deductsAnnual, recordedFor, sent });

  function setDates(startDate: string, endDate: string) {
    field('startDate').onChange(startDate);
    field('endDate').onChange(endDate);
    if (startDate !== endDate) field('halfDay').onChange(false);
  }

  function setStart(startDate: string) {
    // A date typed digit by digit passes through years that must not drag the end along.
    const endFollows = startDate >= allowed.startDate && values.endDate < startDate;
    if (values.halfDay) return setDates(startDate, startDate);
    setDates(startDate, endFollows ? startDate : values.endDate);
  }

  // The preview only warns, since its figures may be old.
  const refusals = [form.error?.message, field('startDate').error, field('endDate').error];
  const warning = refusals.includes(preview.problem?.message)
    ? undefined
    : preview.problem?.message;
  const typeOptions = types.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen
      title={words.title}
      form={form}
      submitLabel={words.submit}
      submitDisabled={!(recordedFor ?? me).approver}
    >
      {recordedFor ? <RecordedFor person={recordedFor} /> : <NoApproverPanel />}
      <SelectField
        label="Leave type"
        options={
          type ? typeOptions : [{ value: values.leaveTypeId, label: 'Choose' }, ...typeOptions]
        }
        {...field('leaveTypeId')}
      />
      <FieldRow>
        <DateField
          label="Start date"
          className={halfRow}
          range={allowed}
          {...field('startDate')}
          onChange={setStart}
        />
        <DateField
          label="End date"
          className={halfRow}
          range={{ ...allowed, startDate: values.startDate || allowed.startDate }}
          {...field('endDate')}
          onChange={(endDate) => setDates(values.startDate, endDate)}
        />
      </FieldRow>
      <SwitchField
        label="Half day"
        hint="Single-day requests only"
        disabled={values.startDate !== values.endDate}
        {...field('halfDay')}
      />
      {(preview.parts.length > 0 || !preview.problem) && <PreviewPanel {...preview} />}
      <ErrorText message={warning} />
      <FreeDatesNote free={preview.free} />
      {!recordedFor && (
        <Button
          label="See the holidays"
          variant="link"
          icon="sunny-outline"
          className="-mx-3 -my-3 self-start"
          onPress={() =>
            navigation.navigate('YearHolidays', { year: yearOf(values.startDate || org.today) })
          }
        />
      )}
      <NoteField label="Reason" {...field('reason')} />
      <HandoverField
        label="Handover colleague (optional)"
        excludeId={recordedFor?.id}
        {...field('handoverUserId')}
      />
    </FormScreen>
  );
}

export function NewLeaveScreen() {
  const types = useLeaveTypes();
  if (!types.data) return <FormNotLoaded title={wording.own.title} query={types} />;
  return <LeaveForm types={types.data} />;
}

export function RecordLeaveScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { me } = useAccount();
  const types = useLeaveTypes();
  const person = usePersonDetails(route.params.id);
  if (!types.data || !person.data) {
    return <FormNotLoaded title={wording.recorded.title} query={types.data ? person : types} />;
  }
  return (
    <LeaveForm
      types={types.data}
      recordedFor={person.data.id === me.id ? undefined : person.data}
    />
  );
}
