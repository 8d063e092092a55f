import { networkGuard } from './network-guard';

export const hasWebView: boolean = true;

/** Cookies, storage and cached files, of every server: Android cannot clear them for one alone. */
export function clearWebData(): Promise<void> {
  return networkGuard().clearWebData();
}

/** Where a login page sends its code. A web view sees every address, so none but the server's is needed. */
export function clientOrigin(baseUrl: string): string {
  return baseUrl;
}
