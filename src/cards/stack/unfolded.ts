import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';
import { defineCard, type Card, type CardContext, type CardKind } from '../card';
import { listOf } from '../conditional/list-of';
import { conditionsMet } from '../conditions';
import { flagField, isRecord, listField, rawField, recordField } from '../fields';
import { isPlainText } from '../parts/plain-text';
import { isTemplate, renderedText } from '../parts/template';
import { column } from './arrangements';
import { resolveAll } from './container';
import { titleLine } from './title';

// Cards that swipe, fold or have tabs keep part of their content out of sight. A widget has pages for
// that, so it shows all the parts, one below another.

const PART_TITLE_SIZE = 16;

function part(title: unknown, cards: Card[], context: CardContext): Card[] {
  const words = isTemplate(title) ? renderedText(context, title) : title;
  return cards.length > 0 && isPlainText(words)
    ? [titleLine(context, words, PART_TITLE_SIZE), ...cards]
    : cards;
}

function unfolded(cards: Card[]): Card | null {
  return cards.length > 0 ? column(cards) : null;
}

const expanderSchema = v.object({
  title: rawField,
  'title-card': recordField,
  title_card: recordField,
  head: recordField,
  expanded: flagField,
  'show-button-users': listField(v.string()),
  'start-expanded-users': listField(v.string()),
  cards: rawField,
});

export const expanderCard: CardKind = defineCard(expanderSchema, (config, context) => {
  const head = config['title-card'] ?? config.title_card ?? config.head;
  const isUser = (name: string): boolean => name === context.home.read(currentUser)?.name;
  const mayOpen = config['show-button-users']?.some(isUser) ?? true;
  const isReachable = mayOpen || config.expanded || config['start-expanded-users']?.some(isUser);
  const cards = isReachable ? resolveAll(config.cards, context) : [];
  return unfolded(head ? [...resolveAll([head], context), ...cards] : part(config.title, cards, context));
});

const tabSchema = v.object({
  title: rawField,
  name: rawField,
  label: rawField,
  attributes: recordField,
  conditions: rawField,
  card: recordField,
  cards: rawField,
});

/** simple-tabs has a condition of its own, a bare `template`. */
function tabConditionsMet(conditions: unknown, context: CardContext): boolean {
  const outcomes = listOf(conditions).map((each) => {
    if (!isRecord(each) || !isTemplate(each.template))
      return conditionsMet([each], context, undefined, 'frontend');
    return (
      context.ignoreConditions || !/^(false|0|)$/i.test(renderedText(context, each.template)?.trim() ?? '')
    );
  });
  return !outcomes.includes(false);
}

export const tabbedCard: CardKind = defineCard(v.object({ tabs: listField(tabSchema) }), (config, context) =>
  unfolded(
    (config.tabs ?? [])
      .filter((tab) => tab.attributes?.hide !== true && tabConditionsMet(tab.conditions, context))
      .flatMap((tab) =>
        part(
          tab.attributes?.label ?? tab.title ?? tab.name ?? tab.label,
          resolveAll(tab.card ? [tab.card] : tab.cards, context),
          context,
        ),
      ),
  ),
);
