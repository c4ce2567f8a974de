import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as online: %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(callback =>
    callback({ isConnected }),
  );
  const listener = jest.fn();

  createNativeNetwork('https://api.example').watchConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
