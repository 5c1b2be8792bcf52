import type { LeaveType } from '@employee-leave/core/schemas/leave';
import type { Holiday, Organisation } from '@employee-leave/core/schemas/org';

import { api } from './client';
import { fetchAll, useApiQuery } from './queries';

export const orgKey = ['org'];

export function useOrg() {
  return useApiQuery({
    queryKey: orgKey,
    queryFn: () => api.get<Organisation>('/org'),
    saved: { worth: 'essential' },
  });
}

/** Every holiday from last year on. */
export function useHolidays() {
  return useApiQuery({
    queryKey: ['holidays'],
    queryFn: () => fetchAll<Holiday>('/holidays'),
    saved: { worth: 'essential' },
  });
}

/** The types that a new request may use. */
export function useLeaveTypes() {
  return useApiQuery({
    queryKey: ['leave-types'],
    queryFn: () => fetchAll<LeaveType>('/leave-types'),
    saved: { worth: 'essential' },
  });
}
