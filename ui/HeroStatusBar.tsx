import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Light status bar icons while a screen with a full-bleed hero is in front. */
export function HeroStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
