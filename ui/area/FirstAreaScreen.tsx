import { useTranslation } from 'react-i18next';

import { Screen } from '../Screen';
import { TopBar } from '../TopBar';

export function FirstAreaScreen() {
  const { t } = useTranslation('settings');
  return <Screen header={<TopBar title={t('area')} />}>{null}</Screen>;
}
