import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useOffline } from '@/hooks/api/connection';
import type { Submission } from '@/hooks/useSchemaForm';

interface Props {
  form: Submission;
  label: string;
  disabled?: boolean;
}

/** The form's button, under the reason that its last attempt failed. */
export function SubmitButton({ form, label, disabled }: Props) {
  const offline = useOffline();
  return (
    <>
      <ErrorText message={form.error} />
      <Button
        label={form.canRetry ? 'Retry' : label}
        onPress={form.submit}
        busy={form.submitting}
        disabled={disabled || offline}
      />
    </>
  );
}
