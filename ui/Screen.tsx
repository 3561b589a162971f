import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, size, spacing } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';

interface ScreenProps {
  /** Stays in place above the content; usually a TopBar. */
  header?: ReactNode;
  children: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list, which then uses `useContentPadding` and `usePullToRefresh`. */
  scrollable?: boolean;
  /** Omits the gutter and the top inset, for a hero that extends under the status bar. */
  fullBleed?: boolean;
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

/** Returns the page gutter, and the bottom padding that clears the home indicator and tab bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const clearance = isInsideTabs ? size.tabBar + spacing.xxxl : spacing.xxl;
  return { paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + clearance };
}

/** The frame of every route. Scrollable content is laid out with the gap between cards. */
export function Screen({
  header,
  children,
  footer,
  scrollable = true,
  fullBleed,
  onRefresh,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[styles.screen, !fullBleed && { paddingTop: Math.max(insets.top, spacing.sm) }]}
    >
      {header}
      {scrollable ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            contentPadding,
            fullBleed && styles.fullBleedContent,
            Boolean(footer) && styles.contentAboveFooter,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.cardGap, paddingTop: spacing.xs },
  fullBleedContent: { paddingHorizontal: 0, paddingTop: 0 },
  contentAboveFooter: { paddingBottom: spacing.xxl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
