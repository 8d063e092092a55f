import type { Environment } from '@/entities/environment';
import { formatNumber } from '@/i18n/format';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, inset, tapArea } from '@/scene/shapes';
import { text } from '@/scene/text';
import { backButton, barButton, chevron } from './bar-button';

const COUNT = { size: 12, minSize: 8, weight: 500, align: 'center' } as const;
const PILL_HEIGHT = 22;

/** Pages count from 1. */
export interface Paging {
  page: number;
  pages: number;
  /** No bar above offers the way back. */
  needsBack: boolean;
  /** It has other pages, or views that no tabs lead to. */
  hasIndex: boolean;
  isIndexOpen?: boolean;
}

export type Button = (area: Rect) => SceneNode[];

export interface PagerStyle {
  /** The buttons stand one above another. */
  isUpright?: boolean;
  /** Back has a place of its own. Without one, it stands for Previous on the first page. */
  hasOwnBack?: boolean;
}

/** The buttons that lead through a view, in order. The pages form a ring, so none is ever dead. */
export function pagerButtons(paging: Paging, env: Environment, style: PagerStyle = {}): Button[] {
  const { page, pages, needsBack, hasIndex } = paging;
  const { t, rightToLeft } = env.locale;
  const turn =
    (towards: 'start' | 'end'): Button =>
    (area) => {
      const isNext = towards === 'end';
      const arrow = style.isUpright
        ? isNext
          ? 'chevron-down'
          : 'chevron-up'
        : chevron(towards, rightToLeft);
      const to = ((page - 1 + (isNext ? 1 : pages - 1)) % pages) + 1;
      const label = t(isNext ? 'widget.nextPage' : 'widget.previousPage');
      return barButton(area, arrow, env.theme.text, label, { kind: 'page', page: to });
    };
  const back: Button[] =
    needsBack && !style.hasOwnBack && page === 1 ? [(area) => backButton(area, env)] : [];
  const index: Button = (area) => indexButton(area, paging, env);
  if (pages > 1) return [back[0] ?? turn('start'), index, turn('end')];
  return hasIndex ? [...back, index] : back;
}

export function closeIndexButton(area: Rect, page: number, { locale, theme }: Environment): SceneNode[] {
  return barButton(area, 'close', theme.text, locale.t('widget.closeIndex'), { kind: 'page', page });
}

function indexButton(area: Rect, { page, pages, isIndexOpen }: Paging, env: Environment): SceneNode[] {
  const { locale, theme } = env;
  if (isIndexOpen) return closeIndexButton(area, page, env);
  const open = { kind: 'index' as const, path: [] };
  if (pages === 1)
    return barButton(area, 'format-list-bulleted', theme.secondaryText, locale.t('widget.views'), open);
  const numbers = { page: formatNumber(locale, page), pages: formatNumber(locale, pages) };
  const count = `${numbers.page}/${numbers.pages}`;
  const width = Math.min(area.width - 6, textWidth(count, COUNT) + 14);
  const pill = centred(area, width, Math.min(PILL_HEIGHT, area.height));
  return [
    box(pill, { fill: theme.control, radius: pill.height / 2 }),
    text(inset(pill, 1.5, 0), count, { ...COUNT, color: theme.text }),
    tapArea(area, `${locale.t('widget.pageOf', numbers)}. ${locale.t('widget.index')}`, open, 12),
  ];
}
