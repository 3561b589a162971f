import { AxiosError } from 'axios';

import { ApiClient } from '../../core/api/client';
import { getProblem } from '../../core/api/problem';
import { requireHttpsUrl } from '../../core/url';
import { createFakeHttp, respondWith, respondWithProblem } from '../support/fakeHttp';
import { resident } from '../support/fixtures';

function createClient(response) {
  const { http, getRequests } = createFakeHttp({ get_me: response });
  return { api: new ApiClient({ http, baseUrl: 'https://api.test', token: 'abc' }), getRequests };
}

test('every call carries the bearer token', async () => {
  const { api, getRequests } = createClient(resident);

  await api.call('get_me', {});

  expect(getRequests()[0].headers.Authorization).toBe('Bearer abc');
});

test.each([['<html>Sign in to Wi-Fi</html>'], [{}], [[]], [{ ...resident, role: 7 }]])(
  'the malformed response %j is refused',
  async (body) => {
    await expect(createClient(body).api.call('get_me', {})).rejects.toMatchObject({
      kind: 'invalidResponse',
    });
  },
);

test('a refusal exposes the server’s error code', async () => {
  const { api } = createClient(respondWithProblem(429, 'rate_limited'));

  const error = await api.call('get_me', {}).catch((caught) => caught);

  expect(getProblem(error).code).toBe('rate_limited');
});

describe('a network error', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    [7999, 'network'],
    [8000, 'timeout'],
  ])('after %i ms of an 8000 ms timeout has the kind %s', async (elapsedMs, kind) => {
    const { api } = createClient(() => {
      jest.advanceTimersByTime(elapsedMs);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });

    await expect(api.call('get_me', {}, { timeout: 8000 })).rejects.toMatchObject({ kind });
  });
});

test('revalidating returns the cached result on a 304', async () => {
  const { api, getRequests } = createClient(respondWith(304, ''));
  const cached = { data: resident, etag: '"v1"' };

  expect(await api.revalidate('get_me', {}, cached)).toBe(cached);
  expect(getRequests()[0].headers['If-None-Match']).toBe('"v1"');
});

test('revalidating returns a changed result with its ETag', async () => {
  const { api } = createClient(respondWith(200, resident, { etag: '"v2"' }));

  expect(await api.revalidate('get_me', {}, null)).toEqual({ data: resident, etag: '"v2"' });
});

test.each(['http://api.example.org', 'api.example.org', '', undefined])(
  'a release build refuses the API address %j',
  (address) => {
    expect(() => requireHttpsUrl('API_URL', address)).toThrow('API_URL must be an https://');
  },
);
