import type { LeaveType, NewLeaveType } from '@employee-leave/core/schemas/leave';
import type { Page } from '@employee-leave/core/schemas/lists';
import type {
  Holiday,
  NewHoliday,
  Organisation,
  OrganisationChanges,
} from '@employee-leave/core/schemas/org';
import { useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { orgKey } from './org';
import { useChange, usePagedQuery } from './queries';
import { useListEdits } from './list-edits';

const TYPES = 'all-leave-types';
const HOLIDAYS = 'holidays-of-year';

export function useChangeOrganisation() {
  const queryClient = useQueryClient();
  return useChange(
    (changes: OrganisationChanges) => api.patch<Organisation>('/admin/org', changes),
    (org) => queryClient.setQueryData(orgKey, org),
  );
}

/** With the inactive ones. */
export function useAllLeaveTypes() {
  return usePagedQuery<Page<LeaveType>>({ key: TYPES, url: '/admin/leave-types', saved: true });
}

export function useAddLeaveType() {
  return useChange((type: NewLeaveType) => api.post<LeaveType>('/admin/leave-types', type));
}

export function useChangeLeaveType() {
  return useChange(
    ({ id, ...changes }: Partial<NewLeaveType> & { id: string }) =>
      api.patch<LeaveType>(`/admin/leave-types/${id}`, changes),
    useListEdits<LeaveType>(TYPES).replace,
  );
}

export function useHolidaysOf(year: number) {
  return usePagedQuery<Page<Holiday>>({
    key: HOLIDAYS,
    url: '/holidays',
    params: { year },
    saved: true,
  });
}

export function useAddHoliday() {
  return useChange((holiday: NewHoliday) => api.post<Holiday>('/admin/holidays', holiday));
}

export function useDeleteHoliday(id: string) {
  const { remove } = useListEdits(HOLIDAYS);
  return useChange<void, unknown>(
    () => api.delete(`/admin/holidays/${id}`),
    () => remove(id),
  );
}
