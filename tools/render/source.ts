import { createHash } from 'node:crypto';
import { DEMO_ACCOUNT } from '@/demo/address';
import type { Phone } from '../phone';
import { readDashboardFile } from './dashboard-file';
import type { RenderOptions } from './options';
import { UsageError } from './usage-error';

/** Adds the account that the dashboard and its entities come from, and resolves with its id. */
export function addSource(
  phone: Phone,
  { url, config }: RenderOptions,
  token: string | undefined,
): Promise<string> {
  const dashboard = config === undefined ? undefined : readDashboardFile(config);
  // Runs that share a state folder share what they have fetched only if it is from the same place.
  const id = createHash('sha256')
    .update(JSON.stringify([url, config]))
    .digest('hex')
    .slice(0, 12);
  if (url === undefined) {
    phone.app.startBuiltInHome({ dashboard });
    return phone.addAccount({ id, url: DEMO_ACCOUNT.baseUrl, token: DEMO_ACCOUNT.token });
  }
  if (!token) throw new UsageError('--url needs a long-lived access token in HA_TOKEN.');
  if (dashboard) phone.network.answer = ({ type }) => (type === 'lovelace/config' ? dashboard : undefined);
  return phone.addAccount({ id, url, token });
}
