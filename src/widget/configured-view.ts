import { findSectionAgain, findViewAgain, rememberSection, rememberView } from '@/dashboard/find-again';
import type { Dashboard } from '@/dashboard/load-dashboard';
import { generatedView, sectionsOf, type Section } from '@/dashboard/sections';
import { findView, type View } from '@/dashboard/views';
import type { Environment } from '@/entities/environment';
import { uniq } from '@/libraries/es-toolkit';
import type { Memo, ViewMemos } from '@/storage/memo';
import type { WidgetConfig } from '@/storage/widget-configs';

/** Keeps a hidden section that is gone from lending its key to another. */
const GONE = '~gone~';

/** A widget for the default dashboard's first view goes along when the user makes another the default. */
function memosFor({ memos, viewPath }: WidgetConfig, dashboard: Dashboard): ViewMemos | undefined {
  const applies = viewPath === '' ? memos?.dashboard === dashboard.path : memos?.view.key === viewPath;
  return applies ? memos : undefined;
}

/** The view that the owner chose. Until it has been seen once, only its key is known. */
export function configuredView(config: WidgetConfig, dashboard: Dashboard): View | undefined {
  if (config.content) return findView(dashboard.views, '');
  const memos = memosFor(config, dashboard);
  return memos ? findViewAgain(memos.view, dashboard.views) : findView(dashboard.views, config.viewPath);
}

function hiddenAmong(
  sections: Section[],
  { appearance }: WidgetConfig,
  memos: Memo[] = [],
): { section?: Section; memo?: Memo; key: string }[] {
  return appearance.hiddenSections.map((key) => {
    const memo = memos.find((each) => each.key === key);
    const section = memo ? findSectionAgain(memo, sections) : sections.find((each) => each.key === key);
    return { section, memo, key };
  });
}

/** The present keys of the configured view's sections that the owner has hidden. */
export function hiddenSectionKeys(
  config: WidgetConfig,
  viewConfig: View['config'],
  env: Environment,
): string[] {
  if (config.appearance.hiddenSections.length === 0) return [];
  const hidden = hiddenAmong(sectionsOf(viewConfig, env), config, config.memos?.sections);
  return hidden.flatMap(({ section }) => section?.key ?? []);
}

/**
 * The config with its view and hidden sections remembered as they are now, and named by their present
 * keys. What is not found keeps its memo, since the edit may be undone.
 */
export function withViewRemembered(
  config: WidgetConfig,
  dashboard: Dashboard,
  env: Environment,
): WidgetConfig {
  const view = configuredView(config, dashboard);
  if (!view) return config;
  const hasHidden = config.appearance.hiddenSections.length > 0;
  const sections = hasHidden ? sectionsOf(generatedView(view.config, env), env) : [];
  const hidden = hiddenAmong(sections, config, config.memos?.sections).map(({ section, memo, key }) => {
    if (section) return { key: section.key, memo: rememberSection(section, sections) };
    const free = memo && !key.startsWith(GONE) ? GONE + key : key;
    return { key: free, memo: memo && { ...memo, key: free } };
  });
  const isStillFirst = config.viewPath === '' && findView(dashboard.views, '') === view;
  return {
    ...config,
    viewPath: isStillFirst ? '' : view.key,
    appearance: { ...config.appearance, hiddenSections: uniq(hidden.map(({ key }) => key)) },
    memos: {
      dashboard: dashboard.path,
      view: rememberView(view, dashboard.views),
      sections: hidden.flatMap(({ memo }) => memo ?? []),
    },
  };
}
