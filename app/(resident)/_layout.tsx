import { Stack } from 'expo-router';

import { useAccountSync } from '../../state/accountSync';
import { useStackOptions } from '../../ui/shell/stackOptions';

export const unstable_settings = { anchor: '(tabs)' };

/** Every route in this group has a session and an area. */
export default function ResidentLayout() {
  useAccountSync();
  return <Stack screenOptions={useStackOptions()} />;
}
