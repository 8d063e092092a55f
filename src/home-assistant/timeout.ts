import { ConnectionError } from './errors';

/** The limit for connecting, and again for each command. */
export const TIMEOUT_MS = 10_000;

export function withTimeout<T>(work: Promise<T>, ms: number = TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ConnectionError('timeout')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
