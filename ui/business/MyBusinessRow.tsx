import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';

export function MyBusinessRow() {
  const { t } = useTranslation('business');
  const router = useRouter();
  return (
    <Row
      icon="storefront"
      label={t('title')}
      hint={t('settingsHint')}
      onPress={() => router.push('/business')}
    />
  );
}
