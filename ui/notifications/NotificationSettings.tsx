import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplayNames } from '../../core/area';
import type { Channel } from '../../core/notifications/notifier';
import { needsPolling, preferencesValue } from '../../core/notifications/preferences';
import { useLanguage } from '../../state/language';
import { useNotificationPermission } from '../../state/notifications/permission';
import {
  useNotificationSync,
  usePrimaryArea,
  useUpdateNotificationPreferences,
} from '../../state/notifications/preferences';
import { useServices } from '../../state/services';
import { useStoredValue } from '../../state/storedValue';
import { useToast } from '../../state/toast';
import { spacing } from '../../theme';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';
import { SwitchRow } from '../Row';
import { RowGroup } from '../RowGroup';
import { BriefTimeRow } from './BriefTimeRow';

const channelIcons: Record<Channel, IconName> = {
  breaking: 'megaphone',
  dailyBrief: 'sparkle',
  events: 'ticket',
};

/** The permission, with the memory of a refusal that decides which way forward is offered. */
function usePermissionPrompt() {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const showToast = useToast();
  const { isGranted, requestPermission } = useNotificationPermission();
  const [wasRefused, setWasRefused] = useState(false);

  function reportFailure(error: unknown) {
    console.warn('The notification permission is unavailable', error);
    showToast(t('permission.failed'));
  }

  function promptForPermission(onGranted?: () => void) {
    requestPermission().then((isNowGranted) => {
      setWasRefused(!isNowGranted);
      if (isNowGranted) onGranted?.();
    }, reportFailure);
  }

  const openSettings = () => void notifier.openSystemSettings().catch(reportFailure);
  return { isGranted, wasRefused, promptForPermission, openSettings };
}

/** The notification group of Settings. A switch turns on only with the system's permission. */
export function NotificationSettings() {
  const { t } = useTranslation(['notifications', 'common']);
  const { preferences } = useStoredValue(preferencesValue);
  const updatePreferences = useUpdateNotificationPreferences();
  const sync = useNotificationSync();
  const { isGranted, wasRefused, promptForPermission, openSettings } = usePermissionPrompt();
  const { city, title: area } = getDisplayNames(usePrimaryArea(), useLanguage());
  const isAnyOn = needsPolling(preferences) || preferences.dailyBrief;

  function renderSwitch(channel: Channel) {
    const setChannel = (isOn: boolean) => updatePreferences({ [channel]: isOn });
    return (
      <SwitchRow
        icon={channelIcons[channel]}
        label={t(`channels.${channel}`)}
        hint={t(`hints.${channel}`, { city, area })}
        value={preferences[channel]}
        onChange={(isOn) =>
          isOn ? promptForPermission(() => setChannel(true)) : setChannel(false)
        }
      />
    );
  }

  function selectWarning() {
    if (isGranted === false && wasRefused) {
      return {
        message: t('permission.denied'),
        action: { label: t('permission.openSettings'), onPress: openSettings },
      };
    }
    if (isGranted === false && isAnyOn) {
      return {
        message: t('permission.missing'),
        action: { label: t('permission.allow'), onPress: () => promptForPermission() },
      };
    }
    if (sync.isError && needsPolling(preferences)) {
      return {
        message: t('syncFailed'),
        action: { label: t('common:retry'), onPress: () => void sync.refetch() },
      };
    }
    return null;
  }

  const warning = selectWarning();
  return (
    <RowGroup title={t('title')} footer={t('delayNote')}>
      {warning && (
        <View style={styles.warning}>
          <Notice icon="bell" {...warning} />
        </View>
      )}
      {renderSwitch('breaking')}
      {renderSwitch('dailyBrief')}
      {preferences.dailyBrief && (
        <BriefTimeRow
          briefTime={preferences.briefTime}
          onChange={(briefTime) => updatePreferences({ briefTime })}
        />
      )}
      {renderSwitch('events')}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ warning: { padding: spacing.md } });
