import type { View } from '@/dashboard/views';
import type { Environment } from '@/entities/environment';
import type { Locale } from '@/i18n/locale';
import { icon, isKnownIcon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, rect, tapArea } from '@/scene/shapes';
import { text } from '@/scene/text';
import { BAR_HEIGHT } from './areas';
import { backButton, barButton, chevron } from './bar-button';

const FONT = { size: 14, weight: 500 } as const;
const EDGE = 8;
const PADDING = 12;
const ICON = 22;

interface Tab {
  view: View;
  icon?: string;
  label?: string;
  width: number;
}

export function viewName(view: View, { t }: Locale): string {
  return view.title ?? t('widget.unnamedView', { number: view.index + 1 });
}

export function drawTabs(area: Rect, views: View[], shown: View, env: Environment): SceneNode[] {
  const rule = box(rect(0, area.height - 1, area.width, 1), { fill: env.theme.divider });
  return [
    rule,
    ...(views.includes(shown) ? drawStrip(area, views, shown, env) : drawBackBar(area, shown, env)),
  ];
}

function drawBackBar(area: Rect, shown: View, env: Environment): SceneNode[] {
  return [
    ...backButton(rect(EDGE, 0, BAR_HEIGHT, area.height), env),
    text(rect(52, 0, area.width - 64, area.height), viewName(shown, env.locale), {
      ...FONT,
      color: env.theme.text,
    }),
  ];
}

function drawStrip(area: Rect, views: View[], shown: View, env: Environment): SceneNode[] {
  const { t, rightToLeft } = env.locale;
  const tabs = views.map((view) =>
    measure(view, env.locale, Math.max(BAR_HEIGHT, area.width - 2 * BAR_HEIGHT)),
  );
  const runs = runsOf(tabs, area.width);
  const at = runs.findIndex((run) => run.some((tab) => tab.view === shown));
  const earlier = runs[at - 1]?.at(-1);
  const later = runs[at + 1]?.[0];
  const arrow = (x: number, towards: 'start' | 'end', label: string, { view }: Tab): SceneNode[] =>
    barButton(
      rect(x, 0, BAR_HEIGHT, area.height),
      chevron(towards, rightToLeft),
      env.theme.secondaryText,
      label,
      {
        kind: 'view',
        view: view.key,
      },
    );
  let x = earlier ? BAR_HEIGHT : EDGE;
  return [
    ...(earlier ? arrow(0, 'start', t('widget.earlierViews'), earlier) : []),
    ...(runs[at] ?? []).flatMap((tab) =>
      drawTab(rect((x += tab.width) - tab.width, 0, tab.width, area.height), tab, tab.view === shown, env),
    ),
    ...(later ? arrow(area.width - BAR_HEIGHT, 'end', t('widget.laterViews'), later) : []),
  ];
}

function measure(view: View, locale: Locale, widest: number): Tab {
  const symbol = isKnownIcon(view.icon) ? view.icon : undefined;
  const label = !symbol || (view.showIconAndTitle && view.title) ? viewName(view, locale) : undefined;
  const content = (symbol ? ICON : 0) + (symbol && label ? 6 : 0) + (label ? textWidth(label, FONT) : 0);
  return {
    view,
    icon: symbol,
    label,
    width: Math.min(widest, 160, Math.max(BAR_HEIGHT, content + 2 * PADDING)),
  };
}

/** Fixed runs, rather than a window around the shown tab, so that tabs do not move under the finger. */
function runsOf(tabs: Tab[], width: number): Tab[][] {
  const runs: Tab[][] = [];
  let used = Infinity;
  tabs.forEach((tab, at) => {
    const end = at === tabs.length - 1 ? EDGE : BAR_HEIGHT;
    if (used + tab.width + end > width) {
      used = runs.length === 0 ? EDGE : BAR_HEIGHT;
      runs.push([]);
    }
    runs.at(-1)?.push(tab);
    used += tab.width;
  });
  return runs;
}

function drawTab(area: Rect, tab: Tab, isShown: boolean, { locale, theme }: Environment): SceneNode[] {
  const color = isShown ? theme.primary : theme.secondaryText;
  const left = area.x + PADDING + (tab.icon ? ICON + 6 : 0);
  const labelArea = rect(left, 0, area.x + area.width - PADDING - left, area.height);
  const spoken = locale.t(isShown ? 'widget.shownView' : 'widget.showView', {
    name: viewName(tab.view, locale),
  });
  return [
    ...(tab.icon ? [icon(rect(area.x + PADDING, 0, ICON, area.height), tab.icon, color, ICON)] : []),
    ...(tab.label
      ? [text(labelArea, tab.label, { ...FONT, color: isShown ? theme.text : color, align: 'center' })]
      : []),
    ...(isShown
      ? [box(rect(area.x + 6, area.height - 3, area.width - 12, 3), { fill: theme.primary, radius: 1.5 })]
      : []),
    tapArea(area, spoken, { kind: 'view', view: tab.view.key }, 8),
  ];
}
