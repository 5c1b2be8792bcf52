import type {
  AllowanceInput,
  CarryLimit,
  CarryLimitInput,
  LeaveAllowance,
} from '@employee-leave/core/schemas/allowance';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { AllowanceHolder, Person } from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { useListEdits } from './list-edits';
import { useApiQuery, usePagedQuery } from './queries';
import { useChange } from './writes/useChange';

// A row's id is its person's, so each year's lists are kept apart.
const listsOf = (year: number) => `allowances-${year}`;
const allowancePath = (userId: string, year: number) =>
  `/admin/users/${encodeURIComponent(userId)}/allowances/${year}`;

export function useAllowances(year: number, search: string) {
  return usePagedQuery<Page<AllowanceHolder>>({
    key: listsOf(year),
    url: '/admin/allowances',
    params: { year, q: search || undefined },
    saved: search === '',
    keepWhileLoading: true,
  });
}

export function useAllowance(userId: string, year: number) {
  return useApiQuery({
    queryKey: ['allowance', userId, year],
    queryFn: () => api.get<LeaveAllowance>(allowancePath(userId, year)),
  });
}

export function useSetAllowance(person: Person, year: number) {
  const { replace } = useListEdits<AllowanceHolder>(listsOf(year));
  return useChange({
    write: (changes: AllowanceInput) =>
      api.put<LeaveAllowance>(allowancePath(person.id, year), changes),
    saved: 'Allowance saved',
    notSaved: `${person.fullName}'s allowance was not saved`,
    onSaved: (allowance) => replace({ ...person, allowance }),
  });
}

const carryLimitKey = (year: number) => ['carry-limit', year];
const carryLimitPath = (year: number) => `/admin/carry-limits/${year}`;

export function useCarryLimit(year: number) {
  return useApiQuery({
    queryKey: carryLimitKey(year),
    queryFn: () => api.get<CarryLimit>(carryLimitPath(year)),
  });
}

export function useSetCarryLimit(year: number) {
  const queryClient = useQueryClient();
  return useChange({
    write: (limit: CarryLimitInput) => api.put<CarryLimit>(carryLimitPath(year), limit),
    saved: 'Carry limit saved',
    notSaved: 'The carry limit was not saved',
    onSaved: (limit) => queryClient.setQueryData(carryLimitKey(year), limit),
  });
}
