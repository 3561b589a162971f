import { userValue } from '../../core/account';
import { currentAreaValue } from '../../core/area';
import { languageValue } from '../../core/preferences';
import { SessionManager } from '../../core/session';
import { createFakeHttp, respondWithProblem } from '../support/fakeHttp';
import { createFakeServices, createMemoryTokenStore } from '../support/fakeServices';
import { gomtiNagar, resident } from '../support/fixtures';

const unauthorized = respondWithProblem(401, 'unauthorized');

async function startSession(handlers = {}, user = resident) {
  const { http, getRequests } = createFakeHttp(handlers);
  const services = createFakeServices({ http, tokenStore: createMemoryTokenStore('old-token') });
  if (user) await services.storage.write(userValue, user);
  await services.storage.write(currentAreaValue, gomtiNagar);
  await services.storage.write(languageValue, 'hi');
  const listener = { onChange: jest.fn(), onEnd: jest.fn() };
  const manager = new SessionManager(services, listener);
  await manager.restoreSession();
  const getApi = () => listener.onChange.mock.lastCall[0];
  return { ...services, manager, listener, getApi, getRequests };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('a token that outlived an uninstall starts no session', async () => {
  const { getApi } = await startSession({}, null);

  expect(getApi()).toBeNull();
});

test('signing in again as the same account keeps the area', async () => {
  const { manager, storage } = await startSession({
    create_session: { token: 'new-token', user: resident },
  });

  await manager.signIn();

  expect(storage.read(currentAreaValue)).toEqual(gomtiNagar);
});

test('signing in as another account removes the previous one’s data', async () => {
  const { manager, storage } = await startSession({
    create_session: { token: 'new-token', user: { ...resident, id: 'another-id' } },
  });

  await manager.signIn();

  expect(storage.read(currentAreaValue)).toBeNull();
});

test('cancelling Google’s prompt sends no request', async () => {
  const { manager, identity, getRequests } = await startSession();
  identity.requestIdToken.mockResolvedValue(null);

  await manager.signIn();

  expect(getRequests()).toEqual([]);
});

test('signing out without a connection removes the token and account data only', async () => {
  const { manager, storage, tokenStore } = await startSession();

  await manager.signOut();

  expect(await tokenStore.read()).toBeNull();
  expect(storage.read(currentAreaValue)).toBeNull();
  expect(storage.read(languageValue)).toBe('hi');
});

test.each([429, 500, 503])('status %d does not end the session', async (status) => {
  const { getApi, listener } = await startSession({
    get_me: respondWithProblem(status, 'internal_error'),
  });

  await expect(getApi().call('get_me', {})).rejects.toMatchObject({ status });

  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const { manager, getApi, listener } = await startSession({
    get_me: unauthorized,
    create_session: { token: 'new-token', user: resident },
  });
  const earlierApi = getApi();
  await manager.signIn();

  await expect(earlierApi.call('get_me', {})).rejects.toMatchObject({ status: 401 });

  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('a 401 after a lost deletion response clears the device', async () => {
  const { manager, getApi, storage, listener } = await startSession({ get_me: unauthorized });
  await expect(manager.deleteAccount()).rejects.toMatchObject({ kind: 'network' });

  await expect(getApi().call('get_me', {})).rejects.toMatchObject({ status: 401 });

  expect(listener.onEnd).toHaveBeenCalledWith('deleted');
  expect([storage.read(currentAreaValue), storage.read(languageValue)]).toEqual([null, null]);
});
