import { createElement, useEffect, type ComponentType } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { NotLoaded } from '@/components/ui/EmptyState';
import { ApiError } from '@/hooks/api/api-error';
import { useOffline } from '@/hooks/api/connection';

type Screens = typeof import('./on-demand-screens');

const useScreens = create<{ screens?: Screens; error: ApiError | null }>(() => ({ error: null }));

export async function loadOnDemandScreens() {
  try {
    useScreens.setState({ screens: await import('./on-demand-screens'), error: null });
  } catch {
    useScreens.setState({ error: new ApiError('unreachable', 'Check your connection.') });
  }
}

/**
 * A screen that the web build fetches after its first one. Unlike `React.lazy`, this can try
 * again after a failed fetch, and shows a screen that is already here without a pause.
 */
export function onDemand<Props extends object>(pick: (screens: Screens) => ComponentType<Props>) {
  return function OnDemandScreen(props: Props) {
    const { screens, error } = useScreens();
    const offline = useOffline();
    useEffect(() => {
      if (!screens) void loadOnDemandScreens();
    }, [screens, offline]);

    if (screens) return createElement(pick(screens), props);
    return (
      <View className="flex-1 justify-center">
        <NotLoaded query={{ error, refetch: loadOnDemandScreens }} />
      </View>
    );
  };
}
