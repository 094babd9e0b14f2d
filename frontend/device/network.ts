import { getNetworkStateAsync, useNetworkState } from 'expo-network';

/** Asks afresh, because Android's listener can stick at offline. When in doubt, the request itself decides. */
export function isOnline(): Promise<boolean> {
  return getNetworkStateAsync().then(
    ({ isConnected }) => isConnected !== false,
    () => true,
  );
}

export function useLooksOffline(): boolean {
  return useNetworkState().isConnected === false;
}
