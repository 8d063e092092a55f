import { readNetwork } from '@/platform/network-state';
import { accounts } from '@/storage/accounts';
import { travelsInClear } from './address';
import { ConnectionError } from './errors';

/**
 * On a strange network, whoever answers at a plain-http address gets the token. So every socket, request
 * and web page of an account passes here first. `approved` is for an account that is not stored yet.
 */
export async function requireApprovedNetwork(baseUrl: string, approved?: string[]): Promise<void> {
  if (!travelsInClear(baseUrl)) return;
  const network = await readNetwork();
  if (network.kind === 'vpn') return;
  if (network.kind === 'none') throw new ConnectionError('no-network');
  if (network.kind !== 'local' || !(approved ?? storedApprovals(baseUrl)).includes(network.id))
    throw new ConnectionError('wrong-network');
}

function storedApprovals(baseUrl: string): string[] {
  return accounts.all().flatMap((each) => (each.baseUrl === baseUrl && each.approvedNetworks) || []);
}
