import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../types';

export function createNetworkService(): NetworkService {
  // By default, NetInfo polls a Google server from its first use onwards.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` returns a cached state, which misses changes made while an iOS app was suspended.
    isOffline: async () => (await NetInfo.refresh()).isConnected === false,
  };
}
