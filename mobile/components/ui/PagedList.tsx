import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useOffline } from '@/hooks/api/connection';
import type { PagedQuery } from '@/hooks/api/queries';

import { Divider } from './Card';
import { NotLoaded, Spinner } from './EmptyState';
import { ErrorText } from './ErrorText';
import { PAGE_MARGIN, useBottomClearance, usePullToRefresh } from './ScrollBody';
import { Text } from './Text';

interface Props<Item> {
  list: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Above the card. */
  above?: ReactNode;
  /** At the top of the card, such as its tabs. */
  cardHeader?: ReactNode;
}

// The rows are virtualised, so each draws its own stretch of the card.
const cardSides = 'border-x border-line bg-white';

/** Under a screen that it opened, a list keeps the reader's place; on another tab it need not. */
function useOnAnotherTab(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ type, routes, index }) => type === 'tab' && routes[index]?.key !== key,
  );
}

/** One card of rows that loads as it scrolls, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>(props: Props<Item>) {
  const { list, renderItem, empty, above, cardHeader } = props;
  const { query, items, shorten } = list;
  const offline = useOffline();
  const left = useOnAnotherTab();
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  useEffect(() => () => void shorten(), [shorten]);
  useEffect(() => {
    // Left at its old place, a shortened list would be at its end, and load every page again.
    if (left && shorten()) restart();
  }, [left, shorten]);

  function loadMore() {
    // Joining a refresh instead of cancelling it keeps the rows above up to date.
    if (query.hasNextPage && !offline && !left) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      key={restarts}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View className={cardSides}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3">
          {above}
          {query.data && !offline && <ErrorText message={query.error?.message} />}
          <View className={`min-h-3 overflow-hidden rounded-t-card border-t ${cardSides}`}>
            {cardHeader}
          </View>
        </View>
      }
      ListEmptyComponent={
        <View className={cardSides}>{query.data ? empty : <NotLoaded query={query} />}</View>
      }
      ListFooterComponent={
        <View className={`min-h-3 rounded-b-card border-b ${cardSides}`}>
          {query.hasNextPage &&
            (offline ? (
              <Text size="small" tone="soft" className="p-3.5 text-center">
                The rest loads when the connection is back.
              </Text>
            ) : (
              query.isFetching && <Spinner />
            ))}
        </View>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      initialNumToRender={10}
      windowSize={7}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh({ onPull: shorten })}
      contentContainerStyle={{ padding: PAGE_MARGIN, paddingBottom: useBottomClearance() }}
    />
  );
}
