import { accounts, type Account } from '@/storage/accounts';
import { readCredentials } from '@/storage/credentials';
import { readSettings } from '@/storage/settings';
import { originOf } from './address';
import { ConnectionError } from './errors';
import { countsAsLocal, noteRefusal, requireWelcome } from './local-only';
import { openSession } from './open-session';
import { guardScript } from './page-guard';
import { requireApprovedNetwork } from './plain-http';

/** So short that the page asks again before each new socket, and thus cannot dodge the plain-http rule. */
const TOKEN_LIFE_SECONDS = 1;

export interface GuardedPage {
  url: string;
  /** All that the page may contact. */
  origins: string[];
  /** To run in each frame, as early as can be. It holds no secret, and may run more than once. */
  script: string;
}

/** A page of the account's frontend, which will ask the app for its token. */
export function signedInPage({ baseUrl }: Account, pageUrl: string): GuardedPage {
  const { mapEnabled, tileTemplate } = readSettings();
  const tileOrigin = mapEnabled ? originOf(tileTemplate) : undefined;
  const others = tileOrigin ? [tileOrigin] : [];
  const url = new URL(pageUrl);
  url.searchParams.set('external_auth', '1');
  return {
    url: url.href,
    origins: [baseUrl, ...others],
    script: guardScript(others) + bridgeScript(baseUrl),
  };
}

/** It follows the guard, so a page that is not confined cannot ask, and without a token shows no card. */
function bridgeScript(origin: string): string {
  return `(() => {
    if (window !== top || location.origin !== ${JSON.stringify(origin)} || window.externalApp) return;
    const tell = (request) => ReactNativeWebView.postMessage(request);
    window.externalApp = {
      getExternalAuth: (options) => tell(JSON.parse(options).force ? 'token-refused' : 'token'),
      revokeExternalAuth: () => tell('log-out'),
    };
    // The frontend has started without us, and does not look for the app a second time.
    if (window.hassConnection) window.hassConnection.catch(() => tell('too-late'));
  })();`;
}

export type PageAnswer = { kind: 'run'; script: string } | { kind: 'log-out' | 'too-late' | 'nothing' };

/** Deals with a message from the page at `sourceUrl`. A `ConnectionError` means that the page must go. */
export async function answerPage(account: Account, request: string, sourceUrl: string): Promise<PageAnswer> {
  if (originOf(sourceUrl) !== account.baseUrl) return { kind: 'nothing' };
  if (request === 'log-out' || request === 'too-late') return { kind: request };
  if (request === 'token-refused') return rejectPage(account);
  if (request !== 'token') return { kind: 'nothing' };

  await requireApprovedNetwork(account.baseUrl);
  const credentials = await readCredentials(account);
  if (credentials) await requireWelcome(account, credentials);
  const stored = accounts.get(account.id);
  // A refused token is never tried again, and a token for a new address is not for this page.
  if (!credentials || stored?.baseUrl !== account.baseUrl || stored.lastStatus === 'unauthorized')
    throw new ConnectionError('unauthorized');
  const grant = JSON.stringify({ access_token: credentials.token, expires_in: TOKEN_LIFE_SECONDS });
  // The main frame may have gone elsewhere since it asked.
  const isSamePage = `location.origin === ${JSON.stringify(account.baseUrl)} && window.dashboardWidgetGuard`;
  return { kind: 'run', script: `if (${isSamePage}) window.externalAuthSetToken(true, ${grant});` };
}

/** The page does not say why it was refused. Away from the server's network there are two reasons, so we ask. */
async function rejectPage(account: Account): Promise<never> {
  const { lastStatus = 'unknown' } = accounts.get(account.id) ?? {};
  // First, so that nothing else tries the token meanwhile.
  accounts.update(account.id, { lastStatus: 'unauthorized' });
  const credentials = lastStatus === 'unauthorized' ? undefined : await readCredentials(account);
  const refusal =
    credentials && (await countsAsLocal(account, credentials)) === false
      ? await openSession({ ...credentials, baseUrl: account.baseUrl }).then(
          (session) => session.close(),
          (error: ConnectionError) => error,
        )
      : undefined;
  if (!refusal || refusal.fault !== 'local-only') throw new ConnectionError('unauthorized');
  await noteRefusal(account);
  accounts.update(account.id, { lastStatus: 'unreachable' });
  throw refusal;
}
