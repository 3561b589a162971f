import * as Location from 'expo-location';

import type { LocationProvider, LocationResult } from '../core/services';

const FIX_TIMEOUT_MS = 20_000;
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 200 };

async function requestFix(): Promise<LocationResult> {
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { status: 'found', point: { lat: coords.latitude, lon: coords.longitude } };
}

/** expo-location has no timeout of its own, and a fix indoors may never come. */
function requestFixWithTimeout(): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'noFix' }), FIX_TIMEOUT_MS);
    requestFix()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: LocationProvider = {
  async getCurrentPosition() {
    try {
      // First, because iOS reports every permission as denied while location is switched off.
      if (!(await Location.hasServicesEnabledAsync())) return { status: 'locationOff' };
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'permissionDenied' };
      return await requestFixWithTimeout();
    } catch (error) {
      console.warn('Position request failed', error);
      return { status: 'noFix' };
    }
  },
};
