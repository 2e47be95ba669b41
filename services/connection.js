import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability check would call a host that is not ours.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` each time the device gets a connection back. */
export function onReconnect(listener) {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
}
