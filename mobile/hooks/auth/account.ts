import type { Organisation } from '@employee-leave/core/schemas/org';
import type { User } from '@employee-leave/core/schemas/people';
import { createContext, useContext } from 'react';

interface Account {
  me: User;
  org: Organisation;
}

export const AccountContext = createContext<Account | null>(null);

/** The signed-in user and their organisation, which every screen behind the lock can count on. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount is for signed-in screens');
  return account;
}
