import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../state/network';
import { Notice } from '../Notice';

/** Explains why the button under it is disabled. Renders nothing while online. */
export function OfflineNotice() {
  const { t } = useTranslation('business');
  return useIsOffline() ? <Notice icon="cloudSlash" message={t('offline')} /> : null;
}
