import { selectionAsync } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radius, size, spacing, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'house' },
  { routeName: 'news', labelKey: 'tabs.news', icon: 'newspaper' },
  { routeName: 'events', labelKey: 'tabs.events', icon: 'ticket' },
  { routeName: 'emergency', labelKey: 'tabs.emergency', icon: 'siren' },
] as const;

/** The floating tab bar. It overlays the content, which `Screen` pads to clear it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const styles = useStyles();

  function selectTab(routeName: string) {
    void selectionAsync();
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // Lists that use `useScrollToTop` listen for this event.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View style={[styles.overlay, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <LinearGradient
        colors={[`${palette.page}00`, `${palette.page}F2`]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(routeName)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={24} color={color} weight={isSelected ? 'fill' : 'regular'} />
              <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: spacing.lg },
  bar: {
    flexDirection: 'row',
    minHeight: size.tabBar,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.tabBar,
    boxShadow: palette.shadows.floating,
  },
  // Widths follow the labels, so that the longest one fits a 320 dp screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minWidth: size.touchTarget,
    paddingHorizontal: 2,
    borderRadius: radius.pill,
  },
  selectedTab: { backgroundColor: palette.tones.accent.tint },
}));
