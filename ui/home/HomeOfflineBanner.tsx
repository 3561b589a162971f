import { useHeadlines } from '../../state/news/headlines';
import { useOfflineStatus } from '../../state/queries';
import { useWeather } from '../../state/weather';
import { OfflineBanner } from '../OfflineBanner';

/** Headlines and weather have different hosts: if neither answers, the phone is offline. */
export function HomeOfflineBanner() {
  const status = useOfflineStatus([useHeadlines().query, useWeather().forecastQuery]);
  return <OfflineBanner {...status} />;
}
