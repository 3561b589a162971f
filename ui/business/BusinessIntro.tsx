import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../state/network';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Hero } from '../Hero';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { BackTopBar } from '../TopBar';
import { OfflineNotice } from './OfflineNotice';

const STEPS = [
  { key: 'profile', icon: 'storefront' },
  { key: 'post', icon: 'megaphone' },
  { key: 'reach', icon: 'usersThree' },
] as const;

/** My Business for an account that has no profile yet. */
export function BusinessIntro() {
  const { t } = useTranslation('business');
  const router = useRouter();
  const isOffline = useIsOffline();
  return (
    <Screen
      header={<BackTopBar title={t('title')} />}
      footer={
        <>
          <OfflineNotice />
          <Button
            label={t('intro.start')}
            disabled={isOffline}
            onPress={() => router.push('/business/profile')}
          />
        </>
      }
    >
      <Hero style={styles.hero}>
        <SectionHeader title={t('intro.eyebrow')} icon="sparkle" color="onHeroAccent" />
        <Text variant="lead" color="onHero">
          {t('intro.title')}
        </Text>
      </Hero>
      <RowGroup>
        {STEPS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`intro.${key}.title`)}
            hint={t(`intro.${key}.hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.md } });
