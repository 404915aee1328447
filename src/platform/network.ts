import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../services/interfaces';

// NetInfo's reachability test polls a Google server by default. The app's own requests already
// show whether the API is reachable.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkMonitor = {
  // An unknown state (null) counts as online, so that requests are attempted.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
