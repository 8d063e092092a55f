import * as v from '@/libraries/valibot';
import { ConnectionError } from './errors';
import { requestServer, textOf } from './http';
import { openSession, type Access } from './open-session';

/** As long as a token that is made in the profile. */
const LIFESPAN_DAYS = 3650;

export type Server = Omit<Access, 'token'>;

/** One visit to the server's own login page. */
export interface Login {
  pageUrl: string;
  clientId: string;
  /** The code in the address to which the page goes on after a login. Undefined for any other address. */
  codeIn(url: string): string | undefined;
}

/** Home Assistant sends the code only to the client's own origin. `state` is a secret made for this visit. */
export function startLogin(baseUrl: string, clientOrigin: string, state: string): Login {
  const clientId = `${clientOrigin}/`;
  const redirect = `${clientOrigin}/signed-in`;
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirect,
    state,
  });
  return {
    pageUrl: `${baseUrl}/auth/authorize?${query.toString()}`,
    clientId,
    codeIn(url) {
      if (!url.startsWith(`${redirect}?`)) return undefined;
      const { searchParams } = new URL(url);
      return (searchParams.get('state') === state && searchParams.get('code')) || undefined;
    },
  };
}

const grantReply = v.object({ access_token: v.string(), refresh_token: v.string() });

/** Trades a login's code for a long-lived token. The server refuses a name that a token of the user has. */
export async function mintToken(
  server: Server,
  { clientId }: Login,
  code: string,
  name: string,
): Promise<string> {
  const { baseUrl, headers, approvedNetworks } = server;
  const post = (path: string, form: Record<string, string>): ReturnType<typeof requestServer> =>
    requestServer(baseUrl, path, { headers, approvedNetworks, form });
  const reply = await post('/auth/token', { grant_type: 'authorization_code', code, client_id: clientId });
  if (reply.status !== 200) throw new ConnectionError('unauthorized', `HTTP ${reply.status}`);
  const grant = v.parse(grantReply, JSON.parse(textOf(reply)));
  try {
    const session = await openSession({ ...server, token: grant.access_token });
    const command = { type: 'auth/long_lived_access_token', client_name: name, lifespan: LIFESPAN_DAYS };
    return await session.command(command, v.string()).finally(() => session.close());
  } finally {
    // The login's own session would stay in the user's profile. The server ends it too once it lies unused.
    await post('/auth/revoke', { token: grant.refresh_token }).catch(() => undefined);
  }
}
