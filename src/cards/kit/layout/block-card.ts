import type { Card, CardContext } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import type { Control } from '@/entities/actions';
import { icon } from '@/scene/icon';
import type { SceneNode, Size } from '@/scene/nodes';
import { group, rect, tapArea, whole } from '@/scene/shapes';
import { scaled } from '@/scene/transform';
import { controlArea } from '../actions/control';
import { cardSurface } from './surface';

export const CARD_BORDER = 1;
export const CARD_PADDING = 16;
/** From a card's edge to its content. */
export const CARD_INSET = CARD_BORDER + CARD_PADDING;

const MORE_HEIGHT = 24;
/** A card this low has no line to spare, so what overflows it a little is drawn smaller. */
const LOW_CARD = 130;
const LEAST_SCALE = 0.7;

export interface BlockCardParts extends Pick<Card, 'grid' | 'masonrySize' | 'forCell'> {
  /** The whole card at a width, with its border and padding. */
  layOut(width: number): Block;
  /** What a tap does where nothing else takes it. */
  body?: Control;
  /** Without a card's ground and border. */
  bare?: boolean;
  /** It asks for no more height than this, however long its content. */
  mostHeight?: number;
}

/**
 * A card as tall as its content. Where the frontend would scroll it within a set height, it ends
 * after the last line that fits, with a mark that leads to the rest on the server.
 */
export function blockCard(context: CardContext, parts: BlockCardParts): Card {
  const { layOut, body, bare, mostHeight = Infinity, ...sizing } = parts;
  const { theme } = context;
  const layouts = new Map<number, Block>();
  function blockAt(width: number): Block {
    const block = layouts.get(width) ?? layOut(width);
    layouts.set(width, block);
    return block;
  }

  function content(size: Size): SceneNode[] {
    const block = blockAt(size.width);
    if (!overflows(block.height, size.height)) return block.nodes;
    const factor = size.height / block.height;
    const cut = cutFor(block.breaks ?? [], size.height);
    if (cut === 0 || (size.height <= LOW_CARD && factor >= LEAST_SCALE)) {
      const scale = Math.max(factor, LEAST_SCALE);
      return [
        group(whole(size), scaled(blockAt(size.width / scale).nodes, scale), { clip: theme.cardRadius }),
      ];
    }
    const rest = rect(0, cut, size.width, size.height - cut);
    const mark = rect(0, size.height - MORE_HEIGHT - 2, size.width, MORE_HEIGHT);
    return [
      group(rect(0, 0, size.width, cut), startingAbove(block.nodes, cut), { clip: 0 }),
      icon(mark, 'dots-horizontal', theme.secondaryText, 20),
      tapArea(rest, context.locale.t('list.showRest'), { kind: 'open' }, theme.cardRadius),
    ];
  }

  return {
    ...sizing,
    height: (width) => Math.min(mostHeight, blockAt(width).height),
    breaks: (width) => breaksWithin(blockAt(width).breaks ?? [], blockAt(width).height, mostHeight),
    draw: (size) => [
      ...(bare ? [] : [cardSurface(size, theme)]),
      ...controlArea(whole(size), body, theme.cardRadius),
      ...content(size),
    ],
  };
}

function overflows(ownHeight: number, height: number): boolean {
  return ownHeight - height > CARD_PADDING / 2;
}

function cutFor(breaks: number[], height: number): number {
  return breaks.reduce((last, at) => (at <= height - MORE_HEIGHT ? Math.max(last, at) : last), 0);
}

/** The breaks of a card that ends at a height, so that the mark for the rest stays with the last line. */
export function breaksWithin(breaks: number[], ownHeight: number, height: number): number[] {
  const cut = overflows(ownHeight, height) ? cutFor(breaks, height) : Infinity;
  return breaks.filter((at) => at < cut);
}

function startingAbove(nodes: SceneNode[], limit: number): SceneNode[] {
  return nodes
    .filter((node) => node.y < limit - 0.5)
    .map((node) =>
      node.kind === 'group' ? { ...node, children: startingAbove(node.children, limit - node.y) } : node,
    );
}
