import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';

export function PrivacyRow() {
  const { t } = useTranslation('legal');
  const router = useRouter();
  return <Row icon="shieldCheck" label={t('privacy')} onPress={() => router.push('/privacy')} />;
}

export function AboutRow() {
  const { t } = useTranslation('legal');
  const router = useRouter();
  return <Row icon="info" label={t('about')} onPress={() => router.push('/about')} />;
}

export function DeleteAccountRow() {
  const { t } = useTranslation('legal');
  const router = useRouter();
  return (
    <Row
      danger
      icon="trash"
      label={t('deletion.title')}
      onPress={() => router.push('/delete-account')}
    />
  );
}
