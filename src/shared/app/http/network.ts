import NetInfo from '@react-native-community/netinfo';

// Our own server's answers tell whether we are online, so nothing is asked of a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains or loses its network. Returns the way to stop. */
export const watchNetwork = (listener: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
