import { getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

describe('the network adapter', () => {
  it.each([
    [{}, true],
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false }, false],
  ])('reports %j as online: %s', async (state, isOnline) => {
    getNetworkStateAsync.mockResolvedValue(state);
    expect(await network.isOnline()).toBe(isOnline);
  });
});
