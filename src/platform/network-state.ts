import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync } from 'expo-network';
import { networkGuard } from './network-guard';

export type CurrentNetwork =
  /** `other` is mobile data, or a network that cannot be told from others. */
  | { kind: 'none' | 'vpn' | 'other' }
  /** The id is the subnet, or `ethernet` or `browser` where there is no way to learn that. */
  | { kind: 'local'; id: string };

export async function readNetwork(): Promise<CurrentNetwork> {
  if (await networkGuard().isVpnActive()) return { kind: 'vpn' };
  const type: string | undefined = (await getNetworkStateAsync()).type;
  if (type === 'NONE') return { kind: 'none' };
  if (type === 'ETHERNET') return { kind: 'local', id: 'ethernet' };
  // Android tells the Wi-Fi's address even while traffic goes another way, and never its prefix length.
  const address = type === 'WIFI' ? await getIpAddressAsync().catch(() => '') : '';
  const prefix = /^([1-9]\d*\.\d+\.\d+)\.\d+$/.exec(address)?.[1];
  return prefix ? { kind: 'local', id: `${prefix}.0/24` } : { kind: 'other' };
}

/** Returns the way to stop. */
export function onNetworkChanged(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
