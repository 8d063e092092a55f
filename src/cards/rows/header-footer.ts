import type { CardContext } from '@/cards/core/card';
import { isRecord, numberField, optional, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import type { Visual } from '@/cards/kit/cell/gist';
import { layered, padded } from '@/cards/kit/layout/block';
import { CARD_INSET } from '@/cards/kit/layout/block-card';
import { pathOnServer, pictureNode, readPicture } from '@/cards/kit/pictures/picture';
import { trend } from '@/cards/kit/series/trend';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { actionControl } from '@/entities/actions';
import * as v from '@/libraries/valibot';
import { box, group, rect } from '@/scene/shapes';
import { buttonStrip, stripSchema } from './button-strip';

type Edge = 'header' | 'footer';

/** Laid out at the card's whole width. */
export type Trim = (width: number) => Block;

const graphSchema = v.object({
  entity: textField,
  hours_to_show: numberField,
  detail: numberField,
  limits: optional(v.object({ min: numberField, max: numberField })),
});
const pictureSchema = v.object({ image: textField, alt_text: textField, tap_action: rawField });

/** The shape of a picture on pages, where it must be known before the picture is. */
const BANNER_RATIO = 3;
const GRAPH_RATIO = 5;

/** A card's `header` or `footer`. Undefined where there is none, or one of a custom kind. */
export function headerFooter(context: CardContext, config: unknown, edge: Edge): Trim | undefined {
  switch (isRecord(config) && config.type) {
    case 'buttons':
      return buttons(context, v.parse(stripSchema, config), edge);
    case 'graph':
      return graph(context, v.parse(graphSchema, config), edge);
    case 'picture':
      return picture(context, v.parse(pictureSchema, config), edge);
    default:
      return undefined;
  }
}

/** A graph in a cell: with axes where they have room, and else a bare line along the foot. */
export function footerVisuals(context: CardContext, config: unknown): Visual[] {
  if (!isRecord(config) || config.type !== 'graph') return [];
  const { entity = '', hours_to_show: hours, detail, limits } = v.parse(graphSchema, config);
  const options = { hours, limits, detailed: detail === 2 };
  return [
    { least: { width: 240, height: 100 }, draw: trend(context, entity, { ...options, hasAxes: true }) },
    { least: { width: 60, height: 24 }, fit: 'edge', draw: trend(context, entity, options) },
  ];
}

function buttons(context: CardContext, config: v.InferOutput<typeof stripSchema>, edge: Edge): Trim {
  const strip = buttonStrip(context, config);
  return (width) => {
    const block = padded(strip(width - 2 * CARD_INSET), {
      left: CARD_INSET,
      right: CARD_INSET,
      top: 8,
      bottom: 8,
    });
    const rule = rect(0, edge === 'header' ? block.height - 1 : 0, width, 1);
    return layered(block, [box(rule, { fill: context.theme.divider })]);
  };
}

function graph(context: CardContext, config: v.InferOutput<typeof graphSchema>, edge: Edge): Trim {
  const { entity = '', hours_to_show: hours, detail, limits } = config;
  const draw = trend(context, entity, { hours, limits, detailed: detail === 2 });
  return (width) => {
    const area = rect(0, 0, width, width / GRAPH_RATIO);
    return atEdge(context, { ...area, nodes: draw(area) }, edge);
  };
}

function picture(context: CardContext, config: v.InferOutput<typeof pictureSchema>, edge: Edge): Trim {
  const { image = '', tap_action } = config;
  const control = actionKind(tap_action)
    ? actionControl(context, tap_action, undefined, config.alt_text)
    : undefined;
  return (width) => {
    const stored = image ? readPicture(context, { address: image }, width).picture : undefined;
    const hasSlot = context.isPaged && pathOnServer(context, { address: image }) !== undefined;
    const height = hasSlot
      ? Math.min(width / BANNER_RATIO, (context.page?.height ?? Infinity) / 2)
      : stored && (width * stored.height) / stored.width;
    if (!height) return { width, height: 0, nodes: [] };
    const area = rect(0, 0, width, height);
    const face = stored ? pictureNode(stored, area) : box(area, { fill: context.theme.control });
    const block = atEdge(context, { ...area, nodes: [face] }, edge);
    return layered(block, [], controlArea(area, control));
  };
}

/** Rounds the corners that the block shares with the card: the clip's other two lie beyond it. */
function atEdge({ theme: { cardRadius } }: CardContext, block: Block, edge: Edge): Block {
  const lift = edge === 'footer' ? cardRadius : 0;
  const clip = rect(0, -lift, block.width, block.height + cardRadius);
  return { ...block, nodes: [group(clip, padded(block, { top: lift }).nodes, { clip: cardRadius })] };
}
