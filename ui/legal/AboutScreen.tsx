import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUser } from '../../state/session';
import { spacing } from '../../theme';
import { Hero } from '../Hero';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { BackTopBar } from '../TopBar';
import { OperatorContact } from './OperatorContact';

const DATA_SOURCES = [
  { id: 'openMeteo', name: 'Open-Meteo.com', url: 'https://open-meteo.com/' },
  {
    id: 'cams',
    name: 'Copernicus Atmosphere Monitoring Service',
    url: 'https://atmosphere.copernicus.eu/',
  },
  {
    id: 'indiaPost',
    name: 'Department of Posts, Government of India',
    url: 'https://www.data.gov.in/',
  },
  { id: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org/' },
  { id: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com/' },
  {
    id: 'openStreetMap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { id: 'hospitalDirectory', name: 'National Hospital Directory', url: 'https://www.data.gov.in/' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['legal', 'common']);
  const user = useUser();
  return (
    <Screen header={<BackTopBar title={t('about')} />}>
      <Hero style={styles.hero}>
        <Text variant="screenTitle" color="onHero">
          {t('common:appName')}
        </Text>
        <Text color="onHero">{t('tagline')}</Text>
        <Text variant="caption" color="onHeroMuted">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Hero>
      <OperatorContact />
      <RowGroup title={t('creditsTitle')} footer={t('creditsFooter')}>
        {DATA_SOURCES.map(({ id, name, url }) => (
          <Row
            key={id}
            role="link"
            label={name}
            hint={t(`credits.${id}`)}
            trailing={<Icon name="arrowSquareOut" size={17} color="muted" />}
            onPress={() => void openBrowserAsync(url)}
          />
        ))}
      </RowGroup>
      {user && (
        <RowGroup title={t('accountId')} footer={t('accountIdHint')}>
          <Text selectable variant="secondary" color="body" style={styles.accountId}>
            {user.id}
          </Text>
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
  accountId: { padding: spacing.lg },
});
