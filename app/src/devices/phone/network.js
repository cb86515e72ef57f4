import NetInfo from '@react-native-community/netinfo';

export function createNetwork(serverUrl) {
  // Left alone, NetInfo polls a Google address. The app's own uploads show what can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    serverUrl,
    // React Native's fetch delivers its reply on a timer, which Android freezes in the background.
    adapter: 'xhr',
    openSocket: url => new WebSocket(url),
    onChange: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
