import { defineCard, type Card, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { flagField, listField, rawField, recordField } from '@/cards/core/fields';
import { column } from '@/cards/kit/layout/arrangements';
import { resolveAll } from '@/cards/kit/layout/container';
import { verticalStack } from '@/cards/kit/layout/stack';
import { titleLine } from '@/cards/kit/layout/stack-title';
import { isTemplate, renderedText } from '@/cards/kit/templates/template';
import { isPlainText } from '@/cards/kit/text/plain-text';
import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';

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

export const folding = defineCard(expanderSchema, (config, context) => {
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

export function swiping(project: string, release: string, style: string): CardKind {
  return adapt({ project, release, options: { followed: 'cards', style } }, verticalStack);
}
