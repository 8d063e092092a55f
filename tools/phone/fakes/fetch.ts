import { unreachable } from '../device';
import type { Fake } from './fake';

const MOST_REDIRECTS = 20;

/** `expo/fetch`, which Expo also installs as the global. Unlike React Native's own, it honours `redirect`. */
export const fetch: Fake = ({ device, lifetime }) => {
  async function request(url: string, init: RequestInit, redirects: number): Promise<Response> {
    const headers = Object.fromEntries(new Headers(init.headers).entries());
    device.requests.push({ url, headers });
    const obstacle = unreachable(device.network, url);
    if (obstacle) throw new Error(`fetch failed: ${obstacle}`);
    const signal = AbortSignal.any([lifetime.signal, ...(init.signal ? [init.signal] : [])]);
    const response = await globalThis.fetch(url, { ...init, signal, redirect: 'manual' });
    const location = response.status >= 300 && response.status < 400 && response.headers.get('location');
    if (!location || init.redirect === 'manual') return response;
    if (init.redirect === 'error' || redirects === MOST_REDIRECTS) throw new Error('fetch failed: redirect');
    const next = new URL(location, url);
    // OkHttp drops this one header when the origin changes, and passes on all the others.
    const { authorization: _dropped, ...others } = headers;
    return request(
      next.href,
      { ...init, headers: next.origin === new URL(url).origin ? headers : others },
      redirects + 1,
    );
  }
  return {
    fetch: (url: string | URL, init: RequestInit = {}) => lifetime.call(() => request(String(url), init, 0)),
  };
};
