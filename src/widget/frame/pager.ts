import type { Environment } from '@/entities/environment';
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
  env: Environment,
): SceneNode[] {
  const { t, rightToLeft } = env.locale;
  const label = t(towards === 'end' ? 'widget.nextPage' : 'widget.previousPage');
  const to = ((page - 1 + (towards === 'end' ? 1 : pages - 1)) % pages) + 1;
  return barButton(area, chevron(towards, rightToLeft), env.theme.text, label, { kind: 'page', page: to });
}

export function pageCount(
  area: Rect,
  { page, pages }: Paging,
  { locale, theme }: Environment,
  size: number = 12,
): SceneNode {
  const count = `${formatNumber(locale, page)}/${formatNumber(locale, pages)}`;
  return text(area, count, { size, minSize: 8, weight: 500, color: theme.secondaryText, align: 'center' });
}
