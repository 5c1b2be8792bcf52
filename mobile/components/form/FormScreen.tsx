import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { Submission } from '@/hooks/useSchemaForm';

import { DiscardGuard } from './DiscardGuard';
import { FormBody } from './FormBody';
import { SubmitButton } from './SubmitButton';

interface Props {
  title: string;
  form: Submission;
  submitLabel: string;
  submitDisabled?: boolean;
  onDiscard?: () => void;
  children: ReactNode;
}

/** A full-screen form that asks before it drops what was typed. */
export function FormScreen({
  title,
  form,
  submitLabel,
  submitDisabled,
  onDiscard,
  children,
}: Props) {
  return (
    <Screen title={title} header="light" exit="close">
      <FormBody footer={<SubmitButton form={form} label={submitLabel} disabled={submitDisabled} />}>
        {children}
      </FormBody>
      <DiscardGuard active={form.hasUnsavedChanges} status={form.status} onDiscard={onDiscard} />
    </Screen>
  );
}
