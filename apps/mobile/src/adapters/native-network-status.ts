import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../ports/network-status';

// The app probes its own server, so NetInfo's periodic requests to a third party would only use up data.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    return NetInfo.addEventListener(({ isConnected }) => {
      // isConnected is null while the state is unknown.
      listener(isConnected !== false);
    });
  },
};
