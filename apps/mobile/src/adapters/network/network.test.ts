import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { onReconnectOrForeground, useOnline, watchNetwork } from './network';

test('listeners wake when the connection returns or the app comes to the front', () => {
  const woken = jest.fn();
  watchNetwork();
  onReconnectOrForeground(woken);
  const [networkChanged] = addNetworkStateListener.mock.lastCall;
  const [, appStateChanged] = AppState.addEventListener.mock.lastCall;

  networkChanged({ isConnected: false });
  appStateChanged('background');
  expect(useOnline.getState()).toBe(false);
  expect(woken).not.toHaveBeenCalled();

  networkChanged({ isConnected: true });
  networkChanged({ isConnected: true });
  expect(woken).toHaveBeenCalledTimes(1);
  appStateChanged('active');
  expect(woken).toHaveBeenCalledTimes(2);
});
