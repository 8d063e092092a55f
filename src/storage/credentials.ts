import * as v from '@/libraries/valibot';
import { deleteSecret, readSecret, writeSecret } from '@/platform/secrets';
import type { Account } from './accounts';
import { parseJson } from './store';

export interface Credentials {
  token: string;
  /** Extra headers for an access proxy. They are as secret as the token. */
  headers?: Record<string, string>;
}

const credentialsSchema = v.object({
  token: v.string(),
  headers: v.optional(v.record(v.string(), v.string())),
});

/** Damaged credentials read as absent: a parser's error would quote them into the log. */
export async function readCredentials({ tokenRef }: Account): Promise<Credentials | undefined> {
  return v.parsed(credentialsSchema, parseJson((await readSecret(tokenRef)) ?? undefined));
}

export function writeCredentials({ tokenRef }: Account, credentials: Credentials): Promise<void> {
  return writeSecret(tokenRef, JSON.stringify(credentials));
}

export function deleteCredentials({ tokenRef }: Account): Promise<void> {
  return deleteSecret(tokenRef);
}
