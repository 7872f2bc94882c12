import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '@/services/types';

/** An undefined property means unknown, which does not block a request. */
function isStateOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const network: NetworkService = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),
  watchStatus(onChange) {
    const subscription = addNetworkStateListener((state) => onChange(isStateOnline(state)));
    return () => subscription.remove();
  },
};
