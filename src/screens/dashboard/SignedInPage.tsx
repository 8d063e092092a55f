import { useRef, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { originOf } from '@/home-assistant/address';
import { ConnectionError } from '@/home-assistant/errors';
import { answerPage, signedInPage } from '@/home-assistant/external-auth';
import { WebPage, type WebPageHandle } from '@/platform/WebPage';
import type { Account } from '@/storage/accounts';
import { useQuestion } from '../parts/use-question';
import { usePalette } from '../theme';
import { useBackButton } from '../use-back-button';
import { useNetworkWatch } from '../use-network-watch';
import { useTranslate } from '../use-records';

/** On an old WebView the app's script races the page's own, and may win the next time. */
const MOST_LOADS = 3;

/** A page's script can follow a link by itself, so of other apps' links only these harmless ones open. */
const CONTACT_LINK = /^(mailto|tel|sms|geo):/i;

interface SignedInPageProps {
  account: Account;
  url: string;
  headers?: Record<string, string>;
  onFailed: (error: Error) => void;
  onClose: () => void;
}

export function SignedInPage({ account, url, headers, onFailed, onClose }: SignedInPageProps): ReactElement {
  const t = useTranslate();
  const { ground } = usePalette();
  const [ask, dialog] = useQuestion();
  const [page] = useState(() => signedInPage(account, url));
  const [loads, setLoads] = useState(1);
  const view = useRef<WebPageHandle>(null);
  useBackButton(() => view.current?.goBack() || onClose());
  useNetworkWatch({ baseUrl: account.baseUrl }, onFailed);

  async function hear(request: string, sourceUrl: string): Promise<void> {
    const answer = await answerPage(account, request, sourceUrl);
    if (answer.kind === 'run') view.current?.run(answer.script);
    // The token stays valid, since the widgets use it.
    if (answer.kind === 'log-out') onClose();
    if (answer.kind !== 'too-late') return;
    if (loads === MOST_LOADS) throw new Error(t('app.dashboard.tooLate'));
    setLoads(loads + 1);
  }

  async function openOutside(target: string): Promise<void> {
    const question = { title: t('app.dashboard.app.title'), text: target, yes: t('app.open') };
    if (originOf(target) || (CONTACT_LINK.test(target) && (await ask(question))))
      await Linking.openURL(target);
  }

  function shouldLoad(target: string): boolean {
    const isOwn = originOf(target) === account.baseUrl;
    if (!isOwn) openOutside(target).catch(onFailed);
    return isOwn;
  }

  return (
    <>
      <WebPage
        key={loads}
        ref={view}
        {...page}
        headers={headers}
        background={ground}
        shouldLoad={shouldLoad}
        onOpenWindow={(target) => void openOutside(target).catch(onFailed)}
        onMessage={(request, sourceUrl) => void hear(request, sourceUrl).catch(onFailed)}
        onFailed={(detail) => onFailed(new ConnectionError('unreachable', detail))}
      />
      {dialog}
    </>
  );
}
