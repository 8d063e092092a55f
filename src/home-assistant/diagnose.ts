import { readNetwork } from '@/platform/network-state';
import { ConnectionError, type ConnectionFault } from './errors';
import { requestServer, textOf, type HttpReply, type ServerRequest } from './http';
import { SOCKET_PATH } from './network';

const TIMEOUT_MS = 3000;

// Android gives the cause of a failed socket only as the text of OkHttp's or Conscrypt's exception.
const BAD_CERTIFICATE = /certificat|CertPath|chain validation|hostname .* not verified/i;
const REFUSED_UPGRADE = /Expected HTTP 101 response but was '(\d{3})/;

/**
 * The cause behind a socket that did not open. It asks the server again only if that has answered, and
 * without the token, at a path that never counts towards a ban.
 */
export async function diagnose(
  error: unknown,
  baseUrl: string,
  { headers, approvedNetworks }: Pick<ServerRequest, 'headers' | 'approvedNetworks'>,
): Promise<ConnectionError> {
  // A browser throws at once for a socket that it will not open, such as ws:// from an https page.
  if (!(error instanceof ConnectionError)) return new ConnectionError('unreachable', String(error));
  const isUnanswered = error.fault === 'unreachable' || error.fault === 'timeout';
  if (isUnanswered && (await readNetwork()).kind === 'none') return new ConnectionError('no-network');
  if (error.fault !== 'unreachable' || !error.detail) return error;
  const status = Number(REFUSED_UPGRADE.exec(error.detail)?.[1]);
  if (!status)
    return BAD_CERTIFICATE.test(error.detail) ? new ConnectionError('certificate', error.detail) : error;
  if (status === 400 || status >= 500) return new ConnectionError('unreachable', `HTTP ${status}`);

  const request = { headers, approvedNetworks, timeoutMs: TIMEOUT_MS };
  const reply = await requestServer(baseUrl, SOCKET_PATH, request).catch(() => undefined);
  const location = reply?.header('location')?.split('?')[0];
  return new ConnectionError(faultOf(status, reply, location), `HTTP ${status} ${location ?? ''}`.trim());
}

function faultOf(
  status: number,
  reply: HttpReply | undefined,
  location: string | undefined,
): ConnectionFault {
  const body = reply && textOf(reply);
  // A server that has moved keeps the path, and a proxy sends people to its own.
  if (status >= 300 && status < 400) return location?.endsWith(SOCKET_PATH) ? 'unreachable' : 'login-page';
  if (status === 403)
    return body === undefined || body.startsWith('403: Forbidden') ? 'banned' : 'login-page';
  if (status === 401 || status === 407) return 'login-page';
  if (status === 408 || status === 429) return 'unreachable';
  return status === 200 && /password|log.?in|sign.?in/i.test(body ?? '')
    ? 'login-page'
    : 'not-home-assistant';
}
