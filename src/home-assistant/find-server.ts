import { travelsInClear } from './address';
import { awaitGreeting } from './connect';
import { diagnose } from './diagnose';
import { ConnectionError, type ConnectionFault } from './errors';

/** A closed port often stays silent, and holds up the origins after it for this long. */
const TIMEOUT_MS = 5000;

/** What an answer says about the server, the most telling first. */
const TELLING: ConnectionFault[] = [
  'banned',
  'login-page',
  'not-home-assistant',
  'no-network',
  'unreachable',
];

/**
 * The first of the origins at which Home Assistant greets, https before http. It has no token to send.
 * A single origin is taken as it is.
 */
export async function findServer(origins: string[], headers?: Record<string, string>): Promise<string> {
  const [only, second] = origins;
  if (only !== undefined && second === undefined) return only;
  const errors: ConnectionError[] = [];
  for (const scheme of ['https:', 'http:']) {
    const probes = origins
      .filter((origin) => origin.startsWith(scheme))
      .map((origin) => probe(origin, travelsInClear(origin) ? undefined : headers));
    for (const pending of probes) {
      const outcome = await pending;
      if (typeof outcome === 'string') return outcome;
      errors.push(outcome);
    }
    // Whoever can spoil a certificate must not thereby turn the app to http.
    const badCertificate = errors.find(({ fault }) => fault === 'certificate');
    if (badCertificate) throw badCertificate;
  }
  const [telling] = TELLING.flatMap((fault) => errors.filter((error) => error.fault === fault));
  throw telling ?? new ConnectionError('timeout');
}

function probe(origin: string, headers?: Record<string, string>): Promise<string | ConnectionError> {
  return awaitGreeting(origin, headers, TIMEOUT_MS).then(
    () => origin,
    (error: unknown) => diagnose(error, origin, { headers }),
  );
}
