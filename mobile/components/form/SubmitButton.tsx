import { Button } from '@/components/ui/Button';
import { useOffline } from '@/hooks/api/connection';
import type { Submission } from '@/hooks/useSchemaForm';

import { ChangeStatus, type StatusWords } from './ChangeStatus';

interface Props {
  form: Submission;
  label: string;
  disabled?: boolean;
  statusWords?: StatusWords;
}

/** The form's button, under what is known of its last attempt. */
export function SubmitButton({ form, label, disabled, statusWords }: Props) {
  const offline = useOffline();
  return (
    <>
      <ChangeStatus of={form} words={statusWords} />
      <Button
        label={form.canRetry ? 'Retry' : label}
        onPress={form.submit}
        busy={form.status === 'sending'}
        disabled={disabled || offline}
      />
    </>
  );
}
