import type { Surroundings } from '@/entities/surroundings';
import { formatNumber } from '@/i18n/format';
import type { Rect, SceneNode } from '@/scene/nodes';
import { text } from '@/scene/text';
import { barButton, chevron } from './bar-button';

/** Pages count from 1. */
export interface Paging {
  page: number;
  pages: number;
}

/** The pages form a ring, so neither button is ever dead. */
export function pageButton(
  area: Rect,
  towards: 'start' | 'end',
  { page, pages }: Paging,
  s: Surroundings,
): SceneNode[] {
  const { t, rightToLeft } = s.locale;
  const label = t(towards === 'end' ? 'widget.nextPage' : 'widget.previousPage');
  const to = ((page - 1 + (towards === 'end' ? 1 : pages - 1)) % pages) + 1;
  return barButton(area, chevron(towards, rightToLeft), s.theme.text, label, { kind: 'page', page: to });
}

export function pageCount(
  area: Rect,
  { page, pages }: Paging,
  { locale, theme }: Surroundings,
  size: number = 12,
): SceneNode {
  const count = `${formatNumber(locale, page)}/${formatNumber(locale, pages)}`;
  return text(area, count, { size, minSize: 8, weight: 500, color: theme.secondaryText, align: 'center' });
}
