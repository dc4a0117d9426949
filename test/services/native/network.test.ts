import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from '@/services/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test('reachability polling is turned off before the first query', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.refresh).not.toHaveBeenCalled();
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])(
  'if isConnected is %s, isOffline is %s whatever the reachability',
  async (isConnected, expected) => {
    const { isOffline } = createNetworkService();
    NetInfo.refresh.mockResolvedValueOnce({ isConnected, isInternetReachable: false });

    expect(await isOffline()).toBe(expected);
  },
);
