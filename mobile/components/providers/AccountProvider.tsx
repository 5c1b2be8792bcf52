import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { NotLoaded } from '@/components/ui/EmptyState';
import { useMe } from '@/hooks/api/me';
import { useOrg } from '@/hooks/api/org';
import { useRefreshInView } from '@/hooks/api/queries';
import { AccountContext } from '@/hooks/auth/account';
import { signOut } from '@/hooks/api/sign-out';

/** Holds the screens back until the user and organisation are known, saved or fetched. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const { data: me, error: meError } = useMe();
  const { data: org, error: orgError } = useOrg();
  const refresh = useRefreshInView();
  const account = useMemo(() => me && org && { me, org }, [me, org]);

  if (account) return <AccountContext value={account}>{children}</AccountContext>;
  return (
    <View className="flex-1 justify-center bg-page">
      <NotLoaded query={{ error: meError ?? orgError, refetch: () => refresh() }} />
      <Button label="Sign out" variant="link" onPress={signOut} />
    </View>
  );
}
