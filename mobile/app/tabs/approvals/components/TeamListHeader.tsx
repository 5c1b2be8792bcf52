import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

/** The top of a list's card: the tabs, and the list's time while it may be old. */
export function TeamListHeader({ tabs, asOf }: { tabs: ReactNode; asOf?: string }) {
  return (
    <>
      {tabs}
      {!!asOf && (
        <Text size="small" tone="amber" className="px-3.5 pt-3">
          {asOf}
        </Text>
      )}
    </>
  );
}
