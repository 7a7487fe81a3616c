import type { ConnectivityMonitor } from '@fernlark/mobile/app/dependencies';
import NetInfo from '@react-native-community/netinfo';

export function createDeviceConnectivity(): ConnectivityMonitor {
  // On iOS the reachability check polls a Google address. A failed request tells the app the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while undetermined, which must not count as offline.
    addListener: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
