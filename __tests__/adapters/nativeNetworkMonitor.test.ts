import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkMonitor } from '../../src/adapters/network/nativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNativeNetworkMonitor().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it("turns off the library's requests to a third party", () => {
  createNativeNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
