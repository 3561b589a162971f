import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OfflineStatus } from '../../state/queries';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { OfflineBanner } from '../OfflineBanner';

/** The list padding that keeps the last row clear of a banner of two lines. */
export const FLOATING_BANNER_CLEARANCE = 56;

/** Overlays the list above the tab bar, so that a change of connection moves no row. */
export function FloatingOfflineBanner(status: OfflineStatus) {
  const styles = useStyles();
  const tabBarTop = Math.max(useSafeAreaInsets().bottom, spacing.md) + size.tabBar;
  if (!status.isOffline) return null;
  return (
    <View style={[styles.overlay, { bottom: tabBarTop + spacing.sm }]}>
      <OfflineBanner {...status} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
    borderRadius: radius.tile,
    backgroundColor: palette.page,
    boxShadow: palette.shadows.floating,
  },
}));
