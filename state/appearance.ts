import { useColorScheme } from 'react-native';

import { appearanceValue } from '../core/preferences';
import type { ColorScheme } from '../theme';
import { useStoredValue } from './storedValue';

/** The scheme chosen in Settings, or the phone's. */
export function useAppColorScheme(): ColorScheme {
  const appearance = useStoredValue(appearanceValue);
  const phoneScheme = useColorScheme();
  if (appearance !== 'system') return appearance;
  return phoneScheme === 'dark' ? 'dark' : 'light';
}
