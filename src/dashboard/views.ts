import type { RawConfig } from '@/cards/core/card';
import { flagField, isRecord, listField, rawField, textField } from '@/cards/core/fields';
import * as v from '@/libraries/valibot';
import { remembered } from '@/remembered';
import type { Home } from '@/snapshot/home';
import { currentUser } from '@/snapshot/resources/server';
import { distinctKeys, keyPart } from './distinct-keys';
import { mentionedEntities } from './mentioned-entities';
import { splitPopUps, type PopUp } from './pop-ups';

export interface View {
  /** Names the view in taps and links. To last through edits, it is remembered with `find-again`. */
  key: string;
  /** Its part of the page's address on the server. */
  path: string;
  /** The path that its config gives, if any. */
  ownPath?: string;
  index: number;
  /** Set for a pop-up, which has the path and index of the view that holds it. */
  hash?: string;
  autoCloseMs?: number;
  title?: string;
  icon?: string;
  showIconAndTitle: boolean;
  isSubview: boolean;
  /** To this user. A link still opens a view that is not. */
  isVisible: boolean;
  hasTab: boolean;
  config: RawConfig;
}

const viewSchema = v.object({
  path: textField,
  title: textField,
  icon: textField,
  subview: flagField,
  show_icon_and_title: flagField,
  visible: rawField,
});
const viewers = listField(v.object({ user: v.string() }));

type ParsedView = v.InferOutput<typeof viewSchema> & ReturnType<typeof splitPopUps> & { key: string };

/** Each draw lists the views, and finding pop-ups walks every card of every one. */
const parsedViews = new WeakMap<RawConfig, ParsedView[]>();

function parseViews(dashboard: RawConfig): ParsedView[] {
  const configs: unknown[] = Array.isArray(dashboard.views) ? dashboard.views : [];
  const parsed = configs
    .map((config) => (isRecord(config) ? config : {}))
    .map((config) => ({ ...v.parse(viewSchema, config), ...splitPopUps(config) }));
  // A view without a path is known by its title and never by its index, which would name another view
  // after a reordering.
  const keys = distinctKeys(
    parsed.map((view) => view.path || `~${view.title ?? view.icon ?? ''}`),
    (at) => mentionedEntities(configs[at])[0] ?? '',
  );
  return parsed.map((view, at) => ({ ...view, key: keys[at] ?? '' }));
}

/** The dashboard's views, and after them the pop-ups of each as subviews. */
export function viewsOf(dashboard: RawConfig, home: Home): View[] {
  const parsed = remembered(parsedViews, dashboard, () => parseViews(dashboard));
  const views = parsed.map((view, index): View => ({
    key: view.key,
    path: view.path || String(index),
    ownPath: view.path || undefined,
    index,
    title: view.title || undefined,
    icon: view.icon || undefined,
    showIconAndTitle: view.show_icon_and_title ?? false,
    isSubview: view.subview ?? false,
    isVisible: isVisible(view.visible, home),
    hasTab: !view.subview && isVisible(view.visible, home),
    config: view.config,
  }));
  return [
    ...views,
    ...views.flatMap((view) => (parsed[view.index]?.popUps ?? []).map((each) => asSubview(each, view))),
  ];
}

function asSubview({ hash, autoCloseMs, title, icon, cards }: PopUp, parent: View): View {
  const config = { type: 'masonry', theme: parent.config.theme, cards };
  return {
    ...parent,
    key: parent.key + keyPart(hash),
    hash,
    autoCloseMs,
    title,
    icon,
    isSubview: true,
    hasTab: false,
    config,
  };
}

/** The pop-up that a `navigate` to a hash opens from a view, or from another of that view's pop-ups. */
export function findPopUp(views: View[], from: View, hash: string): View | undefined {
  return views.find((view) => view.index === from.index && view.hash === hash);
}

function isVisible(visible: unknown, home: Home): boolean {
  if (!Array.isArray(visible)) return visible !== false;
  return (v.parse(viewers, visible) ?? []).some(({ user }) => user === home.read(currentUser)?.id);
}

/** By key, or as an address names it. The empty key is the first view with a tab. */
export function findView(views: View[], key: string): View | undefined {
  if (key === '') return views.find((view) => view.hasTab) ?? views[0];
  return (
    views.find((view) => view.key === key) ??
    views.find((view) => view.path === key || String(view.index) === key)
  );
}
