import type { CurrentNetwork } from './network-state';

/** A page cannot learn its subnet, so one approval holds wherever the browser is. */
export async function readNetwork(): Promise<CurrentNetwork> {
  return { kind: 'local', id: 'browser' };
}

export function onNetworkChanged(): () => void {
  return () => undefined;
}
