import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

function refreshNetworkState(): void {
  getNetworkStateAsync().then(applyNetworkState, (error: unknown) =>
    console.warn('Network state is unavailable', error),
  );
}

/** Tells react-query when the phone connects and when the app returns to the foreground. */
export function useNetworkMonitor(): void {
  useEffect(() => {
    refreshNetworkState();
    const networkSubscription = addNetworkStateListener(applyNetworkState);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // Android delivers no network events to a background app.
      if (appState === 'active') refreshNetworkState();
      focusManager.setFocused(appState === 'active');
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  }, []);
}

const subscribeToNetwork = (listener: () => void) => onlineManager.subscribe(listener);

/** True when the phone has no connection at all. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => !onlineManager.isOnline());
}
