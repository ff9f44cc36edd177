import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/base/time/clock';

// By default netinfo polls a server on the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports each time that the device joins a network. */
export function watchNetwork(onJoined: () => void): Unsubscribe {
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) onJoined();
  });
}

export function watchForeground(onChange: (isInForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
