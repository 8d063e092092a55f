import { connect } from '@/home-assistant/connect';
import { ConnectionError } from '@/home-assistant/errors';
import type { Account } from '@/storage/accounts';
import type { Credentials } from '@/storage/credentials';

export type Access = Credentials & { baseUrl: string };

export type TestResult = { version: string } | { error: ConnectionError };

export async function testConnection({ baseUrl, token, headers }: Access): Promise<TestResult> {
  try {
    const session = await connect(baseUrl, { token, headers });
    session.close();
    return { version: session.version };
  } catch (error) {
    // A browser throws at once for a socket that it will not open, such as ws:// from an https page.
    return {
      error: error instanceof ConnectionError ? error : new ConnectionError('unreachable', String(error)),
    };
  }
}

export function statusAfter(result: TestResult): Account['lastStatus'] {
  if ('version' in result) return 'ok';
  return result.error.fault === 'unauthorized' ? 'unauthorized' : 'unreachable';
}
