import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useAccount } from '@/hooks/auth/account';

import { screenLayout } from '../navigation-options';
import { onDemand } from '../on-demand';
import { HomeScreen } from './home/HomeScreen';
import { HistoryScreen } from './leave/HistoryScreen';
import { TabBar } from './TabBar';

const useHasReports = () => useAccount().me.hasReports;

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    History: { screen: HistoryScreen, linking: 'history' },
    Guard: { screen: onDemand((screens) => screens.GuardScreen), linking: 'guard' },
    Approvals: {
      screen: onDemand((screens) => screens.TeamScreen),
      linking: 'approvals',
      if: useHasReports,
    },
    Profile: { screen: onDemand((screens) => screens.ProfileScreen), linking: 'profile' },
  },
});
