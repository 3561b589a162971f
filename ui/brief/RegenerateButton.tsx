import { useTranslation } from 'react-i18next';

import type { BriefState } from '../../state/brief/brief';
import { useRegeneration } from '../../state/brief/generation';
import { Button } from '../Button';
import { Text } from '../Text';

export function RegenerateButton({ state }: { state: BriefState }) {
  const { t } = useTranslation('brief');
  const { inputs, day, status, isOffline } = state;
  const { regenerationsLeft, isRegenerating, regenerate } = useRegeneration(inputs, day);
  return (
    <>
      <Button
        variant="outlined"
        compact
        icon="arrowsClockwise"
        label={t('regenerate')}
        detail={t('regenerationsLeft', { total: regenerationsLeft })}
        loading={isRegenerating}
        disabled={isOffline || status !== 'ready' || regenerationsLeft === 0}
        onPress={regenerate}
      />
      <Text variant="caption" align="center">
        {t(regenerationsLeft === 0 ? 'limitReached' : 'disclaimer')}
      </Text>
    </>
  );
}
