import { allowedLeaveDates } from '@employee-leave/core/leave/plan';
import { newLeaveRequest, type LeaveType } from '@employee-leave/core/schemas/leave';
import { StackActions, useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FieldRow, halfRow } from '@/components/form/FormBody';
import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { NoteField } from '@/components/form/TextField';
import { ErrorText } from '@/components/ui/ErrorText';
import { NoApproverPanel } from '@/components/ui/NoApproverPanel';
import { confirmSuccess } from '@/components/ui/Toast';
import { useSubmitLeave } from '@/hooks/api/leave';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { PreviewPanel } from './components/PreviewPanel';
import { useLeaveBasis, useLeavePreview } from './useLeavePreview';

const TITLE = 'New leave request';

const schema = newLeaveRequest.extend({ handoverUserId: z.string().transform((id) => id || null) });

function LeaveForm({ types }: { types: LeaveType[] }) {
  const navigation = useNavigation();
  const { me, org } = useAccount();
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
    onSubmit: useSubmitLeave().mutateAsync,
    onDone: ({ items: [first] }) => {
      confirmSuccess('Request submitted');
      navigation.dispatch(StackActions.replace('Request', { id: first?.id }));
    },
  });
  const { values, field } = form;
  const type = types.find(({ id }) => id === values.leaveTypeId);
  const deductsAnnual = type?.deductsAnnual ?? false;
  const allowed = allowedLeaveDates(org.today, deductsAnnual);
  const preview = useLeavePreview(values, deductsAnnual);

  function setDates(startDate: string, endDate: string) {
    field('startDate').onChange(startDate);
    field('endDate').onChange(endDate);
    if (startDate !== endDate) field('halfDay').onChange(false);
  }

  function setStart(startDate: string) {
    // A date typed digit by digit passes through years that must not drag the end along.
    const endFollows = startDate >= allowed.startDate && values.endDate < startDate;
    setDates(startDate, endFollows ? startDate : values.endDate);
  }

  // The preview only warns: its figures may be old, and after a timeout they include this request.
  const refusals = [form.error, field('startDate').error, field('endDate').error];
  const warning = refusals.includes(preview.problem?.message)
    ? undefined
    : preview.problem?.message;
  const typeOptions = types.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Submit request"
      submitDisabled={!me.approver}
    >
      <NoApproverPanel />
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
      <ErrorText message={form.submitting || form.canRetry ? undefined : warning} />
      <NoteField label="Reason" {...field('reason')} />
      <PersonField
        label="Handover colleague (optional)"
        source="colleagues"
        emptyLabel="Nobody"
        {...field('handoverUserId')}
      />
    </FormScreen>
  );
}

export function NewLeaveScreen() {
  const { types } = useLeaveBasis();
  if (!types.data) return <FormNotLoaded title={TITLE} query={types} />;
  return <LeaveForm types={types.data} />;
}
