import { registerRootComponent } from 'expo';

import type { Endpoints, IdentityProvider, Services } from '../core/services';
import { AppRoot } from '../registerApp';
import { getDevEndpoints } from './endpoints';
import { TestIdentity } from './testIdentity';
import { TestLoginPicker } from './TestLoginPicker';

/** Starts the app against the stand-in service at `standInUrl`, with test logins. */
export function registerDevApp(
  standInUrl: string,
  createServices: (endpoints: Endpoints, identity: IdentityProvider) => Services,
): void {
  const identity = new TestIdentity(standInUrl);
  const services = createServices(getDevEndpoints(standInUrl), identity);
  registerRootComponent(() => (
    <>
      <AppRoot services={services} />
      <TestLoginPicker identity={identity} />
    </>
  ));
}
