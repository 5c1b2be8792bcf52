import type { ExchangeBox } from '@employee-leave/core/schemas/guard';
import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useExchanges, useUpcomingShifts } from '@/hooks/api/guard';
import { useAccount } from '@/hooks/auth/account';

import { ExchangeRow } from './components/ExchangeRow';

const emptyBox = {
  sent: {
    title: 'No exchanges sent yet',
    message: 'Ask a colleague to swap one of their shifts for one of yours.',
  },
  received: {
    title: 'No exchanges received yet',
    message: 'When a colleague asks to swap shifts with you, you answer here.',
  },
};

export function ExchangesScreen({ route }: StaticScreenProps<{ box?: ExchangeBox } | undefined>) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const lists = { sent: useExchanges('sent'), received: useExchanges('received') };
  // So that the request form opens filled.
  useUpcomingShifts(useAccount().me.id);

  const waiting = lists.received.firstPage?.awaitingMyAnswer;
  const chosen = route.params?.box;
  const box = chosen === 'received' || (!chosen && waiting) ? 'received' : 'sent';

  // The badge leads to what it counts, and answering the last of them must not switch the list.
  useEffect(() => {
    if (focused && !chosen && waiting) navigation.setParams({ box: 'received' });
  }, [focused, chosen, waiting, navigation]);

  return (
    <Screen title="Guard exchanges">
      <PagedList
        list={lists[box]}
        above={
          <Button
            label="New exchange"
            icon="add"
            onPress={() => navigation.navigate('NewExchange')}
          />
        }
        cardHeader={
          <Segments
            label="Exchanges"
            options={[
              { value: 'sent', label: 'Sent' },
              { value: 'received', label: waiting ? `Received (${waiting})` : 'Received' },
            ]}
            value={box}
            onChange={(next) => navigation.setParams({ box: next })}
          />
        }
        renderItem={(exchange) => <ExchangeRow exchange={exchange} />}
        empty={<EmptyState icon="swap-horizontal" {...emptyBox[box]} />}
      />
    </Screen>
  );
}
