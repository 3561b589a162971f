import { useTranslation } from 'react-i18next';

import { Screen } from '../../../ui/Screen';
import { SettingsButton, TopBar } from '../../../ui/TopBar';

export default function EventsRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('tabs.events')} actions={<SettingsButton />} />}>
      {null}
    </Screen>
  );
}
