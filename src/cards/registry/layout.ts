import type { CardFamily } from '../card';
import { conditionalCard, localConditionalCard } from '../conditional/conditional';
import { stateSwitchCard } from '../conditional/state-switch';
import { entityFilterCard } from '../entity-filter/entity-filter';
import { gridCard } from '../grid/grid-card';
import { sectionCard } from '../grid/section';
import { bootstrapGridCard } from '../layout-card/bootstrap-grid';
import { gapCard, layoutBreak, layoutCard } from '../layout-card/layout-card';
import { restrictionCard } from '../stack/restriction';
import { stackInCard, verticalStackInCard } from '../stack/stack-in-card';
import { horizontalStack, verticalStack } from '../stack/stacks';
import { programmableTabbedCard, simpleTabsCard, tabbedCard } from '../stack/tabs';
import { collapsableCards, cssSwipeCard, expanderCard, simpleSwipeCard, swipeCard } from '../stack/unfolded';
import { cardModder, huiElement, modCard, popupCard } from '../stack/wrappers';

export const layoutCards: CardFamily = {
  conditional: () => conditionalCard,
  'entity-filter': () => entityFilterCard,
  grid: () => gridCard,
  'horizontal-stack': () => horizontalStack,
  section: () => sectionCard,
  'vertical-stack': () => verticalStack,
  'custom:bootstrap-grid-card': () => bootstrapGridCard,
  'custom:card-modder': () => cardModder,
  'custom:collapsable-cards': () => collapsableCards,
  'custom:css-swipe-card': () => cssSwipeCard,
  'custom:expander-card': () => expanderCard,
  'custom:gap-card': () => gapCard,
  'custom:hui-element': () => huiElement,
  'custom:layout-break': () => layoutBreak,
  'custom:layout-card': () => layoutCard,
  'custom:local-conditional-card': () => localConditionalCard,
  'custom:mod-card': () => modCard,
  'custom:popup-card': () => popupCard,
  'custom:restriction-card': () => restrictionCard,
  'custom:simple-swipe-card': () => simpleSwipeCard,
  'custom:simple-tabs': () => simpleTabsCard,
  'custom:stack-in-card': () => stackInCard,
  'custom:state-switch': () => stateSwitchCard,
  'custom:swipe-card': () => swipeCard,
  'custom:tabbed-card': () => tabbedCard,
  'custom:tabbed-card-programmable': () => programmableTabbedCard,
  'custom:vertical-stack-in-card': () => verticalStackInCard,
};
