import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { useConnectionWatch } from '@/hooks/api/connection';
import { offlineStorageFor } from '@/hooks/api/offline-storage';
import { createQueryClient } from '@/hooks/api/query-client';
import { useTellEarlierWrites } from '@/hooks/api/writes/tell';
import { isCurrentSession, type Session } from '@/hooks/auth/session';

function ConnectionWatch({ userId }: { userId: string }) {
  useConnectionWatch();
  useTellEarlierWrites(userId);
  return null;
}

/** A cache of its own for each session, so that nothing carries over to the next user. */
export function SavedDataProvider({
  session,
  children,
}: {
  session: Session;
  children: ReactNode;
}) {
  const [client] = useState(createQueryClient);
  const [options] = useState(() => offlineStorageFor(session, () => isCurrentSession(session)));
  return (
    <PersistQueryClientProvider client={client} persistOptions={options}>
      <ConnectionWatch userId={session.userId} />
      {children}
    </PersistQueryClientProvider>
  );
}
