import type { Card, CardContext } from '@/cards/core/card';
import { entityName } from '@/entities/name';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import { sum } from '@/libraries/d3-array';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { group, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { scaled } from '@/scene/transform';
import { controlArea } from '../actions/control';
import { spokenControl } from '../actions/spoken-action';
import { roomOnPage } from '../layout/page-room';
import { cardSurface } from '../layout/surface';
import { currentTemperature } from './facts';

/** A band across a weather card. */
export interface Block {
  height: number;
  /** It can be drawn this low when the card is short. */
  least?: number;
  /** A page never ends with it. */
  keepWithNext?: boolean;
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
/** A card that would have to shrink further goes over several pages. */
const LEAST_SCALE = 0.6;

export function weatherLayout(context: CardContext, parts: WeatherParts): Card {
  const { theme } = context;
  const { entity, name = entityName(context, entity) } = parts;
  const blocks = parts.blocks.filter((block): block is Block => Boolean(block));
  const state = [stateText(context, entity), currentTemperature(context, entity)?.text ?? []]
    .flat()
    .join(', ');
  const control = spokenControl(context, parts.tapAction, { entityId: entity.entityId, name, state });
  const height = Math.max(56, heightOf(blocks.map((block) => block.height)));
  const framed = (size: Size, content: SceneNode[]): SceneNode[] => [
    cardSurface(size, { ...theme, card: parts.backdrop ?? theme.card }),
    ...content,
    ...controlArea(whole(size), control, theme.cardRadius),
  ];
  return {
    masonrySize: Math.ceil(height / 50),
    height: () => height,
    draw: (size) => framed(size, stacked(blocks, size)),
    forPage(page) {
      const room = roomOnPage(page);
      if (room >= LEAST_SCALE * height) return undefined;
      const paged = inPages(blocks, room);
      return { ...paged, draw: (size) => framed(size, paged.draw(size)) };
    },
  };
}

function heightOf(heights: number[]): number {
  return 2 * PADDING + sum(heights) + GAP * (heights.length - 1);
}

/** As many blocks on each page as fit there, with breaks between the pages. */
function inPages(blocks: Block[], room: number): Card {
  const pages: Block[][] = [];
  for (const block of blocks) {
    const last = pages.at(-1);
    const fits = last && heightOf([...last, block].map((each) => each.height)) <= room;
    if (fits || last?.at(-1)?.keepWithNext) last.push(block);
    else pages.push([block]);
  }
  const heights = pages.map((page) => Math.min(room, heightOf(page.map((block) => block.height))));
  const tops = heights.map((_, at) => sum(heights.slice(0, at)));
  return {
    height: () => sum(heights),
    breaks: () => tops.slice(1),
    draw: ({ width }) =>
      pages.map((page, at) => {
        const area = rect(0, tops[at] ?? 0, width, heights[at] ?? 0);
        const leasts = page.map((block) => block.least ?? block.height);
        // What is still too tall is drawn smaller. A single block gives up its padding first.
        const factor = Math.min(
          1,
          area.height / (page.length > 1 ? heightOf(leasts) + 1 : sum(leasts) + GAP),
        );
        return group(
          area,
          scaled(stacked(page, { width: width / factor, height: area.height / factor }), factor),
        );
      }),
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
  return {
    height: 24,
    keepWithNext: true,
    draw: (area) => [text(area, title, { size: 16, weight: 500, color: theme.text })],
  };
}

/** Holds the place of a forecast that is on its way, or that the provider does not give. */
export function noForecast({ locale, theme }: CardContext, area: Rect): SceneNode[] {
  const style = { size: 12, color: theme.secondaryText, align: 'center' } as const;
  return [text(area, locale.t('picture.weather.noForecast'), style)];
}
