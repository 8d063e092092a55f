import type { Surroundings } from '@/entities/surroundings';
import { formatNumber } from '@/i18n/format';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, group, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import { BAR_HEIGHT } from './areas';
import { barButton, chevron } from './bar-button';
import { freshnessText } from './freshness';

export interface FooterState {
  updatedAt: number | undefined;
  offline: boolean;
  page: number;
  pages: number;
}

export function drawFooter(area: Rect, state: FooterState, s: Surroundings): SceneNode[] {
  const { locale, theme } = s;
  const refresh = rect(area.width - BAR_HEIGHT - 6, area.y, BAR_HEIGHT, area.height);
  const pager = rect(refresh.x - 108, area.y, 108, area.height);
  const hasPager = state.pages > 1 && pager.x >= 0;
  const label = rect(16, area.y, (hasPager ? pager.x : refresh.x) - 16, area.height);
  const freshness = freshnessText(locale, state.updatedAt, s.now, state.offline);
  return [
    ...(state.offline
      ? [box(rect(0, area.y + 4, area.width, area.height - 4), { fill: theme.control })]
      : []),
    group(label, [text(whole(label), freshness, { size: 12, minSize: 10, color: theme.secondaryText })], {
      role: 'footer',
    }),
    ...(hasPager ? drawPager(pager, state, s) : []),
    ...barButton(refresh, 'refresh', theme.secondaryText, locale.t('widget.refresh'), { kind: 'refresh' }),
  ];
}

/** The pages form a ring, so neither button is ever dead. */
function drawPager(area: Rect, { page, pages }: FooterState, { locale, theme }: Surroundings): SceneNode[] {
  const button = (x: number, towards: 'start' | 'end', label: string, to: number): SceneNode[] =>
    barButton({ ...area, x, width: BAR_HEIGHT }, chevron(towards, locale.rightToLeft), theme.text, label, {
      kind: 'page',
      page: to,
    });
  const count = `${formatNumber(locale, page)}/${formatNumber(locale, pages)}`;
  return [
    ...button(area.x, 'start', locale.t('widget.previousPage'), page > 1 ? page - 1 : pages),
    text(area, count, { size: 12, weight: 500, color: theme.secondaryText, align: 'center' }),
    ...button(
      area.x + area.width - BAR_HEIGHT,
      'end',
      locale.t('widget.nextPage'),
      page < pages ? page + 1 : 1,
    ),
  ];
}
