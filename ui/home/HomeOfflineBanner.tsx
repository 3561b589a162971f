import { useOfflineStatus } from '../../state/queries';
import { useWeather } from '../../state/weather';
import { OfflineBanner } from '../OfflineBanner';

export function HomeOfflineBanner() {
  return <OfflineBanner {...useOfflineStatus([useWeather().forecastQuery])} />;
}
