import type NetInfoLibrary from '@react-native-community/netinfo';
import type { Network } from '../src/device';

export function createNetwork(
  NetInfo: Pick<
    typeof NetInfoLibrary,
    'configure' | 'addEventListener' | 'refresh'
  >,
): Network {
  // Left on, the reachability test polls a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // The state is null until it is known, which is no reason to hold back.
    watch: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    refresh() {
      // After a failed look, the last known state stands.
      NetInfo.refresh().catch(() => undefined);
    },
  };
}
