import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontAssets } from '../theme';
import { useServices } from './services';

/** True once fonts and device storage are loaded. Neither failure blocks the launch. */
export function useIsLoaded(): boolean {
  const { storage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);

  useEffect(() => {
    storage
      .load()
      .catch((error: unknown) => console.warn('Device storage could not be listed', error))
      .finally(() => setIsStorageLoaded(true));
  }, [storage]);

  return isStorageLoaded && (areFontsLoaded || fontError !== null);
}
