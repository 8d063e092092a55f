import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';
import { defineCard, type Card, type CardContext, type CardKind } from '../card';
import { adapt } from '../declared-options';
import { flagField, listField, rawField, recordField } from '../fields';
import { isPlainText } from '../parts/plain-text';
import { isTemplate, renderedText } from '../parts/template';
import { column } from './arrangements';
import { resolveAll } from './container';
import { verticalStack } from './stacks';
import { titleLine } from './title';

// Cards that swipe, fold or have tabs keep part of their content out of sight. A widget has pages for
// that, so it shows all the parts, one below another.

const PART_TITLE_SIZE = 16;

export function part(title: unknown, cards: Card[], context: CardContext): Card[] {
  const words = isTemplate(title) ? renderedText(context, title) : title;
  return cards.length > 0 && isPlainText(words)
    ? [titleLine(context, words, PART_TITLE_SIZE), ...cards]
    : cards;
}

export function unfolded(cards: Card[]): Card | null {
  return cards.length > 0 ? column(cards) : null;
}

const expanderSchema = v.object({
  title: rawField,
  'title-card': recordField,
  title_card: recordField,
  templates: listField(v.anyRecord),
  expanded: flagField,
  'show-button-users': listField(v.string()),
  'start-expanded-users': listField(v.string()),
  cards: rawField,
});

const folding = defineCard(expanderSchema, (config, context) => {
  const head = config['title-card'] ?? config.title_card;
  const isUser = (name: string): boolean => name === context.home.read(currentUser)?.name;
  const isScripted = (option: string): boolean =>
    !!config.templates?.some(({ template }) => template === option);
  const mayOpen = config['show-button-users']?.some(isUser) ?? true;
  const startsOpen =
    !isScripted('expanded') && (config.expanded || config['start-expanded-users']?.some(isUser));
  const cards = mayOpen || startsOpen ? resolveAll(config.cards, context) : [];
  const title = isScripted('title') ? undefined : config.title;
  return unfolded(head ? [...resolveAll([head], context), ...cards] : part(title, cards, context));
});

export const expanderCard: CardKind = adapt(
  {
    project: 'MelleD/lovelace-expander-card',
    release: '7.5.2',
    options: {
      followed: 'cards title title-card expanded show-button-users start-expanded-users templates',
      style: `clear clear-children gap expanded-gap padding title-card-padding title-card-button-overlay
        title-card-clickable overlay-margin child-padding child-margin-top auto-close
        auto-close-reset-on-interaction auto-close-pause-on-hover expander-card-background
        expander-card-background-expanded header-color button-background arrow-color expander-card-display
        min-width-expanded max-width-expanded icon storage-id icon-rotate-degree animation haptic style
        close-on-outside-click outside-click-includes-title expander-card-id variables`,
    },
  },
  folding,
);

export const collapsableCards: CardKind = adapt(
  {
    project: 'RossMcMillan92/lovelace-collapsable-cards',
    release: '0.7.0',
    options: { followed: 'cards title title_card', style: 'defaultOpen buttonStyle' },
  },
  folding,
);

function swiping(project: string, release: string, style: string): CardKind {
  return adapt({ project, release, options: { followed: 'cards', style } }, verticalStack);
}

export const swipeCard = swiping(
  'bramkragten/swipe-card',
  '5.0.0',
  'card_width parameters reset_after start_card',
);

export const cssSwipeCard = swiping(
  'Nemuritor01/css-swipe-card',
  '0.8.0',
  `cardId template width height auto_height card_gap timer pagination navigation navigation_next
    navigation_prev custom_css`,
);

export const simpleSwipeCard = swiping(
  'nutteloost/simple-swipe-card',
  '3.0.2',
  `show_pagination auto_hide_pagination card_spacing loop_mode enable_loopback swipe_direction swipe_behavior
    swipe_effect scroll_strategy enable_auto_swipe auto_swipe_interval enable_reset_after reset_after_timeout
    reset_target_card view_mode carousel_alignment cards_visible card_min_width auto_height min_height
    enable_backdrop_filter state_entity card_mod uix`,
);
