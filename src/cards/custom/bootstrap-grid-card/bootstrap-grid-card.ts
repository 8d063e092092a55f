import type { CardKind } from '@/cards/core/card';
import { adapt, wordsOf, type Upstream } from '@/cards/core/declared-options';
import { isRecord, listOf } from '@/cards/core/fields';
import { verticalStack } from '@/cards/kit/layout/stack';

const upstream: Upstream = {
  project: 'ownbee/bootstrap-grid-card',
  release: '0.2.2',
  options: {
    followed: 'cards class',
    style: 'use_hass_style_gutter hass_style_gutter_size container_padding global_row_class global_col_class',
  },
};

/** Bootstrap's, from the widest, as they stand in the name of a class. */
const BREAKPOINTS = Object.entries({ 'xxl-': 1400, 'xl-': 1200, 'lg-': 992, 'md-': 768, 'sm-': 576, '': 0 });

/** As by `d-none d-md-block`, where the widest breakpoint that is reached decides. */
function isHidden(classes: unknown, width: number): boolean {
  const names = wordsOf(String(classes));
  const displays = BREAKPOINTS.filter(([, least]) => width >= least).flatMap(([infix]) =>
    names.filter((name) => new RegExp(`^d-${infix}(none|block|flex|grid|inline.*|table.*)$`).test(name)),
  );
  return !!displays[0]?.endsWith('none');
}

/** Its rows and columns are all stacked. */
export const bootstrapGridCard: CardKind = adapt(upstream, ({ type, cards, class: classes }, context) => {
  const shows = (own: unknown): boolean => !isHidden(own, context.viewport.width);
  const nested = listOf(cards)
    .filter(isRecord)
    .filter((card) => shows(card.class))
    .map((card) => (card.type === 'row' || card.type === 'col' ? { ...card, type } : card));
  return shows(classes) ? verticalStack({ cards: nested }, context) : null;
});
