import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getBriefDay, isInCurrentBriefDay } from '../../core/brief/day';
import type { BriefInputs } from '../../core/brief/request';
import { removeHiddenSentences } from '../../core/brief/sentences';
import { defineSavedBrief, type SavedBrief } from '../../core/brief/storage';
import { MINUTE_MS } from '../../core/time';
import { useArea } from '../area';
import { useHomeOfflineStatus } from '../homeOfflineStatus';
import { useLanguage } from '../language';
import { useHeadlines, useIsHeadlineHidden } from '../news/headlines';
import { useStoredValue } from '../storedValue';
import { useTemperatureUnit } from '../weather';
import { useGenerationOptions } from './generation';
import { useBriefInputs } from './inputs';

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

export type BriefStatus = 'ready' | 'generating' | 'failed' | 'offline';

export interface BriefState {
  /** The status of today's brief. `failed` lasts through retries, so the fallback stays visible. */
  status: BriefStatus;
  /** Also true on a connection that carries no traffic. */
  isOffline: boolean;
  /** Today's brief, or an earlier one while `status` is `generating` or `offline`. */
  saved: SavedBrief | null;
  /** The current brief day. */
  day: string;
  inputs: BriefInputs;
  isRetrying: boolean;
  retry: () => void;
}

function useSavedBrief(): SavedBrief | null {
  const { t } = useTranslation('brief');
  const saved = useStoredValue(defineSavedBrief(useArea(), useLanguage()));
  const isHidden = useIsHeadlineHidden();
  return saved && { ...saved, brief: removeHiddenSentences(saved.brief, isHidden, t('allHidden')) };
}

/**
 * The brief of the area on screen. It is requested once per brief day, language and unit, and once
 * more when the first headlines arrive after it.
 */
export function useBrief(): BriefState {
  const { stories, now } = useHeadlines();
  const day = getBriefDay(now);
  const { isOffline } = useHomeOfflineStatus();
  const temperatureUnit = useTemperatureUnit();
  const saved = useSavedBrief();
  const isFromToday = saved !== null && isInCurrentBriefDay(saved.requestedAt, now);
  const isCurrent =
    isFromToday &&
    saved.temperatureUnit === temperatureUnit &&
    (saved.hasHeadlines || stories.length === 0);
  const isNeeded = !isCurrent && !isOffline;

  const { inputs, status: inputStatus, refresh } = useBriefInputs(day, isNeeded);
  const query = useQuery({
    ...useGenerationOptions(inputs, day, 0),
    enabled: isNeeded && inputStatus === 'ready',
    refetchInterval: RETRY_INTERVAL_MS,
    // Both events refetch the inputs, after which this query is enabled again.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  function getStatus(): BriefStatus {
    if (isCurrent) return 'ready';
    if (isOffline) return 'offline';
    const hasFailed = query.errorUpdatedAt > query.dataUpdatedAt || inputStatus === 'failed';
    if (!hasFailed) return 'generating';
    return isFromToday ? 'ready' : 'failed';
  }

  const status = getStatus();
  return {
    status,
    isOffline,
    saved: status === 'failed' ? null : saved,
    day,
    inputs,
    isRetrying: query.isFetching || inputStatus === 'loading',
    retry: () =>
      void (inputStatus === 'ready' ? query.refetch({ cancelRefetch: false }) : refresh()),
  };
}
