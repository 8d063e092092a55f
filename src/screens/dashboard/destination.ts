import { BUILT_IN_DEMO_URL } from '@/demo/address';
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
  | { kind: 'demo' }
  | { kind: 'page'; url: string }
  /** Another app's scheme can act, and anyone can send the link, so it takes a tap to open. */
  | { kind: 'app'; url: string };

export function destinationOf({ widgetId, view, entity, link }: DashboardLink): Destination {
  const url = link === undefined ? serverPageUrl(widgetId, { view, entity }) : linkTarget(widgetId, link);
  const scheme = /^[a-z][a-z\d+.-]*(?=:)/i.exec(url ?? '')?.[0].toLowerCase();
  if (!url || !scheme || ['javascript', 'data', 'blob', 'file', 'content'].includes(scheme))
    return { kind: 'none' };
  if (url.startsWith(`${BUILT_IN_DEMO_URL}/`)) return { kind: 'demo' };
  return { kind: scheme === 'http' || scheme === 'https' ? 'page' : 'app', url };
}
