import { useHeadlines } from './news/headlines';
import { useOfflineStatus, type OfflineStatus } from './queries';
import { useWeather } from './weather';

/** Headlines and weather have different hosts: if neither answers, the phone is offline. */
export function useHomeOfflineStatus(): OfflineStatus {
  return useOfflineStatus([useHeadlines().query, useWeather().forecastQuery]);
}
