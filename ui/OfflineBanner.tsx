import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../core/time';
import { useLanguage } from '../state/language';
import { useNow } from '../state/now';
import type { OfflineStatus } from '../state/queries';
import { Notice } from './Notice';

const NO_BREAK_SPACE = '\u00A0';

/** Takes the result of `useOfflineStatus`, and renders nothing while online. */
export function OfflineBanner({ isOffline, savedAt }: OfflineStatus) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  if (!isOffline) return null;

  const time = savedAt && formatTimestamp(savedAt, now, language).replaceAll(' ', NO_BREAK_SPACE);
  const message = time ? t('offlineSince', { time }) : t('offline');
  return <Notice icon="cloudSlash" message={message} testID="offline-banner" />;
}
