import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its probe calls Google. Whether our own server answers is found out by asking it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `lost`: the network is gone. `retry`: it changed or the app woke, so the server is worth a try. */
export function watchNetwork(listener: { lost(): void; retry(): void }): void {
  NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? listener.lost() : listener.retry()));
  AppState.addEventListener('change', (state) => state === 'active' && listener.retry());
}
