import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOffline } from '@/hooks/api/connection';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (current: Data) => ReactNode;
}

/**
 * Opens a form on the first answer fetched since its screen opened. What the cache held before may
 * be old, and a later refresh must not replace what is being typed.
 */
export function CurrentValues<Data>({ title, query, children }: Props<Data>) {
  const offline = useOffline();
  const [current, setCurrent] = useState<Data>();
  if (current === undefined && query.isFetchedAfterMount && query.isSuccess) setCurrent(query.data);

  if (current !== undefined) return children(current);
  if (!offline) {
    const error = query.isFetching ? null : query.error;
    return <FormNotLoaded title={title} query={{ error, refetch: query.refetch }} />;
  }
  return (
    <Screen title={title} header="light" exit="close">
      <EmptyState
        icon="cloud-offline-outline"
        title="Editing needs a connection"
        message="This opens by itself when the connection is back."
      />
    </Screen>
  );
}
