import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import type { Schemas } from '../../core/api/types';
import { getAreaStorageKey, type Area } from '../../core/area';
import type { Language } from '../../core/language';
import {
  hiddenSourcesValue,
  mutedWordsValue,
  otherLanguageAreaIdsValue,
} from '../../core/news/preferences';
import { buildStories, createHiddenHeadlineMatcher, type Story } from '../../core/news/stories';
import { MINUTE_MS } from '../../core/time';
import { useArea } from '../area';
import { useLanguage } from '../language';
import { useNow } from '../now';
import { useApiQuery } from '../queries';
import { useStoredValue } from '../storedValue';

export type HeadlineList = Schemas['HeadlineList'];

/** Only a manual refresh requests headlines more often than this. */
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface Headlines {
  /** Newest first, without hidden sources, muted words and headlines older than 72 hours. */
  stories: Story[];
  query: UseQueryResult<HeadlineList>;
  /** The language of the headlines: the app's, unless the reader accepted the other one. */
  language: Language;
  /** The time at which `stories` was computed. */
  now: number;
}

export function hasNeighbourhood({ label, city }: Area): boolean {
  return label !== '' && label !== city;
}

function useHeadlineQuery(area: Area, language: Language, enabled: boolean) {
  const neighbourhood = hasNeighbourhood(area) ? area.label : undefined;
  return useApiQuery(
    'list_headlines',
    { query: { city: area.city, state: area.state, neighbourhood, language } },
    {
      enabled,
      staleTime: REFRESH_INTERVAL_MS,
      storageKey: getAreaStorageKey(area, `headlines/${language}`),
    },
  );
}

/** Tabs stay mounted, so returning to one does not refresh its stale query by itself. */
function useRefreshOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: ['list_headlines'], type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
}

/** Returns a test of whether the reader has hidden a headline's source or muted one of its words. */
export function useIsHeadlineHidden() {
  const hiddenSources = useStoredValue(hiddenSourcesValue);
  const mutedWords = useStoredValue(mutedWordsValue);
  return createHiddenHeadlineMatcher({ hiddenSources, mutedWords });
}

/** The stories of `list` that the reader's preferences leave. */
export function useStories(list: HeadlineList | undefined, now: number): Story[] {
  const hiddenSources = useStoredValue(hiddenSourcesValue);
  const mutedWords = useStoredValue(mutedWordsValue);
  return useMemo(
    () => buildStories(list?.headlines ?? [], { hiddenSources, mutedWords }, now),
    [list, hiddenSources, mutedWords, now],
  );
}

/** The current area's news, from the device first. */
export function useHeadlines(): Headlines {
  const area = useArea();
  const appLanguage = useLanguage();
  const otherLanguage = appLanguage === 'en' ? 'hi' : 'en';
  const acceptsOtherLanguage = useStoredValue(otherLanguageAreaIdsValue).includes(area.id);
  const now = useNow();
  useRefreshOnFocus();

  const appLanguageQuery = useHeadlineQuery(area, appLanguage, true);
  const feedLanguages = appLanguageQuery.data?.feedLanguages ?? [];
  const usesOtherLanguage =
    acceptsOtherLanguage &&
    feedLanguages.includes(otherLanguage) &&
    !feedLanguages.includes(appLanguage);
  const otherLanguageQuery = useHeadlineQuery(area, otherLanguage, usesOtherLanguage);

  const query = usesOtherLanguage ? otherLanguageQuery : appLanguageQuery;
  const stories = useStories(query.data, now);
  return { stories, query, language: usesOtherLanguage ? otherLanguage : appLanguage, now };
}
