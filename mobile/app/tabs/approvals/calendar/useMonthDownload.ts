import type { DateRange } from '@employee-leave/core/calendar-date';
import { useState } from 'react';

import { ApiError } from '@/hooks/api/api-error';
import { fetchLeaveCsv, type Team } from '@/hooks/api/team';
import { shareFile } from '@/utils/share';

/** Hands over a month's approved leave as a file for payroll. */
export function useMonthDownload(team: Team, month: DateRange) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function start() {
    setBusy(true);
    setFailure(undefined);
    try {
      // Only the fetch counts as busy: iOS may never say that its share sheet has closed.
      const bytes = await fetchLeaveCsv(team, month).finally(() => setBusy(false));
      await shareFile({
        name: `leave-${month.startDate.slice(0, 7)}.csv`,
        bytes,
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    } catch (error) {
      const step = error instanceof ApiError ? 'downloaded' : 'passed on';
      setFailure(`The file could not be ${step}. Try Download again.`);
    }
  }

  return { start, busy, failure };
}
