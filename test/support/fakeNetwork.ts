const listeners = new Set();
let isConnected = true;

export const isFakeNetworkConnected = () => isConnected;

export function setFakeNetworkConnected(value) {
  isConnected = value;
  for (const listener of listeners) listener({ isConnected });
}

/** Replaces expo-network, which has no implementation under Jest. */
export const fakeNetworkModule = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
