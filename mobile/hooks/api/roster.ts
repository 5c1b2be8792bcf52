import type { AssignedShift, NewGuardShift } from '@employee-leave/core/schemas/guard';
import type { Page } from '@employee-leave/core/schemas/lists';

import { api } from './client';
import { useListEdits } from './list-edits';
import { useChange, usePagedQuery } from './queries';

const KEY = 'roster';
const PATH = '/admin/guard-shifts';

/** Running and upcoming shifts: one person's, or with "" everyone's. */
export function useRoster(userId: string) {
  return usePagedQuery<Page<AssignedShift>>({
    key: KEY,
    url: PATH,
    params: { userId: userId || undefined },
    saved: userId === '',
  });
}

export function useAddShift() {
  return useChange((shift: NewGuardShift) => api.post<AssignedShift>(PATH, shift));
}

export function useDeleteShift(id: string) {
  const { remove } = useListEdits(KEY);
  return useChange<void, unknown>(
    () => api.delete(`${PATH}/${id}`),
    () => remove(id),
  );
}
