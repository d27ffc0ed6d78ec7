import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceSignal } from './ports';

// NetInfo would otherwise probe a Google address. Our own socket tells whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;
const connectionListeners = new Set<(value: boolean) => void>();

NetInfo.addEventListener(({ isConnected }) => {
  if (connected === (isConnected !== false)) return;
  connected = !connected;
  connectionListeners.forEach((listener) => listener(connected));
});

// iOS tells a suspended app nothing about the network.
AppState.addEventListener('change', (state) => {
  if (state === 'active') void NetInfo.refresh();
});

export const online: DeviceSignal = {
  current: () => connected,
  subscribe(listener) {
    connectionListeners.add(listener);
    return () => connectionListeners.delete(listener);
  },
};

export const foreground: DeviceSignal = {
  current: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
