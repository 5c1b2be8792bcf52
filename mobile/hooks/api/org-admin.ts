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
import { usePagedQuery } from './queries';
import { useListEdits } from './list-edits';
import { useChange } from './writes/useChange';

const TYPES = 'all-leave-types';
const HOLIDAYS = 'holidays-of-year';

export function useChangeOrganisation() {
  const queryClient = useQueryClient();
  return useChange({
    write: (changes: OrganisationChanges) => api.patch<Organisation>('/admin/org', changes),
    saved: 'Organisation saved',
    notSaved: 'The organisation was not saved',
    onSaved: (org) => queryClient.setQueryData(orgKey, org),
  });
}

/** With the inactive ones. */
export function useAllLeaveTypes() {
  return usePagedQuery<Page<LeaveType>>({ key: TYPES, url: '/admin/leave-types', saved: true });
}

export function useAddLeaveType() {
  return useChange({
    write: (type: Partial<NewLeaveType>) => api.post<LeaveType>('/admin/leave-types', type),
    saved: 'Leave type saved',
    notSaved: 'The leave type was not saved',
  });
}

export function useChangeLeaveType(id: string) {
  return useChange({
    write: (changes: Partial<NewLeaveType>) =>
      api.patch<LeaveType>(`/admin/leave-types/${id}`, changes),
    saved: 'Leave type saved',
    notSaved: 'The leave type was not saved',
    onSaved: useListEdits<LeaveType>(TYPES).replace,
  });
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
  return useChange({
    write: (holiday: NewHoliday) => api.post<Holiday>('/admin/holidays', holiday),
    saved: 'Holiday added',
    notSaved: 'The holiday was not added',
  });
}

export function useDeleteHoliday(id: string) {
  const { remove } = useListEdits(HOLIDAYS);
  return useChange({
    write: () => api.delete(`/admin/holidays/${id}`),
    saved: 'Holiday deleted',
    notSaved: 'The holiday was not deleted',
    onSaved: () => remove(id),
  });
}
