import type { Card } from '@/cards/core/card';
import { controlArea } from '@/cards/kit/actions/control';
import { FINGER } from '@/cards/kit/controls/draw/style';
import { placed } from '@/cards/kit/layout/block';
import { flowLine } from '@/cards/kit/layout/flow';
import { TILE_ICON_SIZE, tileIcon, type TileIcon } from '@/cards/kit/tile/tile-icon';
import type { Control } from '@/entities/actions';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { arrange, EDGE, ITEM_GAP, type BubbleItems } from './arrangement';
import { levelFill, levelZones, type Level } from './level';

const HEAD_HEIGHT = 56;
const LINE_HEIGHT = FINGER + 4;
const DISC = 42;
const RADIUS = HEAD_HEIGHT / 2;
const NAME = { size: 13, weight: 700 } as const;
const DETAILS = { size: 12, minSize: 11 };
const TITLE = { size: 16, weight: 700 } as const;
/** A longer name is cut before buttons are moved away from it. */
const MOST_RESERVED_TEXT = 84;

export interface Bubble extends BubbleItems {
  /** Without one the card is bare. */
  ground?: Color;
  icon?: TileIcon;
  name?: string;
  details?: string;
  /** A separator: a larger name, and a rule in this colour after it. */
  rule?: Color;
  level?: Level;
  body?: Control;
  iconControl?: Control;
  /** The least height, in rows of the section grid. */
  rows?: number;
}

function textStart({ icon, rule }: Bubble): number {
  if (rule) return icon ? 44 : 8;
  return icon ? HEAD_HEIGHT : 18;
}

function textWidthOf({ name = '', details = '', rule }: Bubble): number {
  return Math.max(textWidth(name, rule ? TITLE : NAME), textWidth(details, DETAILS));
}

/** An icon, a name and buttons on a rounded bar, with lines of more buttons below them. */
export function bubbleLayout(theme: Theme, bubble: Bubble): Card {
  const { icon, name, details, rule, ground, level, rows = 0 } = bubble;
  const reserved = textStart(bubble) + Math.min(MOST_RESERVED_TEXT, textWidthOf(bubble)) + 4;
  const hasHead = Boolean(icon || name || details || rule) || bubble.main.length + bubble.own.length > 0;
  const headHeight = rule ? FINGER + 4 : hasHead ? HEAD_HEIGHT : 12;

  function draw(size: Size): SceneNode[] {
    const mostLines = Math.max(0, Math.floor((size.height - Math.min(headHeight, FINGER)) / LINE_HEIGHT));
    const { beside, besideWidth, lines } = arrange(bubble, size.width, reserved, mostLines);
    const head = rect(0, 0, size.width, size.height - lines.length * LINE_HEIGHT);
    const radius = Math.min(RADIUS, size.height / 2, size.width / 2);
    const besideArea = rect(size.width - EDGE - besideWidth, 0, besideWidth, head.height);
    const left = textStart(bubble);
    const end = besideWidth > 0 ? besideArea.x - 4 : size.width;
    const track = rect(left, 0, Math.max(0, end - left), head.height);
    const isIconAlone = !name && !details && !rule && !level && beside.length === 0;
    const iconCell = { ...head, width: isIconAlone ? size.width : Math.min(left, size.width) };
    const iconTap = centred(iconCell, Math.min(48, iconCell.width), Math.min(48, head.height));
    return [
      ...(ground ? [box(whole(size), { fill: ground, radius })] : []),
      ...(level ? levelFill(whole(size), track, level, radius) : []),
      ...controlArea(whole(size), bubble.body, radius),
      ...(icon && !rule ? [box(centred(iconCell, DISC), { fill: theme.card, radius: DISC / 2 })] : []),
      ...(icon
        ? [
            ...tileIcon(centred(iconCell, TILE_ICON_SIZE), icon),
            ...controlArea(iconTap, bubble.iconControl, 24),
          ]
        : []),
      ...words({ ...track, width: track.width - (besideWidth > 0 || rule ? 0 : 12) }),
      ...(level ? levelZones(track, level, theme) : []),
      ...flowLine(besideArea, beside, { gap: ITEM_GAP }),
      ...lines.map((line, at) =>
        placed(line, EDGE, head.height - (hasHead ? 3 : head.height / 2 - 2) + at * LINE_HEIGHT),
      ),
    ];
  }

  function words(area: Rect): SceneNode[] {
    if (area.width < 12) return [];
    const color = theme.text;
    if (rule) {
      const start = name ? textWidthOf(bubble) + 16 : 0;
      const line = rect(area.x + start, area.height / 2 - 3, area.width - start - 8, 6);
      return [
        ...(name ? [text(area, name, { ...TITLE, color })] : []),
        ...(line.width > 12 ? [box(line, { fill: rule, radius: 3 })] : []),
      ];
    }
    const shown = [
      { content: name, font: NAME },
      { content: details, font: DETAILS },
    ].filter((line) => line.content);
    const top = area.height / 2 - shown.length * 9;
    return shown.map(({ content = '', font }, at) =>
      text({ ...area, y: top + at * 18, height: 18 }, content, { ...font, color }),
    );
  }

  const configuredLines = bubble.bottom.filter((row) => row.items.length > 0).length;
  return {
    grid: { min_rows: configuredLines > 0 ? (headHeight + configuredLines * LINE_HEIGHT + 8) / 64 : 0.8 },
    masonrySize: 1 + configuredLines,
    leastWidth: Math.min(140, reserved),
    keepWithNext: Boolean(rule),
    height: (width) =>
      Math.max(rows * 64 - 8, headHeight + arrange(bubble, width, reserved).lines.length * LINE_HEIGHT),
    draw,
  };
}
