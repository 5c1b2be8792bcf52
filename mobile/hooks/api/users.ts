import type { Page } from '@employee-leave/core/schemas/lists';
import type {
  Invitation,
  InvitedUser,
  IssuedCode,
  User,
  UserChanges,
} from '@employee-leave/core/schemas/people';
import { useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/hooks/auth/account';
import { signOut } from '@/hooks/auth/sign-out';

import { api } from './client';
import { useListedItem, useListEdits } from './list-edits';
import { meKey } from './me';
import { useApiQuery, useChange, usePagedQuery } from './queries';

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

export function useInviteUser() {
  return useChange((invitation: Invitation) => api.post<InvitedUser>('/admin/users', invitation));
}

export function useChangeUser(id: string) {
  const queryClient = useQueryClient();
  const { me } = useAccount();
  const { replace } = useListEdits<User>(KEY);
  return useChange(
    (changes: UserChanges) => api.patch<User>(pathOf(id), changes),
    (user) => {
      queryClient.setQueryData(detailKey(id), user);
      replace(user);
      if (user.id !== me.id) return;
      // An admin who gave up the role leaves the admin screens before these are refused.
      if (user.active) queryClient.setQueryData(meKey, user);
      else void signOut('You deactivated your account. An administrator can reactivate it.');
    },
  );
}

export function useIssueCode(id: string) {
  return useChange<void, IssuedCode>(() => api.post(`${pathOf(id)}/code`));
}
