import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useOfflineAnnouncement } from '@/components/ui/OfflineBanner';
import { useAccount } from '@/hooks/auth/account';
import { subscribeToLinks, useHeldNavigation } from '@/hooks/auth/held-navigation';

import { ChoosePasswordScreen } from '../auth/ChoosePasswordScreen';
import { containerProps, linkingFrom, screenLayout } from '../navigation-options';
import { loadOnDemandScreens } from '../on-demand';
import { adminRoutes } from './admin/routes';
import { approvalRoutes } from './approvals/routes';
import { guardRoutes } from './guard/routes';
import { leaveRoutes } from './leave/routes';
import { profileRoutes } from './profile/routes';
import { UnfinishedProfile } from './profile/UnfinishedProfile';
import { Tabs } from './Tabs';

const useNeedsPassword = () => useAccount().me.needsPassword;
const useHasPassword = () => !useNeedsPassword();

function useMayAdminister() {
  const { me } = useAccount();
  return me.role === 'admin' && !me.needsPassword;
}

export const AppStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout,
  layout: ({ children }) => (
    <>
      {children}
      <UnfinishedProfile />
    </>
  ),
  groups: {
    firstSignIn: {
      if: useNeedsPassword,
      screens: { ChoosePassword: { screen: ChoosePasswordScreen, linking: 'choose-password' } },
    },
    everyone: {
      if: useHasPassword,
      screens: { Tabs, ...leaveRoutes, ...approvalRoutes, ...guardRoutes, ...profileRoutes },
    },
    admins: { if: useMayAdminister, screens: adminRoutes },
  },
});

type AppRoutes = StaticParamList<typeof AppStack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends AppRoutes {}
  }
}

const Navigation = createStaticNavigation(AppStack);
const linking = { ...linkingFrom('Tabs'), subscribe: subscribeToLinks };

export function AppNavigator() {
  useHeldNavigation();
  useOfflineAnnouncement();
  // Fetched now, the other screens open at once and without a connection.
  useEffect(() => void loadOnDemandScreens(), []);
  return <Navigation {...containerProps} linking={linking} />;
}
