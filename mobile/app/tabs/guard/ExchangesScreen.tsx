import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useExchanges } from '@/hooks/api/guard';

export function ExchangesScreen() {
  return (
    <Screen title="Guard exchanges">
      <PagedList
        list={useExchanges('sent')}
        renderItem={({ colleague, status }) => (
          <PersonRow person={colleague} trailing={<StatusPill status={status} />} />
        )}
        empty={<EmptyState icon="swap-horizontal" title="No exchanges yet" />}
      />
    </Screen>
  );
}
