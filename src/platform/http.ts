import { version } from '@/libraries/release';

/** React Native's own `fetch` follows redirects whatever it is told. Expo's turns them off in OkHttp. */
export { fetch } from 'expo/fetch';

/** OpenStreetMap's tile policy asks an app to name itself. */
export const tileHeaders: Record<string, string> = {
  'User-Agent': `home-assistant-dashboard-widget/${version} (Android)`,
};

/** Keeps a server's replies out of OkHttp's disk cache, where they would outlive their account. */
export const serverHeaders: Record<string, string> = { 'Cache-Control': 'no-store' };

/** OkHttp passes a request's own conditions on, and hands the 304 back. */
export const revalidatesItself: boolean = false;
