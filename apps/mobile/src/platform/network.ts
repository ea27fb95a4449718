import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  // An unknown state counts as online, so that requests are attempted.
  const handleState = (state: NetworkState): void => listener(state.isConnected !== false);
  getNetworkStateAsync().then(handleState, () => listener(true));
  const subscription = addNetworkStateListener(handleState);
  return () => subscription.remove();
}
