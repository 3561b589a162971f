import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui/Screen';
import { SettingsButton, TopBar } from '../../../ui/TopBar';

export default function NewsRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('tabs.news')} actions={<SettingsButton />} />}>{null}</Screen>
  );
}
