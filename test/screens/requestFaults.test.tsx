import { screen, waitFor } from 'expo-router/testing-library';

import { respondWithProblem, stallRequest } from '../support/fakeHttp';
import { renderApp } from '../support/renderApp';
import {
  actionScenarios,
  backgroundScenarios,
  queryScenarios,
  successHandlers,
} from '../support/requestScenarios';
import { advanceTime } from '../support/screen';

const FAULTS = [
  ['fails', respondWithProblem(503, 'service_unavailable')],
  ['stalls', stallRequest],
  ['returns garbage', '<html>Sign in to this network</html>'],
];
const ERROR_MESSAGE = /try again\.|couldn’t/i;
const MAX_RECOVERY_TIME_MS = 120_000;
const TOAST_EXPIRY_MS = 8000;
const SETTLE_TIME_MS = 2000;

const hasErrorMessage = () => screen.queryAllByText(ERROR_MESSAGE).length > 0;

/** Runs the steps with `fault` as the operation's handler, and returns once the request failed. */
async function renderFault([operationId, path, options, steps], fault) {
  const handlers = { ...successHandlers, ...options.handlers, [operationId]: fault };
  const app = await renderApp(path, { ...options, handlers });
  for (const step of steps) await step(app.user);
  await waitFor(() => expect(app.getRequests(operationId)).not.toHaveLength(0));
  if (fault === stallRequest) await advanceTime(app.getRequests(operationId)[0].timeout);
  await advanceTime(SETTLE_TIME_MS);
  return app;
}

describe.each(FAULTS)('a request that %s', (_description, fault) => {
  test.each(queryScenarios)('%s shows an error, and Try again recovers', async (...scenario) => {
    const [operationId] = scenario;
    const { user, handlers } = await renderFault(scenario, fault);
    handlers[operationId] = successHandlers[operationId];

    await user.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(SETTLE_TIME_MS);

    expect(hasErrorMessage()).toBe(false);
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test.each(actionScenarios)('%s shows an error and can be repeated', async (...scenario) => {
    const [operationId, , , steps] = scenario;
    const { user, handlers, getRequests } = await renderFault(scenario, fault);
    expect(hasErrorMessage()).toBe(true);
    handlers[operationId] = successHandlers[operationId];

    await steps.at(-1)(user);
    await advanceTime(TOAST_EXPIRY_MS);
    await advanceTime(SETTLE_TIME_MS);

    expect(getRequests(operationId)).toHaveLength(2);
    expect(hasErrorMessage()).toBe(false);
  });

  test.each(backgroundScenarios)(
    '%s leaves the screen open and is repeated',
    async (...scenario) => {
      const [operationId, path] = scenario;
      const { handlers, getRequests } = await renderFault(scenario, fault);
      const failedCount = getRequests(operationId).length;
      handlers[operationId] = successHandlers[operationId];

      await advanceTime(MAX_RECOVERY_TIME_MS);

      expect(getRequests(operationId).length).toBeGreaterThan(failedCount);
      expect(screen).toHavePathname(path);
    },
  );
});
