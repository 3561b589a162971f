import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../core/api/types';
import { defineSavedBrief } from '../../core/brief/storage';
import { useArea } from '../area';
import { useLanguage } from '../language';
import { useApi } from '../session';
import { useStoredValue, useStoredValueUpdater } from '../storedValue';
import { useToast } from '../toast';

/** The resident's rating of the brief on screen. It shows at once, and reverts if sending fails. */
export function useBriefFeedback(briefId: string) {
  const { t } = useTranslation('brief');
  const api = useApi();
  const showToast = useToast();
  const definition = defineSavedBrief(useArea(), useLanguage());
  const saved = useStoredValue(definition);
  const updateSaved = useStoredValueUpdater(definition);

  const { mutate, isPending, variables } = useMutation({
    // One scope sends a thumbs-down and its reason in order.
    scope: { id: 'rate_brief' },
    mutationFn: (body: Schemas['BriefFeedback']) =>
      api.call('rate_brief', { path: { id: briefId }, body }),
    onSuccess: (_result, { isHelpful }) =>
      updateSaved((current) =>
        current?.brief.id === briefId ? { ...current, isHelpful } : current,
      ),
    onError: () => showToast(t('feedback.failed')),
  });

  return { isHelpful: isPending ? variables.isHelpful : saved?.isHelpful, rateBrief: mutate };
}
