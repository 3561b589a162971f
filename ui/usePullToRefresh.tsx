import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '../theme';

const SPINNER_TIMEOUT_MS = 15_000;

/**
 * Returns the `refreshControl` element for a scroll view or list. The spinner stops when
 * `onRefresh` settles or after 15 s; reporting a failed refresh is up to the screen's queries.
 */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined) {
  const { palette } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!isRefreshing) return;
    const timer = setTimeout(() => setIsRefreshing(false), SPINNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRefreshing]);

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
