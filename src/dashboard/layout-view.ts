import type { CardContext, RawConfig } from '@/cards/card';
import { conditionsMet } from '@/cards/conditions';
import { isRecord } from '@/cards/fields';
import { bottomOf, type PlacedCard } from './placed';
import { placeOnGrid } from './section-grid';
import { generateSection, generateView } from './strategies/generate';

const SECTION_GAP = 24;

export interface LayoutOptions {
  width: number;
  /** Every card spans the whole width. */
  fullWidth: boolean;
}

export function layoutView(stored: RawConfig, context: CardContext, options: LayoutOptions): PlacedCard[] {
  const view = isRecord(stored.strategy) ? { ...stored, ...generateView(stored.strategy, context) } : stored;
  const placed: PlacedCard[] = [];
  let top = 0;
  sectionsOf(view).forEach((config, section) => {
    const cards = cardConfigsOf(config, context).flatMap((card) => context.card(card) ?? []);
    const areas = placeOnGrid(cards, { ...options, columnCount: 12 });
    for (const area of areas) placed.push({ ...area, y: top + area.y, section });
    if (areas.length > 0) top += bottomOf(areas) + SECTION_GAP;
  });
  return placed;
}

function sectionsOf(view: RawConfig): RawConfig[] {
  if (Array.isArray(view.sections)) return view.sections.filter(isRecord);
  const cards: unknown[] = Array.isArray(view.cards) ? view.cards : [];
  return [
    { cards: cards.map((card) => (isRecord(card) ? { ...card, grid_options: { columns: 'full' } } : card)) },
  ];
}

function cardConfigsOf(stored: RawConfig, context: CardContext): unknown[] {
  const section = isRecord(stored.strategy)
    ? { ...stored, ...generateSection(stored.strategy, context) }
    : stored;
  if (section.disabled === true || !conditionsMet(section.visibility, context)) return [];
  const cards: unknown[] = Array.isArray(section.cards) ? section.cards : [];
  return section.title ? [{ type: 'heading', heading: section.title }, ...cards] : cards;
}
