import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../core/time';
import { useAreaNames } from '../../state/area';
import { useLanguage } from '../../state/language';
import { useIsOffline } from '../../state/network';
import { useNow } from '../../state/now';
import { useWeather } from '../../state/weather';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';
import { BackTopBar } from '../TopBar';
import { WeatherDetails } from './WeatherDetails';

export function WeatherScreen() {
  const { t } = useTranslation(['weather', 'common']);
  const language = useLanguage();
  const now = useNow();
  const isOffline = useIsOffline();
  const area = useAreaNames().title;
  const weather = useWeather();
  const { snapshot, forecastQuery, airQualityQuery, refresh } = weather;

  const time = snapshot ? formatTimestamp(snapshot.fetchedAt, now, language) : undefined;
  const retry = { label: t('common:retry'), onPress: () => void refresh() };

  function renderNotice() {
    if (isOffline) return <OfflineBanner isOffline savedAt={snapshot?.fetchedAt ?? null} />;
    if (time && forecastQuery.isRefetchError) {
      return <Notice message={t('refreshFailed', { time })} action={retry} />;
    }
    if (forecastQuery.isSuccess && airQualityQuery.isError) {
      return <Notice message={t('airQualityFailed')} action={retry} />;
    }
    return null;
  }

  return (
    <Screen
      header={
        <BackTopBar title={t('title')} caption={time ? t('updated', { area, time }) : area} />
      }
      onRefresh={refresh}
    >
      {renderNotice()}
      <WeatherDetails weather={weather} now={now} />
    </Screen>
  );
}
