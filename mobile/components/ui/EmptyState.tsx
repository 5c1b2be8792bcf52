import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/constants/theme';
import type { ApiError } from '@/hooks/api/api-error';
import { useOffline } from '@/hooks/api/connection';

import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconDisc name={icon} large />
      <Text weight="semibold" size="input" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text size="small" tone="soft" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="max-w-full pt-2">{children}</View>}
    </View>
  );
}

export function Spinner() {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={colors.navy} className="py-10" />
  );
}

/** Stands in for data that is not here: loading, failed, or offline with nothing saved. */
export function NotLoaded({
  query,
}: {
  query: { error: ApiError | null; refetch: () => unknown };
}) {
  if (useOffline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Nothing saved on this device yet"
        message="This loads by itself when the connection is back."
      />
    );
  }
  if (!query.error) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be loaded"
      message={query.error.message}
    >
      <Button label="Try again" variant="secondary" onPress={query.refetch} />
    </EmptyState>
  );
}
