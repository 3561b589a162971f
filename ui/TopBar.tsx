import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartRoute } from '../state/startRoute';
import { size, spacing } from '../theme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TopBarProps {
  title: string;
  /** A string, or an element such as an icon with text. */
  caption?: ReactNode;
  /** Round buttons at the right. */
  actions?: ReactNode;
}

/** Pops the stack, or opens the start screen when a link or a sign-out left none below this one. */
export function useGoBack(): () => void {
  const router = useRouter();
  const startRoute = useStartRoute();
  return () => (router.canGoBack() ? router.back() : router.replace(startRoute));
}

function Caption({ children, onHero }: { children: ReactNode; onHero?: boolean }) {
  if (typeof children !== 'string') return children;
  return (
    <Text variant="caption" color={onHero ? 'onHeroMuted' : 'muted'} numberOfLines={2}>
      {children}
    </Text>
  );
}

/** The large title of a tab. */
export function TopBar({ title, caption, actions }: TopBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        <Text role="heading" variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Caption>{caption}</Caption>
      </View>
      {actions}
    </View>
  );
}

interface BackTopBarProps extends TopBarProps {
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  onHero?: boolean;
}

/** The title of a stack screen, after a Back button. */
export function BackTopBar({ title, caption, actions, onBack, onHero }: BackTopBarProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <RoundButton
        icon="caretLeft"
        label={t('back')}
        variant={onHero ? 'onHero' : 'plain'}
        onPress={onBack ?? goBack}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          color={onHero ? 'onHero' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </Text>
        <Caption onHero={onHero}>{caption}</Caption>
      </View>
      {actions}
    </View>
  );
}

/** The area name as a button, with a pin and a caret. */
export function AreaTopBar({
  title,
  caption,
  actions,
  onPress,
}: TopBarProps & { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('changeArea', { area: title })}
        onPress={onPress}
        style={styles.titles}
      >
        <View style={styles.areaRow}>
          <Icon name="mapPin" size={PIN_SIZE} color="accent" weight="fill" />
          <Text variant="title" numberOfLines={1} style={styles.areaName}>
            {title}
          </Text>
          <Icon name="caretDown" size={15} color="muted" weight="bold" />
        </View>
        <View style={styles.areaCaption}>
          <Caption>{caption}</Caption>
        </View>
      </Touchable>
      {actions}
    </View>
  );
}

export function SettingsButton() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RoundButton icon="gearSix" label={t('settings')} onPress={() => router.push('/settings')} />
  );
}

const PIN_SIZE = 20;
const PIN_GAP = 6;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.topBar,
    // A round button's circle is 2 smaller on each side than its touch target.
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: 6,
  },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingLeft: spacing.xs,
  },
  areaRow: { flexDirection: 'row', alignItems: 'center', gap: PIN_GAP },
  areaName: { flexShrink: 1 },
  areaCaption: { paddingLeft: PIN_SIZE + PIN_GAP },
});
