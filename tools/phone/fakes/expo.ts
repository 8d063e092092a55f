import type { Fake } from './fake';

/** The app's own native module. */
export const expo: Fake = ({ device, lifetime, components }) => {
  const modules: Record<string, object> = {
    NetworkGuard: { isVpnActive: () => lifetime.call(() => device.network.type === 'VPN') },
  };
  return {
    requireNativeModule: (name: string) => modules[name],
    registerRootComponent: () => components.add('main'),
  };
};
