import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import type { Services } from './core/services';
import { ServicesContext } from './state/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}

export function registerApp(services: Services): void {
  registerRootComponent(() => <AppRoot services={services} />);
}
