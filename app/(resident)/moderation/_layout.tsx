import { Redirect, Stack } from 'expo-router';

import { useUser } from '../../../state/session';
import { useStackOptions } from '../../../ui/shell/stackOptions';

/** Keeps other roles from screens whose every request the server would refuse. */
export default function ModerationLayout() {
  const screenOptions = useStackOptions();
  if (useUser()?.role !== 'moderator') return <Redirect href="/" />;
  return <Stack screenOptions={screenOptions} />;
}
