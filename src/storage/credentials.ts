import { deleteSecret, readSecret, writeSecret } from '@/platform/secrets';
import type { Account } from './accounts';

export interface Credentials {
  token: string;
  /** Extra headers for an access proxy. They are as secret as the token. */
  headers?: Record<string, string>;
}

export async function readCredentials({ tokenRef }: Account): Promise<Credentials | undefined> {
  const stored = await readSecret(tokenRef);
  return stored === null ? undefined : (JSON.parse(stored) as Credentials);
}

export function writeCredentials({ tokenRef }: Account, credentials: Credentials): Promise<void> {
  return writeSecret(tokenRef, JSON.stringify(credentials));
}

export function deleteCredentials({ tokenRef }: Account): Promise<void> {
  return deleteSecret(tokenRef);
}
