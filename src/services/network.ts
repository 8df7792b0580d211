import NetInfo from '@react-native-community/netinfo';

// By default it calls a Google address every minute to see whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchOffline = (listener: (isOffline: boolean) => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected === false));
