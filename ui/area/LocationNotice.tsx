import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { PlaceLookupFailure } from '../../state/places';
import { useToast } from '../../state/toast';
import { Notice } from '../Notice';

/** Says why the phone's position could not be used. */
export function LocationNotice({ failure }: { failure: PlaceLookupFailure }) {
  const { t } = useTranslation('area');
  const showToast = useToast();
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => void openSettings().catch(() => showToast(t('openSettingsFailed'))),
  };
  return (
    <Notice
      testID="location-notice"
      icon="crosshair"
      message={t(`locationFailures.${failure}`)}
      action={failure === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}
