import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {installSyncTriggers} from '../../src/native/syncTriggers';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const OFFLINE = {type: 'none', isConnected: false};
const WIFI = {type: 'wifi', isConnected: true};
const CELLULAR = {type: 'cellular', isConnected: true};

const requestSync = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  installSyncTriggers({requestSync});
});

test.each([
  ['a reconnection', [OFFLINE, WIFI], 1],
  ['a change of network', [WIFI, CELLULAR], 1],
  ['an unchanged connection', [WIFI, WIFI], 0],
  ['a disconnection', [WIFI, OFFLINE], 0],
])(
  '%s requests the expected number of syncs',
  (_name, states, expectedCount) => {
    const [changeNetworkState] = NetInfo.addEventListener.mock.lastCall;
    states.forEach(state => changeNetworkState(state));
    expect(requestSync).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a return to the foreground requests a sync', () => {
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  changeAppState('background');
  changeAppState('active');
  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('reachability requests are disabled', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
