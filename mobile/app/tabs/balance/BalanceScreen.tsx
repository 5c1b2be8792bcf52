import { yearOf } from '@employee-leave/core/calendar-date';
import type { BalanceStatement } from '@employee-leave/core/schemas/statement';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { Card } from '@/components/ui/Card';
import { NotLoaded } from '@/components/ui/EmptyState';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useBalanceStatement } from '@/hooks/api/balance';
import { useAsOf } from '@/hooks/api/useAsOf';
import { useAccount } from '@/hooks/auth/account';

import { useYearChoice } from '../leave/useYearChoice';
import { OwnerRow } from '../person/components/OwnerRow';
import { AllowanceChanges } from './components/AllowanceChanges';
import { BalanceSum } from './components/BalanceSum';
import { CountedRequests } from './components/CountedRequests';
import { describeYearEnd } from './year-end';

function Statement({ statement }: { statement: BalanceStatement }) {
  const yearEnd = describeYearEnd(statement);
  return (
    <>
      <BalanceSum statement={statement} />
      {!!yearEnd && (
        <Text size="small" tone="soft">
          {yearEnd}
        </Text>
      )}
      <CountedRequests statement={statement} />
      <AllowanceChanges changes={statement.changes} />
    </>
  );
}

/** Fetches one's own last and next year too, so that they open at once, also offline. */
function PrefetchOtherYears() {
  const thisYear = yearOf(useAccount().org.today);
  useBalanceStatement(thisYear - 1);
  useBalanceStatement(thisYear + 1);
  return null;
}

export function BalanceScreen({
  route,
}: StaticScreenProps<{ userId?: string; year?: number } | undefined>) {
  const navigation = useNavigation();
  const { me } = useAccount();
  const { year, menu } = useYearChoice(route.params?.year);
  const otherId = route.params?.userId === me.id ? undefined : route.params?.userId;
  const query = useBalanceStatement(year, otherId);
  const asOf = useAsOf(query);
  return (
    <Screen title="Balance" exit="back" action={<HeaderMenu {...menu} />}>
      <ScrollBody>
        {!!otherId && (
          <Card>
            <OwnerRow id={otherId} />
          </Card>
        )}
        {!!asOf && (
          <Text size="small" tone="amber">
            {asOf}
          </Text>
        )}
        {query.data ? <Statement statement={query.data} /> : <NotLoaded query={query} />}
        {!otherId && (
          <Card>
            <Row
              leading={<IconDisc name="sunny-outline" />}
              title={`Holidays in ${year}`}
              onPress={() => navigation.navigate('YearHolidays', { year })}
            />
          </Card>
        )}
      </ScrollBody>
      {!otherId && <PrefetchOtherYears />}
    </Screen>
  );
}
