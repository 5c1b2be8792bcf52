import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/auth/account';
import { formatInstant } from '@/utils/time-formats';

import { useOffline } from './connection';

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

type Copy = Pick<UseQueryResult, 'dataUpdatedAt' | 'isRefetching' | 'error'>;

/** "As of" and a time, for data that the server has not just confirmed. */
export function useAsOf({ dataUpdatedAt, isRefetching, error }: Copy, knownOld = false) {
  const { timeZone } = useAccount().org;
  const offline = useOffline();
  const slow = useIsSlow(isRefetching);
  if (!dataUpdatedAt || !(knownOld || offline || slow || error)) return undefined;
  return `As of ${formatInstant(new Date(dataUpdatedAt).toISOString(), timeZone)}`;
}
