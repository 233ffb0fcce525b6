import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

// The default reachability probe polls a Google host. Requests to the API
// determine reachability instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener) {
    // isConnected is null while the state is unknown.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};
