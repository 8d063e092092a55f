import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { mintToken, startLogin, type Login, type Server } from '@/home-assistant/login';
import { requireApprovedNetwork } from '@/home-assistant/plain-http';
import { clientOrigin } from '@/platform/web-view';
import { useTranslate } from '../use-records';

export interface LoginVisit {
  server: Server;
  login: Login;
  /** With no code, the owner has given up. */
  onEnd(code?: string): void;
  onFailed(error: unknown): void;
}

/** The way to get a new token, and the visit for which a `LoginPage` must be shown meanwhile. */
export function useSignIn(): [signIn: (server: Server) => Promise<string | undefined>, visit?: LoginVisit] {
  const t = useTranslate();
  const [visit, setVisit] = useState<LoginVisit>();

  async function signIn(server: Server): Promise<string | undefined> {
    await requireApprovedNetwork(server.baseUrl, server.approvedNetworks);
    const login = startLogin(server.baseUrl, clientOrigin(server.baseUrl), randomUUID());
    const code = await new Promise<string | undefined>((onEnd, onFailed) =>
      setVisit({ server, login, onEnd, onFailed }),
    ).finally(() => setVisit(undefined));
    return code && mintToken(server, login, code, `${t('app.name')} ${randomUUID().slice(0, 6)}`);
  }

  return [signIn, visit];
}
