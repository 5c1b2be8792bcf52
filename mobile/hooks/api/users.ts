import type { Page } from '@employee-leave/core/schemas/lists';
import type {
  Invitation,
  InvitedUser,
  IssuedCode,
  LeftToSettle,
  MovedReports,
  Person,
  ReportsMove,
  User,
  UserChanges,
} from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/hooks/auth/account';

import { api } from './client';
import { useListedItem, useListEdits } from './list-edits';
import { meKey } from './me';
import { useApiQuery, usePagedQuery } from './queries';
import { signOut } from './sign-out';
import { useChange } from './writes/useChange';

const KEY = 'users';
const detailKey = (id: string) => [KEY, 'detail', id];
const pathOf = (id: string) => `/admin/users/${encodeURIComponent(id)}`;

export function useUsers(search = '') {
  return usePagedQuery<Page<User>>({
    key: KEY,
    url: '/admin/users',
    params: { q: search || undefined },
    saved: search === '',
    keepWhileLoading: true,
  });
}

export function useUser(id: string) {
  const query = useApiQuery({ queryKey: detailKey(id), queryFn: () => api.get<User>(pathOf(id)) });
  const { listed } = useListedItem<User>(KEY, id);
  return { query, user: query.data ?? listed };
}

export function useLeftToSettle(id: string) {
  return useApiQuery({
    queryKey: [KEY, 'left-to-settle', id],
    queryFn: () => api.get<LeftToSettle>(`${pathOf(id)}/left-to-settle`),
  });
}

export function useInviteUser() {
  return useChange({
    write: (invitation: Invitation) => api.post<InvitedUser>('/admin/users', invitation),
    saved: ({ fullName }) =>
      `${fullName} was invited. For their code, issue a new one on their page.`,
    notSaved: ({ fullName }) => `${fullName} was not invited`,
    showsResult: true,
  });
}

function describeChange({ active }: UserChanges): string {
  if (active === undefined) return 'saved';
  return active ? 'reactivated' : 'deactivated';
}

export function useChangeUser({ id, fullName }: Person) {
  const queryClient = useQueryClient();
  const { me } = useAccount();
  const { replace } = useListEdits<User>(KEY);
  return useChange({
    write: (changes: UserChanges) => api.patch<User>(pathOf(id), changes),
    saved: (changes) => `User ${describeChange(changes)}`,
    notSaved: (changes) => `${fullName} was not ${describeChange(changes)}`,
    onSaved: (user) => {
      queryClient.setQueryData(detailKey(id), user);
      replace(user);
      if (user.id !== me.id) return;
      // An admin who gave up the role leaves the admin screens before these are refused.
      if (user.active) queryClient.setQueryData(meKey, user);
      else void signOut('You deactivated your account. An administrator can reactivate it.');
    },
  });
}

export function useMoveReports({ id, fullName }: Person) {
  return useChange({
    write: (move: ReportsMove) => api.post<MovedReports>(`${pathOf(id)}/move-reports`, move),
    saved: 'Reports moved',
    notSaved: `${fullName}'s reports were not moved`,
  });
}

export function useIssueCode({ id, fullName }: Person) {
  return useChange({
    write: () => api.post<IssuedCode>(`${pathOf(id)}/code`),
    saved: `A code for ${fullName} was issued but not shown. Issue another on their page.`,
    notSaved: `No new code was issued for ${fullName}`,
    showsResult: true,
  });
}
