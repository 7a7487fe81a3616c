import NetInfo from '@react-native-community/netinfo';
import { createDeviceConnectivity } from './deviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('turns off the reachability requests', () => {
  createDeviceConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

// With the requests off, iOS always reports `isInternetReachable` as false.
test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createDeviceConnectivity().addListener(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
