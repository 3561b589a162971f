import { queryOptions, useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getProblem } from '../../core/api/problem';
import { requestBrief, type BriefInputs } from '../../core/brief/request';
import {
  defineSavedBrief,
  MAX_REGENERATION_COUNT,
  regenerationQuotaValue,
} from '../../core/brief/storage';
import { useArea } from '../area';
import { useApi } from '../session';
import { useStoredValue, useStoredValueUpdater } from '../storedValue';
import { useToast } from '../toast';

const LIMIT_CODES = ['regeneration_limit_reached', 'brief_limit_reached'];

/** The options of the query that requests one brief and saves it on the device. */
export function useGenerationOptions(inputs: BriefInputs, day: string, regenerationIndex: number) {
  const api = useApi();
  const area = useArea();
  const { language, temperatureUnit } = inputs;
  const updateSaved = useStoredValueUpdater(defineSavedBrief(area, language));
  const updateQuota = useStoredValueUpdater(regenerationQuotaValue);

  return queryOptions({
    queryKey: ['create_brief', area.id, language, temperatureUnit, day, regenerationIndex],
    staleTime: 0,
    // The server has retried already, and every attempt can cost a Gemini call.
    retry: false,
    queryFn: async ({ signal }) => {
      const saved = await requestBrief(api, { ...inputs, regenerationIndex }, signal);
      updateSaved(() => saved);
      updateQuota(() => ({ day, regenerationsLeft: saved.brief.regenerationsLeft }));
      return saved.brief.id;
    },
  });
}

export interface Regeneration {
  regenerationsLeft: number;
  isRegenerating: boolean;
  /** Keeps the current brief and shows a toast when it fails. */
  regenerate: () => void;
}

export function useRegeneration(inputs: BriefInputs, day: string): Regeneration {
  const { t } = useTranslation('brief');
  const queryClient = useQueryClient();
  const showToast = useToast();
  const quota = useStoredValue(regenerationQuotaValue);
  const updateQuota = useStoredValueUpdater(regenerationQuotaValue);
  const regenerationsLeft = quota.day === day ? quota.regenerationsLeft : MAX_REGENERATION_COUNT;
  const options = useGenerationOptions(inputs, day, MAX_REGENERATION_COUNT - regenerationsLeft + 1);

  function handleError(error: unknown) {
    const isLimitReached = LIMIT_CODES.some((code) => code === getProblem(error)?.code);
    if (isLimitReached) updateQuota(() => ({ day, regenerationsLeft: 0 }));
    showToast(t(isLimitReached ? 'limitReached' : 'regenerateFailed'));
  }

  return {
    regenerationsLeft,
    isRegenerating: useIsFetching({ queryKey: options.queryKey }) > 0,
    // A query without an observer survives leaving the screen, and is cancelled at sign-out.
    regenerate: () => void queryClient.fetchQuery(options).catch(handleError),
  };
}
