import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useOffline } from '@/hooks/api/connection';
import { useAccount } from '@/hooks/auth/account';
import { formatInstant } from '@/utils/time-formats';

// A refresh that is quicker than this would only make the words flicker.
const SLOW_AFTER_MS = 700;

function useIsSlow(fetching: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!fetching) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [fetching]);
  return slow;
}

/** A balance that the server has not just confirmed says when it last did. */
export function useBalanceCaveat(query: UseQueryResult): string | undefined {
  const { timeZone } = useAccount().org;
  const offline = useOffline();
  const slow = useIsSlow(query.isFetching);
  if (!query.data) {
    if (offline) return 'Nothing saved on this device yet';
    return query.error?.message ?? 'Loading…';
  }
  const outdated = query.isStale && query.isFetching;
  if (!offline && !slow && !outdated && !query.error) return undefined;
  return `As of ${formatInstant(new Date(query.dataUpdatedAt).toISOString(), timeZone)}`;
}
