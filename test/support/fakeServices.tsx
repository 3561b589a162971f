import { DeviceStorage } from '../../core/storage';
import { FakeNotifier, FakePushGateway } from './fakeNotifications';

export function createMemoryBackend(rows = new Map()) {
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

export function createMemoryTokenStore(initialToken = null) {
  let token = initialToken;
  return {
    read: async () => token,
    write: async (value) => void (token = value),
    clear: async () => void (token = null),
  };
}

export function createFakeServices(overrides) {
  return {
    endpoints: {
      apiUrl: 'https://api.test',
      forecastUrl: 'https://forecast.test',
      airQualityUrl: 'https://air-quality.test',
    },
    storage: new DeviceStorage(createMemoryBackend()),
    tokenStore: createMemoryTokenStore(),
    identity: { requestIdToken: jest.fn(async () => 'id-token'), signOut: jest.fn(async () => {}) },
    location: { getCurrentPosition: jest.fn(async () => ({ status: 'permissionDenied' })) },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    notifier: new FakeNotifier(),
    createPushGateway: () => new FakePushGateway(),
    DateTimePicker: jest.fn(() => null),
    PinMap: jest.fn(() => null),
    ...overrides,
  };
}
