import type { RawConfig } from '@/cards/core/card';
import { createCardContext, type Deferral } from '@/cards/registry/resolve-card';
import type { Environment } from '@/entities/environment';
import type { Dashboard } from '../load-dashboard';
import type { ViewCard } from '../view-cards';
import type { View } from '../views';

/** No page, so that no card takes another shape. */
const ANY_WIDGET = {
  viewport: { width: 380, height: 500 },
  viewColumns: 0,
  density: 1,
  tileTemplate: undefined,
  iconOnly: false,
};
const CHOOSES_BY_STATE = /entity-filter|auto-entities|state-switch/;

export interface Parts {
  /** Its cards are the parts, so that they are remembered and found as any card is. */
  view: View;
  /** A part that is absent may only be hidden for now. */
  mayHide: boolean;
}

/** The innermost cards that a card makes, as a template or a filter does. */
export function partsOf({ config, view }: ViewCard, dashboard: Dashboard, env: Environment): Parts {
  const cards: RawConfig[] = [];
  let mayHide = false;
  const note: Deferral = (each, resolve) => {
    const before = cards.length;
    const card = resolve();
    if (cards.length === before) cards.push(each);
    mayHide ||= !card || CHOOSES_BY_STATE.test(String(each.type));
    return card;
  };
  createCardContext({ ...env, ...ANY_WIDGET, dashboard: dashboard.config }, note).card(config);
  return { view: { ...view, key: '', config: { cards } }, mayHide };
}
