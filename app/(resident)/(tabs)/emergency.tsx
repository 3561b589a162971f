import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui/Screen';
import { SettingsButton, TopBar } from '../../../ui/TopBar';

export default function EmergencyRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('tabs.emergency')} actions={<SettingsButton />} />}>
      {null}
    </Screen>
  );
}
