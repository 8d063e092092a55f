import { BUILT_IN_DEMO_URL } from '@/demo/address';
import { originOf } from '@/home-assistant/address';
import { hasWebView } from '@/platform/web-view';
import { accounts, type Account } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { linkTarget, serverPageUrl } from '@/widget/links';

export interface DashboardLink {
  widgetId: number;
  view?: string;
  entity?: string;
  link?: string;
}

export type Destination =
  | { kind: 'none' }
  /** The built-in demo home has no web pages. */
  | { kind: 'demo'; account: Account }
  | { kind: 'server'; account: Account; url: string }
  | { kind: 'outside'; url: string };

export function destinationOf({ widgetId, view, entity, link }: DashboardLink): Destination {
  const account = accounts.get(widgetConfigs.get(widgetId)?.accountId ?? '');
  const url = link === undefined ? serverPageUrl(widgetId, { view, entity }) : linkTarget(widgetId, link);
  if (!account || !url) return { kind: 'none' };
  if (originOf(url) !== account.baseUrl) return { kind: 'outside', url };
  if (account.baseUrl === BUILT_IN_DEMO_URL) return { kind: 'demo', account };
  return hasWebView ? { kind: 'server', account, url } : { kind: 'outside', url };
}
