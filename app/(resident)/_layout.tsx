import { Stack } from 'expo-router';

import { useAccountSync } from '../../state/accountSync';
import { useNotificationLifecycle } from '../../state/notifications/lifecycle';
import { EmergencySync } from '../../ui/emergency/EmergencySync';
import { useStackOptions } from '../../ui/shell/stackOptions';

export const unstable_settings = { anchor: '(tabs)' };

/** Every route in this group has a session and an area. */
export default function ResidentLayout() {
  useAccountSync();
  useNotificationLifecycle();
  return (
    <>
      <EmergencySync />
      <Stack screenOptions={useStackOptions()} />
    </>
  );
}
