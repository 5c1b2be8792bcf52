import { yearOf } from '@employee-leave/core/calendar-date';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { ScreenStatusBar } from '@/components/ui/Screen';
import { useBottomClearance, usePullToRefresh } from '@/components/ui/ScrollBody';
import { colors } from '@/constants/theme';
import { useWaitingCount } from '@/hooks/api/approvals';
import { useBalance, useBalanceStatement } from '@/hooks/api/balance';
import { useHistory } from '@/hooks/api/leave';
import { useHolidays, useLeaveTypes } from '@/hooks/api/org';
import { useAccount } from '@/hooks/auth/account';

import { AdministrationRow } from '../admin/components/AdministrationRow';
import { BalanceCard } from '../balance/components/BalanceCard';
import { ComingUp, LeaveNews } from './components/LeaveOverview';
import { Greeting } from './components/Greeting';
import { RequestCounts } from './components/RequestCounts';
import { Shortcuts } from './components/Shortcuts';

function WaitingForDecision() {
  const navigation = useNavigation();
  const waiting = useWaitingCount();
  if (!waiting) return null;
  return (
    <Card>
      <Row
        leading={<IconDisc name="checkmark-done" />}
        title="Waiting for your decision"
        trailing={<Pill tint="red" label={String(waiting)} />}
        chevron
        onPress={() => navigation.navigate('Tabs', { screen: 'Approvals' })}
      />
    </Card>
  );
}

/** Fetches what History, Balance and the leave form show, so that they open filled, also offline. */
function Prefetch({ year }: { year: number }) {
  useHistory();
  useBalanceStatement(year);
  useBalance(year + 1);
  useLeaveTypes();
  useHolidays();
  return null;
}

export function HomeScreen() {
  const { me, org } = useAccount();
  const insets = useSafeAreaInsets();
  const year = yearOf(org.today);
  return (
    <View className="flex-1 bg-navy" style={{ paddingTop: insets.top }}>
      <ScreenStatusBar onNavy />
      <OfflineBanner />
      <ScrollView
        refreshControl={usePullToRefresh({ tintColor: colors.white })}
        contentContainerClassName="grow"
      >
        <View className="gap-4 p-4 pt-6">
          <Greeting />
          <BalanceCard year={year} />
        </View>
        <View
          className="grow gap-3 rounded-t-bar bg-page p-3.5"
          style={{ paddingBottom: useBottomClearance() }}
        >
          <Shortcuts />
          <LeaveNews />
          {me.hasReports && <WaitingForDecision />}
          {me.role === 'admin' && <AdministrationRow />}
          <RequestCounts year={year} />
          <ComingUp />
        </View>
      </ScrollView>
      {/* Last, so that its calls queue behind those for what is on screen. */}
      <Prefetch year={year} />
    </View>
  );
}
