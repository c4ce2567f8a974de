import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './types';

export function createNativeNetwork(apiUrl: string): NetworkService {
  // The default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return {
    // `isConnected` is null while the state is unknown.
    watchConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
