import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useAppTheme } from '../../theme';

/** Ends the splash screen, and matches the status bar and the window to the theme. */
export function SystemChrome() {
  const { dark, palette } = useAppTheme();
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette.page]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
