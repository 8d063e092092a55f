import { z } from 'zod';
import { table } from './table';

const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** An origin, without a trailing slash. */
  baseUrl: z.string(),
  /** The key of the account's credentials in secure storage. */
  tokenRef: z.string(),
  /** The ids of the networks on which a plain-http address may be used. */
  approvedNetworks: z.array(z.string()).optional(),
  isDemo: z.boolean(),
  lastStatus: z.enum(['ok', 'unauthorized', 'unreachable', 'unknown']),
  createdAt: z.string(),
});

export type Account = z.infer<typeof accountSchema>;

export const accounts = table('account', accountSchema);
