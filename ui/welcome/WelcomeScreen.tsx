import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isConnectionError } from '../../core/http';
import { LANGUAGES } from '../../core/language';
import { useLanguage, useSetLanguage } from '../../state/language';
import { useSession } from '../../state/session';
import { useToast } from '../../state/toast';
import { size, spacing } from '../../theme';
import { Hero } from '../Hero';
import { HeroStatusBar } from '../HeroStatusBar';
import { Icon } from '../Icon';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { Text, type TextProps } from '../Text';
import { Touchable } from '../Touchable';
import { GoogleButton } from './GoogleButton';
import { WelcomeIllustration } from './WelcomeIllustration';

const COMPACT_WINDOW_HEIGHT = 740;

function WelcomeHeader() {
  const { t } = useTranslation(['welcome', 'settings']);
  return (
    <View style={styles.header}>
      <View style={styles.wordmark}>
        <Text variant="title" color="onHero" allowFontScaling={false}>
          {t('wordmark.latin')}
        </Text>
        <Text variant="headline" color="onHeroAccent" allowFontScaling={false}>
          {t('wordmark.devanagari')}
        </Text>
      </View>
      <View style={styles.languageSwitch}>
        <SegmentedControl
          onHero
          label={t('settings:language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languageCodes.${value}`) }))}
          value={useLanguage()}
          onChange={useSetLanguage()}
        />
      </View>
    </View>
  );
}

function SignInButton() {
  const { t } = useTranslation(['welcome', 'session']);
  const { manager } = useSession();
  const showToast = useToast();
  const signIn = useMutation({
    mutationFn: () => manager.signIn(),
    onError: (error) =>
      showToast(t(isConnectionError(error) ? 'session:errors.connection' : 'signInFailed')),
  });
  return <GoogleButton loading={signIn.isPending} onPress={() => signIn.mutate()} />;
}

function WelcomeLinks() {
  const { t } = useTranslation('welcome');
  const router = useRouter();
  const links = [
    { label: t('emergency'), href: '/emergency-numbers', icon: 'siren', color: 'danger' },
    { label: t('privacy'), href: '/privacy', icon: 'lockSimple', color: 'accent' },
  ] as const;
  return (
    <View style={styles.links}>
      {links.map(({ label, href, icon, color }) => (
        <Touchable
          key={href}
          aria-label={label}
          onPress={() => router.push(href)}
          style={styles.link}
        >
          <Icon name={icon} size={15} color={color} weight="bold" />
          <Text variant="chip" color={color}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation('welcome');
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const promiseVariant = isCompact ? 'title' : 'display';
  return (
    <Screen fullBleed testID="welcome-screen">
      <HeroStatusBar />
      <Hero fullBleed style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
        <WelcomeHeader />
        <WelcomeIllustration isCompact={isCompact} />
      </Hero>
      <View style={[styles.body, isCompact && styles.compactBody]}>
        <Trans
          t={t}
          i18nKey="promise"
          parent={(props: TextProps) => <Text {...props} role="heading" variant={promiseVariant} />}
          components={{ accent: <Text variant={promiseVariant} color="accent" /> }}
        />
        <Text color="muted" style={!isCompact && styles.description}>
          {t('description')}
        </Text>
        <SignInButton />
        <View>
          <Text variant="caption" align="center">
            {t('assurance')}
          </Text>
          <WelcomeLinks />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xl },
  wordmark: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  languageSwitch: { width: 112 },
  body: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xxl,
    marginBottom: -spacing.xl,
  },
  compactBody: { paddingTop: 0 },
  description: { marginBottom: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.touchTarget },
});
