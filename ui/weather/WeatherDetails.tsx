import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../core/http';
import { buildTodaySnapshot, getUpcomingHours } from '../../core/weather/snapshot';
import type { Weather } from '../../state/weather';
import { LoadingCard } from '../Placeholder';
import { ErrorCard } from '../StateCard';
import { HourlyCard } from './HourlyCard';
import { IndexCards } from './IndexCards';
import { SunCard } from './SunCard';
import { TipCard } from './TipCard';
import { WeatherCredit } from './WeatherCredit';
import { WeatherHero, WeatherHeroPlaceholder } from './WeatherHero';

interface WeatherProps {
  weather: Weather;
  now: number;
}

function CurrentConditions({ weather }: { weather: Weather }) {
  const { t } = useTranslation('weather');
  const { snapshot, forecastQuery } = weather;
  if (snapshot && forecastQuery.data) return <WeatherHero snapshot={snapshot} />;
  if (forecastQuery.isPending) return <WeatherHeroPlaceholder />;
  return (
    <ErrorCard
      title={t('unavailable')}
      message={isConnectionError(forecastQuery.error) ? undefined : t('unavailableHint')}
      onRetry={() => void weather.refresh()}
    />
  );
}

function SnapshotCards({ weather, now }: WeatherProps) {
  const { snapshot, forecastQuery, airQualityQuery } = weather;
  if (!snapshot) return forecastQuery.isPending && <LoadingCard rowCount={3} />;
  const { sunrise, sunset } = snapshot;
  const todaySnapshot = buildTodaySnapshot(forecastQuery, airQualityQuery, now);
  const hours = getUpcomingHours(snapshot, now);
  return (
    <>
      {todaySnapshot && <TipCard snapshot={todaySnapshot} />}
      {hours.some(({ tempC }) => tempC !== null) && <HourlyCard hours={hours} now={now} />}
      <IndexCards
        snapshot={snapshot}
        isForecastLoading={forecastQuery.isPending}
        isAirQualityLoading={airQualityQuery.isPending}
      />
      {sunrise !== null && sunset !== null && (
        <SunCard sunrise={sunrise} sunset={sunset} now={now} />
      )}
      <WeatherCredit />
    </>
  );
}

/** The cards of the Weather screen. Forecast and air quality load and fail independently. */
export function WeatherDetails({ weather, now }: WeatherProps) {
  return (
    <>
      <CurrentConditions weather={weather} />
      <SnapshotCards weather={weather} now={now} />
    </>
  );
}
