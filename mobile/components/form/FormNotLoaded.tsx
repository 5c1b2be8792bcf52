import type { ComponentProps } from 'react';

import { NotLoaded } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Stands in for a form until what it edits is here. */
export function FormNotLoaded({
  title,
  query,
}: { title: string } & ComponentProps<typeof NotLoaded>) {
  return (
    <Screen title={title} header="light" exit="close">
      <NotLoaded query={query} />
    </Screen>
  );
}
