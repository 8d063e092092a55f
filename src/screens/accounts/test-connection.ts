import type { ConnectionError } from '@/home-assistant/errors';
import { openSession, type Access } from '@/home-assistant/open-session';

export type TestResult = { version: string; error?: undefined } | { error: ConnectionError };

export function testConnection(access: Access): Promise<TestResult> {
  return openSession(access).then(
    (session) => {
      session.close();
      return { version: session.version };
    },
    (error: ConnectionError) => ({ error }),
  );
}
