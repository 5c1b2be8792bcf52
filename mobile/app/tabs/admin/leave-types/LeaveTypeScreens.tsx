import {
  newLeaveType,
  type LeaveType,
  type NewLeaveType,
} from '@employee-leave/core/schemas/leave';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { ApiError } from '@/hooks/api/api-error';
import { useAddLeaveType, useAllLeaveTypes, useChangeLeaveType } from '@/hooks/api/org-admin';
import type { Change } from '@/hooks/api/writes/useChange';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { changedFields } from '../changed-fields';

interface Props {
  title: string;
  type: NewLeaveType;
  change: Change<Partial<NewLeaveType>, LeaveType>;
  sendsOnlyChanges?: boolean;
}

function LeaveTypeForm({
  title,
  type: { name, deductsAnnual, active },
  change,
  sendsOnlyChanges,
}: Props) {
  const navigation = useNavigation();
  const [opened] = useState({ name, deductsAnnual, active });
  const form = useSchemaForm({
    defaultValues: opened,
    schema: newLeaveType.transform((type) =>
      sendsOnlyChanges ? changedFields(opened, type) : type,
    ),
    change,
    onDone: () => navigation.goBack(),
  });
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save leave type"
      submitDisabled={!form.hasUnsavedChanges}
    >
      <TextField label="Name" autoComplete="off" {...form.field('name')} />
      <SwitchField
        label="Deducts from annual leave"
        hint="Cannot change once a request uses this type"
        {...form.field('deductsAnnual')}
      />
      <SwitchField
        label="Active"
        hint="Only active types can be chosen for a new request"
        {...form.field('active')}
      />
    </FormScreen>
  );
}

export function NewLeaveTypeScreen() {
  const add = useAddLeaveType();
  return (
    <LeaveTypeForm
      title="New leave type"
      type={{ name: '', deductsAnnual: false, active: true }}
      change={add}
    />
  );
}

const unknownType = new ApiError('not_found', 'There is no such leave type');

export function EditLeaveTypeScreen({ route }: StaticScreenProps<{ id: string }>) {
  const title = 'Edit leave type';
  const { id } = route.params;
  const { query, items } = useAllLeaveTypes();
  const change = useChangeLeaveType(id);
  const type = items.find((listed) => listed.id === id);
  if (!type) {
    const error = query.isFetching ? null : (query.error ?? unknownType);
    return <FormNotLoaded title={title} query={{ error, refetch: query.refetch }} />;
  }
  return <LeaveTypeForm key={id} title={title} type={type} change={change} sendsOnlyChanges />;
}
