import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';

export function BlockedBusinessesRow() {
  const { t } = useTranslation('posts');
  const router = useRouter();
  return (
    <Row
      icon="prohibit"
      label={t('block.title')}
      onPress={() => router.push('/blocked-businesses')}
    />
  );
}
