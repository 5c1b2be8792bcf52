import type { ExchangeBox, GuardDutySummary } from '@employee-leave/core/schemas/guard';
import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useExchanges, useGuardDuty, useMyShifts, useUpcomingShifts } from '@/hooks/api/guard';
import { useAccount } from '@/hooks/auth/account';

import { ExchangeRow } from './components/ExchangeRow';
import { MyShiftRow } from './components/MyShiftRow';
import { useNewOutcomes } from './useNewOutcomes';

type Tab = 'shifts' | ExchangeBox;

const emptyTexts = {
  shifts: {
    title: 'No upcoming shifts',
    message: 'The shifts that your administrator assigns to you show here.',
  },
  sent: {
    title: 'No exchanges sent yet',
    message: 'Ask a colleague to swap one of their shifts for one of yours.',
  },
  received: {
    title: 'No exchanges received yet',
    message: 'When a colleague asks to swap shifts with you, you answer here.',
  },
};

/** What the tab bar's badge counts, by box. */
const newsIn = (duty?: GuardDutySummary) => ({
  sent: duty?.unseen.sent ?? 0,
  received: duty ? duty.unseen.received + duty.awaitingMyAnswer : 0,
});

const withCount = (label: string, count: number) => (count > 0 ? `${label} (${count})` : label);

export function GuardScreen({ route }: StaticScreenProps<{ tab?: Tab } | undefined>) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const shifts = useMyShifts();
  const boxes = { sent: useExchanges('sent'), received: useExchanges('received') };
  // So that the request form opens filled.
  useUpcomingShifts(useAccount().me.id);

  const news = newsIn(useGuardDuty());
  const chosen = (['shifts', 'sent', 'received'] as const).find((tab) => tab === route.params?.tab);
  const boxWithNews = (['received', 'sent'] as const).find((box) => news[box] > 0);
  const tab = chosen ?? boxWithNews ?? 'shifts';
  const isNew = useNewOutcomes(focused && tab !== 'shifts' ? boxes[tab].items : []);

  // The badge leads to what it counts, and dealing with the last of that must not switch the list.
  useEffect(() => {
    if (focused && !chosen && boxWithNews) navigation.setParams({ tab: boxWithNews });
  }, [focused, chosen, boxWithNews, navigation]);

  const frame = {
    above: (
      <Button label="New exchange" icon="add" onPress={() => navigation.navigate('NewExchange')} />
    ),
    cardHeader: (
      <Segments<Tab>
        label="Shifts and exchanges"
        options={[
          { value: 'shifts', label: 'My shifts' },
          { value: 'sent', label: withCount('Sent', news.sent) },
          { value: 'received', label: withCount('Received', news.received) },
        ]}
        value={tab}
        onChange={(next) => navigation.setParams({ tab: next })}
      />
    ),
    empty: (
      <EmptyState
        icon={tab === 'shifts' ? 'shield-outline' : 'swap-horizontal'}
        {...emptyTexts[tab]}
      />
    ),
  };

  return (
    <Screen title="Guard duty">
      {tab === 'shifts' ? (
        <PagedList {...frame} list={shifts} renderItem={(shift) => <MyShiftRow shift={shift} />} />
      ) : (
        <PagedList
          {...frame}
          list={boxes[tab]}
          renderItem={(exchange) => <ExchangeRow exchange={exchange} isNew={isNew(exchange)} />}
        />
      )}
    </Screen>
  );
}
