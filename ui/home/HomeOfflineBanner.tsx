import { formatTimestamp } from '../../core/time';
import { useLanguage } from '../../state/language';
import { useNow } from '../../state/now';
import { useOfflineStatus } from '../../state/queries';
import { useWeather } from '../../state/weather';
import { OfflineBanner } from '../OfflineBanner';

export function HomeOfflineBanner() {
  const language = useLanguage();
  const now = useNow();
  const { isOffline, savedAt } = useOfflineStatus([useWeather().forecastQuery]);
  if (!isOffline) return null;
  return (
    <OfflineBanner savedTime={savedAt ? formatTimestamp(savedAt, now, language) : undefined} />
  );
}
