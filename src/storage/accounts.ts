import * as z from '@/libraries/zod';
import { table } from './table';

const accountSchema = z.object({
  id: z.string(),
  name: z._default(z.string(), 'Home Assistant'),
  /** An origin, without a trailing slash. */
  baseUrl: z.string(),
  /** The key of the account's credentials in secure storage. */
  tokenRef: z.string(),
  /** The ids of the networks on which a plain-http address may be used. */
  approvedNetworks: z.optional(z.array(z.string())),
  isDemo: z._default(z.boolean(), false),
  lastStatus: z._default(z.enum(['ok', 'unauthorized', 'unreachable', 'unknown']), 'unknown'),
  createdAt: z._default(z.string(), ''),
});

export type Account = z.output<typeof accountSchema>;

export const accounts = table('account', accountSchema);

/** How a socket has fared. It may be older than a rejection, and lifting that would have the token tried again. */
export function noteStatus(accountId: string, lastStatus: Account['lastStatus']): void {
  if (accounts.get(accountId)?.lastStatus !== 'unauthorized') accounts.update(accountId, { lastStatus });
}
