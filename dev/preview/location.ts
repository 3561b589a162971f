import type { LocationFailure, LocationProvider } from '../../core/services';

const FIX_TIMEOUT_MS = 20_000;

function classifyError(error: GeolocationPositionError): LocationFailure {
  if (error.code === error.PERMISSION_DENIED) return 'permissionDenied';
  return error.code === error.POSITION_UNAVAILABLE ? 'locationOff' : 'noFix';
}

export const browserLocation: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'found', point: { lat: coords.latitude, lon: coords.longitude } }),
        (error) => resolve({ status: classifyError(error) }),
        { timeout: FIX_TIMEOUT_MS },
      );
    }),
};
