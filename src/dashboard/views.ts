import { z } from 'zod';
import type { RawConfig } from '@/cards/card';
import { flagField, isRecord, listField, rawField, textField } from '@/cards/fields';
import type { Home } from '@/snapshot/home';
import { currentUser } from '@/snapshot/resources/server';
import { mentionedEntities } from './mentioned-entities';

export interface View {
  /** Finds the view again after the dashboard has been edited. */
  key: string;
  /** Its part of the page's address on the server. */
  path: string;
  index: number;
  title?: string;
  icon?: string;
  showIconAndTitle: boolean;
  isSubview: boolean;
  hasTab: boolean;
  config: RawConfig;
}

const viewSchema = z.object({
  path: textField,
  title: textField,
  icon: textField,
  subview: flagField,
  show_icon_and_title: flagField,
  visible: rawField,
});
const viewers = listField(z.object({ user: z.string() }));

export function viewsOf(dashboard: RawConfig, home: Home): View[] {
  const configs = Array.isArray(dashboard.views)
    ? dashboard.views.map((view) => (isRecord(view) ? view : {}))
    : [];
  const parsed = configs.map((config) => ({ config, ...viewSchema.parse(config) }));
  const keys = distinct(
    parsed.map((view) => ({ ...view, key: view.path || `~${view.title ?? view.icon ?? ''}` })),
  );
  return parsed.map((view, index) => ({
    key: keys[index] ?? '',
    path: view.path || String(index),
    index,
    title: view.title || undefined,
    icon: view.icon || undefined,
    showIconAndTitle: view.show_icon_and_title ?? false,
    isSubview: view.subview ?? false,
    hasTab: !view.subview && isVisible(view.visible, home),
    config: view.config,
  }));
}

/**
 * A view without a path is known by its title and never by its index, which would name another view
 * after a reordering. Views that share a title are told apart by their first entity.
 */
function distinct(views: { key: string; config: RawConfig }[]): string[] {
  const isShared = (key: string): boolean =>
    key.startsWith('~') && views.filter((view) => view.key === key).length > 1;
  const keys = views.map(({ key, config }) =>
    isShared(key) ? `${key}~${mentionedEntities(config)[0] ?? ''}` : key,
  );
  return keys.map((key, index) => (keys.indexOf(key) === index ? key : `${key}~${index}`));
}

function isVisible(visible: unknown, home: Home): boolean {
  if (!Array.isArray(visible)) return visible !== false;
  return (viewers.parse(visible) ?? []).some(({ user }) => user === home.read(currentUser)?.id);
}

/** By key, or as an address names it. The empty key is the first view with a tab. */
export function findView(views: View[], key: string): View | undefined {
  if (key === '') return views.find((view) => view.hasTab) ?? views[0];
  return views.find((view) => view.key === key) ?? views.find((view) => String(view.index) === key);
}
