import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { Row } from '@/components/ui/Row';
import { confirmSuccess } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import type { ApiError } from '@/hooks/api/api-error';
import { useOffline } from '@/hooks/api/connection';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'title' | 'subtitle' | 'leading' | 'children'
> {
  kind: 'Shift' | 'Holiday';
  /** Tells this one from the others, in the question and to screen readers. */
  name: string;
  consequence: string;
  deletion: UseMutationResult<unknown, ApiError, void>;
}

export function DeletableRow({ kind, name, consequence, deletion, children, ...row }: Props) {
  const offline = useOffline();
  const [asking, setAsking] = useState(false);

  function remove() {
    // The row is gone by then, and `mutate` would drop its callback. A failure shows in the row.
    deletion.mutateAsync().then(
      () => confirmSuccess(`${kind} deleted`),
      () => undefined,
    );
  }

  return (
    <View className="flex-row items-center pr-1.5">
      <View className="flex-1">
        <Row {...row}>
          {children}
          <ErrorText message={deletion.error?.message} />
        </Row>
      </View>
      {deletion.isPending ? (
        <ActivityIndicator aria-label="Deleting" color={colors.navy} className="w-11" />
      ) : (
        <IconButton
          look="bare"
          icon="trash-outline"
          label={`Delete ${name}`}
          disabled={offline}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        open={asking}
        title={`Delete this ${kind.toLowerCase()}?`}
        message={`${name}. ${consequence}`}
        confirmLabel="Yes, delete it"
        destructive
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}
