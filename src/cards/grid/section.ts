import { z } from 'zod';
import { namedColor } from '@/entities/color';
import { faded } from '@/scene/color';
import type { Backdrop, Card, CardContext, CardKind, RawConfig } from '../card';
import { conditionsMet } from '../conditions';
import { isRecord, numberField, rawField } from '../fields';
import { CARD_GAP, container, resolveAll } from '../stack/container';
import { placeOnGrid } from './section-grid';

const COLUMN_COUNT = 12;
/** Narrower than this, two tiles side by side have no room for their names. */
const NARROWEST_GRID = 250;

const backgroundSchema = z.object({ color: rawField, opacity: numberField });

/** A section's visible cards, which are none if it is hidden itself. */
export function sectionCards(config: RawConfig, context: CardContext): Card[] {
  if (config.disabled === true || !conditionsMet(config.visibility, context)) return [];
  const heading = config.title ? [{ type: 'heading', heading: config.title }] : [];
  return [...resolveAll(heading, context), ...resolveAll(config.cards, context)];
}

export function section(
  cards: Card[],
  { span = 1, fullWidth = false, backdrop }: { span?: number; fullWidth?: boolean; backdrop?: Backdrop },
): Card {
  const columnCount = span * COLUMN_COUNT;
  return container(
    cards,
    (width) => placeOnGrid(cards, { width, columnCount, fullWidth: fullWidth || width < NARROWEST_GRID }),
    backdrop,
  );
}

export function sectionBackdrop({ background }: RawConfig, { theme }: CardContext): Backdrop | undefined {
  if (!background) return undefined;
  const { color, opacity = 50 } = backgroundSchema.parse(isRecord(background) ? background : {});
  const fill =
    namedColor(theme, color) ??
    theme.variables['ha-section-background-color'] ??
    theme.variables['secondary-background-color'] ??
    (theme.dark ? '#282828' : '#e5e5e5');
  return { fill: faded(fill, opacity / 100), radius: 16, padding: CARD_GAP };
}

/** A section used as a card. */
export const sectionCard: CardKind = (config, context) => {
  const cards = sectionCards(config, context);
  return cards.length > 0 ? section(cards, {}) : null;
};
