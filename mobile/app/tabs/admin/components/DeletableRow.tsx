import { useState, type ComponentProps } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ChangeStatus } from '@/components/form/ChangeStatus';
import { IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { useOffline } from '@/hooks/api/connection';
import type { Change } from '@/hooks/api/writes/useChange';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'title' | 'subtitle' | 'leading' | 'children'
> {
  kind: 'Shift' | 'Holiday';
  /** Tells this one from the others, in the question and to screen readers. */
  name: string;
  consequence: string;
  deletion: Change<void, unknown>;
}

export function DeletableRow({ kind, name, consequence, deletion, children, ...row }: Props) {
  const offline = useOffline();
  const [asking, setAsking] = useState(false);

  return (
    <View className="flex-row items-center pr-1.5">
      <View className="flex-1">
        <Row {...row}>
          {children}
          <ChangeStatus of={deletion} />
        </Row>
      </View>
      {deletion.status === 'sending' ? (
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
        onConfirm={() => deletion.send()}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}
