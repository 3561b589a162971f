import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';

/** The Settings row that leads moderators to the city notices. */
export function NoticesRow() {
  const { t } = useTranslation('notices');
  const router = useRouter();
  return (
    <Row
      icon="megaphone"
      label={t('title')}
      hint={t('caption')}
      onPress={() => router.push('/moderation/notices')}
    />
  );
}
