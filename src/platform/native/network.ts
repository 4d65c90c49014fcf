import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import {AppState} from 'react-native';

import type {Connectivity, Network} from '../network';

export function createConnectivity(): Connectivity {
  // The default probe polls a Google address. The app's own requests show reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe(listener) {
      // An unknown state (null) counts as connected, so that requests are attempted.
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      // iOS reports no change that happens in the background, such as leaving airplane mode.
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}

export function createNetwork(): Network {
  return {
    // React Native's XMLHttpRequest streams a `{uri}` form part from disk.
    httpAdapter: axios.getAdapter('xhr'),
    createWebSocket: url => new WebSocket(url),
  };
}
