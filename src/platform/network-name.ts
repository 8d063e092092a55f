import type { CurrentNetwork } from './network-state';

/** By which a network is known again, as far as it can be told from others. */
export function networkName(network: CurrentNetwork): string {
  return network.kind === 'local' ? network.id : network.kind;
}
