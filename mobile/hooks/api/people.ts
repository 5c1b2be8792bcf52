import type { Page } from '@employee-leave/core/schemas/lists';
import type { Person, PersonDetails } from '@employee-leave/core/schemas/people';

import { api } from './client';
import { useApiQuery, usePagedQuery } from './queries';

const sources = {
  colleagues: { url: '/colleagues' },
  activeUsers: { url: '/admin/users', only: 'active' },
  approvers: { url: '/admin/users', only: 'approvers' },
};

/** The last two are for admins, and include the admin. */
export type PeopleSource = keyof typeof sources;

export function usePeopleSearch(source: PeopleSource, search: string) {
  const { url, ...filter } = sources[source];
  return usePagedQuery<Page<Person>>({
    key: 'people',
    url,
    params: { ...filter, q: search || undefined },
    saved: search === '',
    keepWhileLoading: true,
  });
}

/** For the person themselves, their superior and admins. */
export function usePersonDetails(id: string, { enabled = true } = {}) {
  return useApiQuery({
    queryKey: ['person', id],
    queryFn: () => api.get<PersonDetails>(`/people/${encodeURIComponent(id)}`),
    enabled,
  });
}
