import type { CardContext } from '@/cards/core/card';
import { isRecord, textField } from '@/cards/core/fields';
import { entryOf } from '@/entities/place';
import * as v from '@/libraries/valibot';
import { panels } from '@/snapshot/resources/dashboards';
import { areaRegistry, deviceRegistry } from '@/snapshot/resources/registries';

export interface Destination {
  title?: string;
  icon?: string;
}

const actionSchema = v.object({
  action: textField,
  navigation_path: textField,
  url_path: textField,
  perform_action: textField,
  service: textField,
});
const namedSchema = v.object({ title: textField, icon: textField });

/** The server names these pages by a key, which it leaves to its frontend to translate. */
const BUILT_IN_PAGES = [
  'home',
  'light',
  'climate',
  'security',
  'maintenance',
  'energy',
  'map',
  'history',
  'logbook',
  'calendar',
  'todo',
  'config',
] as const;

/** The words and icon of where an action leads, for a shortcut that has none of its own. */
export function destinationOf(context: CardContext, config: unknown): Destination {
  const action = v.parsed(actionSchema, config);
  switch (action?.action) {
    case 'url':
      return { title: action.url_path, icon: 'open-in-new' };
    case 'assist':
      return { title: context.locale.t('widget.assist'), icon: 'microphone' };
    case 'navigate':
      return pageAt(context, action.navigation_path ?? '');
    case 'perform-action':
    case 'call-service':
      return { title: action.perform_action ?? action.service, icon: 'room-service' };
    default:
      return {};
  }
}

function pageAt({ home, locale, dashboard }: CardContext, path: string): Destination {
  const areaId = /^\/(?:config\/areas\/area\/|[^/]+\/areas-)([^/?#]+)/.exec(path)?.[1];
  if (areaId) {
    const area = entryOf(home, areaRegistry, areaId);
    return { title: area?.name ?? areaId, icon: area?.icon ?? 'texture-box' };
  }
  const deviceId = /^\/config\/devices\/device\/([^/?#]+)/.exec(path)?.[1];
  if (deviceId) return { title: entryOf(home, deviceRegistry, deviceId)?.name ?? deviceId, icon: 'devices' };

  const [, panelPath = '', viewPath] = path.split(/[/?#]/);
  const views: unknown[] = Array.isArray(dashboard.views) ? dashboard.views : [];
  const view = viewPath ? views.find((each) => isRecord(each) && each.path === viewPath) : undefined;
  const panel = view ? undefined : home.read(panels)?.[panelPath];
  const { title, icon } = v.parse(namedSchema, view ?? panel ?? {});
  const builtIn = BUILT_IN_PAGES.find((page) => !view && page === panelPath);
  return {
    title: builtIn ? locale.t(`generated.page.${builtIn}`) : (title ?? path),
    icon:
      icon ?? (view ? 'view-compact' : panel?.component_name === 'lovelace' ? 'view-dashboard' : undefined),
  };
}
