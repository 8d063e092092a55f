import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { originOf } from '@/home-assistant/address';
import { ConnectionError } from '@/home-assistant/errors';
import { guardScript } from '@/home-assistant/page-guard';
import { WebPage } from '@/platform/WebPage';
import { FullScreen } from '../parts/Screen';
import { usePalette } from '../theme';
import { useBackButton } from '../use-back-button';
import { useNetworkWatch } from '../use-network-watch';
import type { LoginVisit } from './use-sign-in';

/** The server's own login page. The app never sees the password. */
export function LoginPage({ server, login, onEnd, onFailed }: LoginVisit): ReactElement {
  const { ground } = usePalette();
  useBackButton(() => onEnd());
  useNetworkWatch(server, onFailed);

  function hasEnded(url: string): boolean {
    const code = login.codeIn(url);
    if (code) onEnd(code);
    return code !== undefined;
  }

  function shouldLoad(url: string): boolean {
    if (originOf(url) === server.baseUrl) return !hasEnded(url);
    // The page's own links open new windows, so this is a proxy that leads to its login.
    onFailed(new ConnectionError('login-page', originOf(url)));
    return false;
  }

  return (
    <FullScreen title={server.baseUrl} onClose={() => onEnd()}>
      <WebPage
        url={login.pageUrl}
        headers={server.headers}
        origins={[server.baseUrl]}
        script={guardScript([])}
        background={ground}
        shouldLoad={shouldLoad}
        onArrive={hasEnded}
        onOpenWindow={(url) => void (originOf(url) && Linking.openURL(url).catch(onFailed))}
        onFailed={(detail) => onFailed(new ConnectionError('unreachable', detail))}
      />
    </FullScreen>
  );
}
