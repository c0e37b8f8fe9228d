import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes a third party's address. Our own calls tell whether the server can be reached.
NetInfo.configure({
  reachabilityUrl: '',
  reachabilityShouldRun: () => false,
});

export function watchConnection(
  listener: (isConnected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
