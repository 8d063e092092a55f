import type { Fake } from './fake';

export const network: Fake = ({ device, lifetime }) => ({
  NetworkStateType: {
    NONE: 'NONE',
    UNKNOWN: 'UNKNOWN',
    CELLULAR: 'CELLULAR',
    WIFI: 'WIFI',
    ETHERNET: 'ETHERNET',
    VPN: 'VPN',
  },
  getNetworkStateAsync: () =>
    lifetime.call(() => {
      const { type } = device.network;
      return { type, isConnected: type !== 'NONE', isInternetReachable: type !== 'NONE' };
    }),
  addNetworkStateListener(listener: () => void) {
    const remove = device.onNetworkChanged(() => lifetime.isAlive && listener());
    return { remove };
  },
  getIpAddressAsync: () => lifetime.call(() => device.network.ipAddress),
});
