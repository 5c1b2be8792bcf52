import type { AllowanceInput, CopiedAllowances } from '@employee-leave/core/schemas/allowance';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { AllowanceHolder, Person } from '@employee-leave/core/schemas/people';

import { api } from './client';
import { useListEdits } from './list-edits';
import { useChange, usePagedQuery } from './queries';

// A row's id is its person's, so each year's lists are kept apart.
const keyOf = (year: number) => `allowances-${year}`;

export function useAllowances(year: number, search: string) {
  return usePagedQuery<Page<AllowanceHolder>>({
    key: keyOf(year),
    url: '/admin/allowances',
    params: { year, q: search || undefined },
    saved: search === '',
    keepWhileLoading: true,
  });
}

export function useSetAllowance(person: Person, year: number) {
  const { replace } = useListEdits<AllowanceHolder>(keyOf(year));
  return useChange(
    (days: AllowanceInput) =>
      api.put(`/admin/users/${encodeURIComponent(person.id)}/allowances/${year}`, days),
    (_stored, allowance) => replace({ ...person, allowance }),
  );
}

export function useCopyAllowances() {
  return useChange((fromYear: number) =>
    api.post<CopiedAllowances>('/admin/allowances/copy', { fromYear }),
  );
}
