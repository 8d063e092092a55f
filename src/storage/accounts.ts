import { z } from 'zod';
import { table } from './table';

const accountSchema = z.object({
  id: z.string(),
  name: z.string().default('Home Assistant'),
  /** An origin, without a trailing slash. */
  baseUrl: z.string(),
  /** The key of the account's credentials in secure storage. */
  tokenRef: z.string(),
  /** The ids of the networks on which a plain-http address may be used. */
  approvedNetworks: z.array(z.string()).optional(),
  isDemo: z.boolean().default(false),
  lastStatus: z.enum(['ok', 'unauthorized', 'unreachable', 'unknown']).default('unknown'),
  createdAt: z.string().default(''),
});

export type Account = z.infer<typeof accountSchema>;

export const accounts = table('account', accountSchema);
