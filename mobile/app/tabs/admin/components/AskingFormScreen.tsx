import { useState, type ComponentProps } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props extends ComponentProps<typeof FormScreen> {
  /** Leave out while the form's changes need none. */
  question?: { title: string; message: string };
}

/** A form that asks before it saves a change with wide effects. */
export function AskingFormScreen({ question, form, children, ...screen }: Props) {
  const [asking, setAsking] = useState(false);
  const submit = question && !form.canRetry ? () => setAsking(true) : form.submit;
  return (
    <FormScreen {...screen} form={{ ...form, submit }}>
      {children}
      {question && (
        <ConfirmSheet
          {...question}
          open={asking}
          confirmLabel="Yes, change it"
          onConfirm={form.submit}
          onClose={() => setAsking(false)}
        />
      )}
    </FormScreen>
  );
}
