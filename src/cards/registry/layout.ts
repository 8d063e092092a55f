import type { CardFamily } from '../card';
import { conditionalCard, localConditionalCard } from '../conditional/conditional';
import { stateSwitchCard } from '../conditional/state-switch';
import { entityFilterCard } from '../entity-filter/entity-filter';
import { gridCard } from '../grid/grid-card';
import { sectionCard } from '../grid/section';
import { bootstrapGridCard } from '../layout-card/bootstrap-grid';
import { gapCard, layoutCard } from '../layout-card/layout-card';
import { restrictionCard } from '../stack/restriction';
import { stackInCard } from '../stack/stack-in-card';
import { horizontalStack, verticalStack } from '../stack/stacks';
import { expanderCard, tabbedCard } from '../stack/unfolded';
import { huiElement, invisibleCard, styleWrapper } from '../stack/wrappers';

export const layoutCards: CardFamily = {
  conditional: () => conditionalCard,
  'entity-filter': () => entityFilterCard,
  grid: () => gridCard,
  'horizontal-stack': () => horizontalStack,
  section: () => sectionCard,
  'vertical-stack': () => verticalStack,
  'custom:bootstrap-grid-card': () => bootstrapGridCard,
  'custom:card-modder': () => styleWrapper,
  'custom:collapsable-cards': () => expanderCard,
  'custom:css-swipe-card': () => verticalStack,
  'custom:expander-card': () => expanderCard,
  'custom:gap-card': () => gapCard,
  'custom:hui-element': () => huiElement,
  'custom:layout-break': () => invisibleCard,
  'custom:layout-card': () => layoutCard,
  'custom:local-conditional-card': () => localConditionalCard,
  'custom:mod-card': () => styleWrapper,
  'custom:popup-card': () => invisibleCard,
  'custom:restriction-card': () => restrictionCard,
  'custom:simple-swipe-card': () => verticalStack,
  'custom:simple-tabs': () => tabbedCard,
  'custom:stack-in-card': () => stackInCard,
  'custom:state-switch': () => stateSwitchCard,
  'custom:swipe-card': () => verticalStack,
  'custom:tabbed-card': () => tabbedCard,
  'custom:tabbed-card-programmable': () => tabbedCard,
  'custom:vertical-stack-in-card': () => stackInCard,
};
