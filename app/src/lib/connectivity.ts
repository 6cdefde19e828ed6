import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

import { serverUrl } from './http';

interface Connectivity {
  online: boolean;
  /** Anything but mobile data. */
  onWifi: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({ online: true, onWifi: false }));

// The default probe asks Google. Only `isConnected` is read, so none runs.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

NetInfo.addEventListener(({ isConnected, type }) =>
  useConnectivity.setState({ online: isConnected !== false, onWifi: type !== 'cellular' }),
);
