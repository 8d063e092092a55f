import { networkGuard } from './network-guard';

export const hasWebView: boolean = true;

/** Cookies, storage and cached files, of every server: Android cannot clear them for one alone. */
export function clearWebData(): Promise<void> {
  return networkGuard().clearWebData();
}
