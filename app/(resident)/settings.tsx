import { useTranslation } from 'react-i18next';

import { useUser } from '../../state/session';
import { MyBusinessRow } from '../../ui/business/MyBusinessRow';
import { AboutRow, DeleteAccountRow, PrivacyRow } from '../../ui/legal/SettingsRows';
import { ModerationRow } from '../../ui/moderation/ModerationRow';
import { NewsSettingsGroup } from '../../ui/news/NewsSettingsGroup';
import { NotificationSettings } from '../../ui/notifications/NotificationSettings';
import { BlockedBusinessesRow } from '../../ui/posts/BlockedBusinessesRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { AppearanceRow, AreaRow, LanguageRow } from '../../ui/settings/PreferenceRows';
import { SignOutRow } from '../../ui/settings/SignOutRow';
import { BackTopBar } from '../../ui/TopBar';
import { TemperatureUnitRow } from '../../ui/weather/TemperatureUnitRow';

export default function SettingsRoute() {
  const { t } = useTranslation(['settings', 'common']);
  const user = useUser();
  return (
    <Screen header={<BackTopBar title={t('common:settings')} caption={user?.displayName} />}>
      <RowGroup title={t('groups.general')}>
        <LanguageRow />
        <AreaRow />
        <AppearanceRow />
        <TemperatureUnitRow />
      </RowGroup>
      <NotificationSettings />
      <NewsSettingsGroup />
      <RowGroup title={t('groups.posts')}>
        <MyBusinessRow />
        {user?.role === 'moderator' && <ModerationRow />}
        <BlockedBusinessesRow />
      </RowGroup>
      <RowGroup title={t('groups.about')}>
        <PrivacyRow />
        <AboutRow />
      </RowGroup>
      <RowGroup title={t('groups.account')}>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
