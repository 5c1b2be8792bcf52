import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { useConnectionWatch } from '@/hooks/api/connection';
import { createQueryClient } from '@/hooks/api/query-client';
import { savedDataOptions } from '@/hooks/api/saved-data';
import { isCurrentSession, type Session } from '@/hooks/auth/session';

function ConnectionWatch() {
  useConnectionWatch();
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
  const [options] = useState(() => savedDataOptions(session, () => isCurrentSession(session)));
  return (
    <PersistQueryClientProvider client={client} persistOptions={options}>
      <ConnectionWatch />
      {children}
    </PersistQueryClientProvider>
  );
}
