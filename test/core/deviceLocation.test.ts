import * as Location from 'expo-location';

import { deviceLocation } from '../../device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function mockLocation({ isEnabled = true, granted = true, fix = new Promise(() => {}) }) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(fix);
}

beforeEach(() => jest.useFakeTimers());

test('a fix gives its point', async () => {
  mockLocation({ fix: Promise.resolve({ coords: { latitude: 26.85, longitude: 81 } }) });

  expect(await deviceLocation.getCurrentPosition()).toEqual({
    status: 'found',
    point: { lat: 26.85, lon: 81 },
  });
});

test('a denied permission is reported', async () => {
  mockLocation({ granted: false });

  expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'permissionDenied' });
});

test('location that is switched off is not reported as a denied permission', async () => {
  mockLocation({ isEnabled: false, granted: false });

  expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'locationOff' });
});

test('a fix that takes over 20 s is abandoned', async () => {
  mockLocation({});
  const result = deviceLocation.getCurrentPosition();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: 'noFix' });
});
