import { useEffect, useReducer, type ReactElement } from 'react';
import { Button } from '../parts/Button';
import { Notice } from '../parts/Notice';
import { Screen } from '../parts/Screen';
import { Fact, SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';
import type { LoginVisit } from './use-sign-in';

const POLL_MS = 100;

/** A browser shows the login page in a tab of its own, and watches for that to come back with the code. */
export function LoginPage({ server, login, onEnd }: LoginVisit): ReactElement {
  const t = useTranslate();
  const [attempt, openAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const tab = window.open(login.pageUrl);
    const timer = setInterval(() => {
      const code = login.codeIn(addressOf(tab));
      if (code) onEnd(code);
    }, POLL_MS);
    return () => {
      clearInterval(timer);
      tab?.close();
    };
  }, [login, onEnd, attempt]);
  return (
    <Screen
      title={t('app.account.signIn.action')}
      onBack={() => onEnd()}
      footer={<Button onPress={openAgain}>{t('app.open')}</Button>}
    >
      <Notice tone="secondaryText" title={t('app.account.signIn.inTab.title')}>
        <SecondaryText>{t('app.account.signIn.inTab.text')}</SecondaryText>
        <Fact>{server.baseUrl}</Fact>
      </Notice>
    </Screen>
  );
}

/** Empty while the tab is at another origin. */
function addressOf(tab: Window | null): string {
  try {
    return tab?.location.href ?? '';
  } catch {
    return '';
  }
}
