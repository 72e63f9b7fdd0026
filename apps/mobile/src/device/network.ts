import NetInfo from "@react-native-community/netinfo";

// Its reachability test would contact a third party. Our own server's answers tell us more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains or loses its network. Returns how to stop. */
export function onNetworkChange(listener: () => void): () => void {
  let connected: boolean | null | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (connected !== undefined && connected !== isConnected) listener();
    connected = isConnected;
  });
}
