import { requireNativeModule } from 'expo';

interface NetworkGuard {
  isVpnActive(): Promise<boolean>;
  clearWebData(): Promise<void>;
}

/** The app's own native module, in `modules/network-guard`. */
export function networkGuard(): NetworkGuard {
  return requireNativeModule<NetworkGuard>('NetworkGuard');
}
