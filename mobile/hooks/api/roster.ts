import type { AddedShifts, AssignedShift, NewGuardShift } from '@employee-leave/core/schemas/guard';
import type { Page } from '@employee-leave/core/schemas/lists';

import { api } from './client';
import { useListEdits } from './list-edits';
import { usePagedQuery } from './queries';
import { useChange } from './writes/useChange';

const KEY = 'roster';
const PATH = '/admin/guard-shifts';

/** Running and upcoming shifts: one person's, or with "" everyone's. */
export function useRoster(userId: string, onlyUncovered: boolean) {
  return usePagedQuery<Page<AssignedShift>>({
    key: KEY,
    url: PATH,
    params: { userId: userId || undefined, only: onlyUncovered ? 'needsCover' : undefined },
    saved: userId === '',
  });
}

export function useAddShift() {
  return useChange({
    write: (shift: NewGuardShift) => api.post<AddedShifts>(PATH, shift),
    saved: ({ repeat }) => (repeat ? 'Shifts added' : 'Shift added'),
    notSaved: ({ repeat }) => (repeat ? 'No shifts were added' : 'The shift was not added'),
  });
}

export function useDeleteShift(id: string) {
  const { remove } = useListEdits(KEY);
  return useChange({
    write: () => api.delete(`${PATH}/${id}`),
    saved: 'Shift deleted',
    notSaved: 'The shift was not deleted',
    onSaved: () => remove(id),
  });
}
