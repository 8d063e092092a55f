import { entityName } from '@/entities/name';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import { sum } from '@/libraries/d3-array';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import type { Card, CardContext } from '../card';
import { controlArea } from '../parts/control';
import { cardSurface } from '../parts/surface';
import { spokenControl } from '../picture/spoken-control';
import { currentTemperature } from './facts';

/** A band across a weather card. */
export interface Block {
  height: number;
  /** It can be drawn this low when the card is short. */
  least?: number;
  draw(area: Rect): SceneNode[];
}

export interface WeatherParts {
  entity: EntityState;
  /** From the top. The last ones are left out of a card that is too short for them. */
  blocks: (Block | false | undefined)[];
  name?: string;
  tapAction?: unknown;
  backdrop?: Color;
}

const PADDING = 12;
const GAP = 8;

export function weatherLayout(context: CardContext, parts: WeatherParts): Card {
  const { theme } = context;
  const { entity, name = entityName(context, entity) } = parts;
  const blocks = parts.blocks.filter((block): block is Block => Boolean(block));
  const state = [stateText(context, entity), currentTemperature(context, entity)?.text ?? []]
    .flat()
    .join(', ');
  const control = spokenControl(context, parts.tapAction, { entityId: entity.entityId, name, state });
  const height = Math.max(56, 2 * PADDING + sum(blocks, (block) => block.height + GAP) - GAP);
  return {
    masonrySize: Math.ceil(height / 50),
    height: () => height,
    draw: (size) => [
      cardSurface(size, { ...theme, card: parts.backdrop ?? theme.card }),
      ...stacked(blocks, size),
      ...controlArea(whole(size), control, theme.cardRadius),
    ],
  };
}

function stacked(blocks: Block[], size: Size): SceneNode[] {
  const room = size.height - 2 * PADDING - GAP * (blocks.length - 1);
  const least = sum(blocks, (block) => block.least ?? block.height);
  if (least > room && blocks.length > 1) return stacked(blocks.slice(0, -1), size);
  const stretch = sum(blocks, (block) => block.height) - least;
  const share = stretch > 0 ? Math.min(1, Math.max(0, (room - least) / stretch)) : 0;
  const heights = blocks.map(({ height, least: low = height }) =>
    Math.min(size.height, low + share * (height - low)),
  );
  const spare = (room - sum(heights)) / (blocks.length + 1);
  const side = size.width < 250 ? 10 : 16;
  return blocks.flatMap((block, at) => {
    const top = PADDING + spare + sum(heights.slice(0, at)) + at * (GAP + spare);
    return block.draw(rect(side, top, size.width - 2 * side, heights[at] ?? 0));
  });
}

export function titleBlock(theme: Theme, title: string | undefined): Block | undefined {
  if (!title?.trim()) return undefined;
  return { height: 24, draw: (area) => [text(area, title, { size: 16, weight: 500, color: theme.text })] };
}

/** Holds the place of a forecast that is on its way, or that the provider does not give. */
export function noForecast({ locale, theme }: CardContext, area: Rect): SceneNode[] {
  const style = { size: 12, color: theme.secondaryText, align: 'center' } as const;
  return [text(area, locale.t('picture.weather.noForecast'), style)];
}
