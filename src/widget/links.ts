import { isPanelPath } from '@/dashboard/strategies/generate';
import { findPopUp, findView, type View } from '@/dashboard/views';
import { isEntityId } from '@/home-assistant/entity';
import type { Tap } from '@/scene/tap';
import { cacheOf, soundItems } from '@/storage/account-cache';
import { accounts } from '@/storage/accounts';
import { mayLeaveView, widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { environmentOf, storedHome } from './environment';
import { dashboardOf, findShownView } from './shown-view';
import { withPlace } from './place';
import { stamped } from './taps/claim';
import { randomId } from './taps/random-id';
import { taskClick, type Click } from './tree/tap-views';

// Any app or web page can send a deep link, so one carries ids and never an address or a service.
const SCHEME = 'hawidget://';
const LINKS_KEY = 'links';
const MOST_LINKS = 500;
/** These run code, read the phone's files, start any activity or lead back into this app. */
const REFUSED_SCHEMES = 'javascript vbscript data blob about file content intent android-app hawidget'.split(
  ' ',
);
/** WorkManager throws, in the app's receiver, at more than 10 kB of input. A character takes up to 3 bytes. */
const LONGEST_TAP = 3000;

/** A tap that opens the app must be a link, since Android does not let a background task start it. */
export function clicksFor(
  widgetId: number,
  config: WidgetConfig | undefined,
  { view = '', views }: { view: string | undefined; views: View[] },
): (tap: Tap) => Click {
  const link = (path: string): Click => ({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: SCHEME + path },
  });
  const stamp = stamped(widgetId);
  const placed = withPlace(widgetId);
  const task = (drawn: Tap): Click => {
    const tap = placed(drawn);
    return JSON.stringify(tap).length > LONGEST_TAP ? dashboard('') : taskClick(stamp(tap));
  };
  const dashboard = (more: string, viewKey: string = view): Click =>
    link(`dashboard/${widgetId}?view=${encodeURIComponent(viewKey)}${more}`);
  const stored = (target: string): Click =>
    dashboard(config ? `&link=${storeLink(config.accountId, target)}` : '');
  return (tap) => {
    switch (tap.kind) {
      case 'open':
        return dashboard(isEntityId(tap.entityId) ? `&entity=${tap.entityId}` : '');
      case 'url':
        return stored(tap.url);
      case 'navigate': {
        const target = config && viewAt(config, views, tap.path, view);
        if (!target) return stored(tap.path);
        return mayLeaveView(config) ? task(tap) : dashboard('', target.key);
      }
      case 'edit-account':
        return link(`account/${encodeURIComponent(config?.accountId ?? '')}`);
      case 'configure':
        return link(`configure/${widgetId}`);
      default:
        return task(tap);
    }
  };
}

/** The view or pop-up of the widget's own dashboard that a `navigate` action names, if it names one. */
export function viewAt(
  config: WidgetConfig,
  views: View[],
  path: string,
  shownKey: string,
): View | undefined {
  const hash = /#.*/.exec(path)?.[0];
  const holder = path === hash ? findView(views, shownKey) : viewAtPath(config, views, path);
  if (!holder || !hash) return holder;
  // A hash that names no pop-up closes the open one. From a view, only the server may know it.
  return (
    findPopUp(views, holder, hash) ?? (holder.hash ? views[holder.index] : path === hash ? undefined : holder)
  );
}

function viewAtPath(config: WidgetConfig, views: View[], path: string): View | undefined {
  const parts = path.split(/[?#]/)[0]?.split('/') ?? [];
  if (!path.startsWith('/')) return parts[0] ? findView(views, parts[0]) : undefined;
  if (isPanelPath(`/${parts[1]}`)) return findView(views, `/${parts[1]}`);
  const dashboard = dashboardOf(config, environmentOf(storedHome(config.accountId)));
  return typeof dashboard !== 'string' && parts[1] === dashboard.path
    ? findView(views, parts[2] ?? '')
    : undefined;
}

function storedLinks(accountId: string): [id: string, target: string][] {
  return soundItems<[string, string]>(cacheOf(accountId).get(LINKS_KEY), Array.isArray);
}

function storeLink(accountId: string, target: string): string {
  const links = storedLinks(accountId);
  const known = links.find(([, each]) => each === target);
  if (known) return known[0];
  const id = randomId();
  cacheOf(accountId).set(LINKS_KEY, [...links.slice(1 - MOST_LINKS), [id, target]]);
  return id;
}

/** The address that a card's `url` or `navigate` action leads to, if it is safe to open. */
export function linkTarget(widgetId: number, linkId: string): string | undefined {
  const account = accounts.get(widgetConfigs.get(widgetId)?.accountId ?? '');
  const target = account && storedLinks(account.id).find(([id]) => id === linkId)?.[1];
  if (!account || !target) return undefined;
  // A browser passes over control characters, so they could hide a scheme.
  const address = target.replace(/\p{Cc}/gu, '').trim();
  if (/^\/(?![/\\])/.test(address)) return account.baseUrl + address;
  const scheme = /^[a-z][a-z\d+.-]*(?=:)/i.exec(address)?.[0].toLowerCase();
  return scheme && !REFUSED_SCHEMES.includes(scheme) ? address : undefined;
}

/** The widget's view on its server, with an entity's dialog open if one is named. */
export function serverPageUrl(
  widgetId: number,
  { view, entity }: { view?: string; entity?: string },
): string | undefined {
  const config = widgetConfigs.get(widgetId);
  const account = config && accounts.get(config.accountId);
  if (!account) return undefined;
  const shown = findShownView(config, environmentOf(storedHome(account.id)), view);
  const parts = typeof shown === 'string' ? [config.dashboardPath] : [shown.dashboard.path, shown.view.path];
  const path = isPanelPath(parts[1] ?? undefined)
    ? parts[1]?.slice(1)
    : parts.flatMap((part) => (part ? encodeURIComponent(part) : [])).join('/');
  return `${account.baseUrl}/${path}${isEntityId(entity) ? `?more-info-entity-id=${entity}` : ''}`;
}
