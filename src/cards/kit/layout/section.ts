import type { Backdrop, Card, CardContext, RawConfig } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { isRecord, listOf, numberField, rawField } from '@/cards/core/fields';
import { namedColor } from '@/entities/color';
import * as v from '@/libraries/valibot';
import { contrast, faded } from '@/scene/color';
import { inBothModes, inEachMode } from '@/scene/modes';
import type { Hex } from '@/scene/nodes';
import { laidOver, LEAST_CONTRAST } from '@/scene/server-theme';
import { byMode } from '@/scene/theme';
import { CARD_GAP, container, resolveAll } from './container';
import { placeOnGrid } from './section-grid';

const COLUMN_COUNT = 12;
/** Narrower than this, two tiles side by side have no room for their names. */
const NARROWEST_GRID = 250;
const WASH_SHARES = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1];

const backgroundSchema = v.object({ color: rawField, opacity: numberField });

/** A section's visible cards, which are none if it is hidden itself. */
export function sectionCards(config: RawConfig, context: CardContext): Card[] {
  if (!isVisible(config, context)) return [];
  const heading = config.title ? [{ type: 'heading', heading: config.title }] : [];
  const inside = context.themed(config.theme);
  return [...resolveAll(heading, inside), ...resolveAll(config.cards, inside)];
}

/** A section without cards keeps its place among the columns, unlike one whose cards are all hidden. */
export function isSpacer(config: RawConfig, context: CardContext): boolean {
  return listOf(config.cards).length === 0 && isVisible(config, context);
}

function isVisible({ disabled, visibility }: RawConfig, context: CardContext): boolean {
  return disabled !== true && conditionsMet(visibility, context);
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

/** A section whose own theme would make its headings illegible on the view brings that theme's ground along. */
export function sectionBackdrop(config: RawConfig, context: CardContext): Backdrop | undefined {
  const { background } = config;
  const { theme } = context.themed(config.theme);
  const needsGround =
    theme !== context.theme &&
    inBothModes(
      theme,
      [theme.secondaryText, context.theme.background],
      (ink, ground) => contrast(ink, ground) < LEAST_CONTRAST,
    );
  const shape = { radius: 16, padding: CARD_GAP };
  if (!background) return needsGround ? { ...shape, fill: theme.background } : undefined;
  const { color, opacity = 50 } = v.parse(backgroundSchema, isRecord(background) ? background : {});
  const fill =
    namedColor(theme, color) ??
    theme.variables['ha-section-background-color'] ??
    theme.variables['secondary-background-color'] ??
    byMode(theme, '#e5e5e5', '#282828');
  const ground = (needsGround ? theme : context.theme).background;
  const asked = faded(fill, opacity / 100);
  const wash = hasBareText(config)
    ? inEachMode([asked, ground, theme.text, theme.secondaryText], thinned)
    : asked;
  return { ...shape, fill: needsGround ? inEachMode([wash, ground], laidOver) : wash };
}

/** Whether words lie on the section itself, with no card beneath them. */
function hasBareText({ type, title, text_only, cards, card }: RawConfig): boolean {
  return (
    /^heading$|title-card$/.test(String(type)) ||
    Boolean(text_only || (title && cards)) ||
    listOf(cards ?? card)
      .filter(isRecord)
      .some(hasBareText)
  );
}

/** As much of the wash as leaves headings legible. They keep their colours, which the cards' text shares. */
function thinned(wash: Hex, ground: Hex, ...inks: Hex[]): Hex {
  const isLegible = (each: Hex): boolean =>
    inks.every((ink) => contrast(ink, laidOver(each, ground)) >= LEAST_CONTRAST);
  return WASH_SHARES.map((share) => faded(wash, share)).find(isLegible) ?? faded(wash, 0);
}
