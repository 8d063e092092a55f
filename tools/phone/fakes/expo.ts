import type { Fake } from './fake';

/** The app's own native modules. */
export const expo: Fake = ({ device, lifetime, components, handler }) => {
  const modules: Record<string, object> = {
    NetworkGuard: { isVpnActive: () => lifetime.call(() => device.network.type === 'VPN') },
    SteadyTimer: { wait: (ms: number) => new Promise<void>((resolve) => handler.start(resolve, ms)) },
  };
  return {
    requireNativeModule: (name: string) => modules[name],
    registerRootComponent: () => components.add('main'),
  };
};
