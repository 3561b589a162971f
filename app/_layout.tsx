import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { useStartRoute } from '../state/startRoute';
import { useIsLoaded } from '../state/startup';
import { AppProviders } from '../ui/shell/AppProviders';
import { useStackOptions } from '../ui/shell/stackOptions';
import { SystemChrome } from '../ui/shell/SystemChrome';

export { CrashScreen as ErrorBoundary } from '../ui/shell/CrashScreen';

void preventAutoHideAsync();

/** Exactly one of the three guards holds. Other routes in this directory are public. */
function RootNavigator() {
  const startRoute = useStartRoute();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={startRoute === '/'}>
        <Stack.Screen name="(resident)" />
      </Stack.Protected>
      <Stack.Protected guard={startRoute === '/setup'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={startRoute === '/welcome'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  if (!useIsLoaded()) return null;
  return (
    <AppProviders>
      <SystemChrome />
      <RootNavigator />
    </AppProviders>
  );
}
