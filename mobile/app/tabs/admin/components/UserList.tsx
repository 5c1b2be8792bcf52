import type { User } from '@employee-leave/core/schemas/people';
import { useState, type ReactNode } from 'react';

import { SearchField } from '@/components/form/TextField';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { Pill } from '@/components/ui/Pill';
import { useOffline } from '@/hooks/api/connection';
import { useUsers } from '@/hooks/api/users';
import { useDebounced } from '@/hooks/useDebounced';
import { joinFacts } from '@/utils/names';

import { roleNames } from '../users/roles';

export function userFlag({ active, approver }: User) {
  if (!active) return <Pill tint="soft" label="Deactivated" />;
  return approver ? undefined : <Pill tint="amber" label="No approver" />;
}

interface Props {
  /** Above the search box. */
  above: ReactNode;
  onOpen: (id: string) => void;
}

/** Everyone in the organisation, searched by the server. */
export function UserList({ above, onOpen }: Props) {
  const [text, setText] = useState('');
  const search = useDebounced(text.trim());
  const users = useUsers(search);
  const offline = useOffline();
  return (
    <PagedList
      list={users}
      above={
        <>
          {above}
          <SearchField
            label="Search"
            placeholder="Name or number"
            hint={offline && search ? 'Searching needs a connection' : undefined}
            value={text}
            onChange={setText}
          />
        </>
      }
      renderItem={(user) => (
        <PersonRow
          person={user}
          subtitle={joinFacts(
            user.employeeNo,
            user.department,
            user.role !== 'employee' && roleNames[user.role],
          )}
          trailing={userFlag(user)}
          chevron
          onPress={() => onOpen(user.id)}
        />
      )}
      empty={
        <EmptyState
          icon="search"
          title="Nobody matches"
          message="Try another spelling, or a part of the name."
        />
      }
    />
  );
}
