import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';

export function ModerationRow() {
  const { t } = useTranslation('moderation');
  const router = useRouter();
  return (
    <Row
      icon="shieldCheck"
      label={t('title')}
      hint={t('settingsHint')}
      onPress={() => router.push('/moderation')}
    />
  );
}
