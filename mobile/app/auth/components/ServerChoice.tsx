import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField, verbatim } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useChooseServer } from '@/hooks/api/auth';
import { useSessionStore } from '@/hooks/auth/session';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { typedServerAddress } from '@/utils/typed-server-address';

const schema = z.object({ address: typedServerAddress });

function ServerForm({ address, onDone }: { address: string; onDone: () => void }) {
  const form = useSchemaForm({
    defaultValues: { address },
    schema,
    change: useChooseServer(),
    onDone,
  });
  return (
    <>
      <TextField
        label="Server address"
        hint="Your administrator has it"
        placeholder="leave.example.org"
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...verbatim}
        {...form.field('address')}
      />
      <SubmitButton form={form} label="Continue" />
    </>
  );
}

/** Asks for the server while there is none; then shows its children, and a way to change it. */
export function ServerChoice({ children }: { children: ReactNode }) {
  const server = useSessionStore((state) => state.server);
  const [changing, setChanging] = useState(false);
  const stopChanging = () => setChanging(false);
  if (!server || changing) {
    return (
      <>
        <ServerForm address={server ?? ''} onDone={stopChanging} />
        {changing && (
          <Button label="Keep the current server" variant="link" onPress={stopChanging} />
        )}
      </>
    );
  }
  return (
    <>
      {children}
      <Button
        label={`Change server (${server.replace('https://', '')})`}
        variant="link"
        onPress={() => setChanging(true)}
      />
    </>
  );
}
