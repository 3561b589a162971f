import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** `savedTime` is the formatted time of the content on screen; omit it when nothing is saved. */
export function OfflineBanner({ savedTime }: { savedTime?: string }) {
  const { t } = useTranslation();
  const message = savedTime ? t('offlineSince', { time: savedTime }) : t('offline');
  return <Notice icon="cloudSlash" message={message} testID="offline-banner" />;
}
