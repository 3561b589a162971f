import { useQuery } from '@tanstack/react-query';

import {
  MAX_EVENT_COUNT,
  MAX_HEADLINE_COUNT,
  toBriefWeather,
  type BriefInputs,
} from '../../core/brief/request';
import { selectTopStories } from '../../core/news/stories';
import { buildTodaySnapshot } from '../../core/weather/snapshot';
import { useArea } from '../area';
import { useLanguage } from '../language';
import { useHeadlines } from '../news/headlines';
import { useNearbyPosts } from '../posts/nearbyPosts';
import { useTemperatureUnit, useWeather } from '../weather';

export interface BriefInputState {
  inputs: BriefInputs;
  /** `failed` means that the headlines could not be refreshed, so a brief would miss today's news. */
  status: 'loading' | 'ready' | 'failed';
  refresh: () => Promise<unknown>;
}

/**
 * Collects what a brief is written from. While `isNeeded`, stale inputs are refetched first, so
 * that the morning's brief is not written from last night's cache.
 */
export function useBriefInputs(day: string, isNeeded: boolean): BriefInputState {
  const area = useArea();
  const language = useLanguage();
  const temperatureUnit = useTemperatureUnit();
  const { stories, now, query: headlineQuery } = useHeadlines();
  const { forecastQuery, airQualityQuery } = useWeather();
  const { posts: events, query: eventQuery } = useNearbyPosts({ kind: 'event', period: 'week' });
  const queries = [headlineQuery, forecastQuery, airQualityQuery, eventQuery];

  const refreshQuery = useQuery({
    queryKey: ['briefInputs', area.id, language, day],
    enabled: isNeeded,
    staleTime: 0,
    queryFn: async () => {
      const staleQueries = queries.filter((query) => query.isStale);
      await Promise.all(staleQueries.map((query) => query.refetch({ cancelRefetch: false })));
      return null;
    },
  });

  function getStatus(): BriefInputState['status'] {
    if (headlineQuery.errorUpdatedAt > headlineQuery.dataUpdatedAt) return 'failed';
    const isSettled =
      refreshQuery.isSuccess && !refreshQuery.isFetching && !headlineQuery.isFetching;
    return isSettled ? 'ready' : 'loading';
  }

  return {
    inputs: {
      headlineIds: selectTopStories(stories, MAX_HEADLINE_COUNT, now).map(({ lead }) => lead.id),
      eventIds: events.slice(0, MAX_EVENT_COUNT).map(({ id }) => id),
      weather: toBriefWeather(buildTodaySnapshot(forecastQuery, airQualityQuery, now), now),
      temperatureUnit,
      language,
    },
    status: getStatus(),
    refresh: refreshQuery.refetch,
  };
}
