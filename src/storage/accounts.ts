import * as v from '@/libraries/valibot';
import { table } from './table';

const accountSchema = v.object({
  id: v.string(),
  name: v.optional(v.string(), 'Home Assistant'),
  /** An origin, without a trailing slash. */
  baseUrl: v.string(),
  /** The key of the account's credentials in secure storage. */
  tokenRef: v.string(),
  /** The ids of the networks on which a plain-http address may be used. */
  approvedNetworks: v.optional(v.array(v.string())),
  /** The networks on which the server has refused the user for being local only. */
  refusedOn: v.optional(v.array(v.string())),
  isDemo: v.optional(v.boolean(), false),
  lastStatus: v.optional(v.picklist(['ok', 'unauthorized', 'unreachable', 'unknown']), 'unknown'),
  /** Where and when the last try found the server unreachable. It is noted after the status. */
  outage: v.optional(v.object({ network: v.string(), at: v.number() })),
  createdAt: v.optional(v.string(), ''),
});

export type Account = v.InferOutput<typeof accountSchema>;

export const accounts = table('account', accountSchema);

/** How a socket has fared. It may be older than a rejection, and lifting that would have the token tried again. */
export function noteStatus(accountId: string, lastStatus: Account['lastStatus']): void {
  if (accounts.get(accountId)?.lastStatus !== 'unauthorized')
    accounts.update(accountId, { lastStatus, outage: undefined });
}
