import { contrast, opacityOf } from '@/scene/color';
import { textWidth } from '@/scene/measure';
import { inBothModes } from '@/scene/modes';
import type { Color, Hex, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, inset, rect } from '@/scene/shapes';
import { LEAST_CONTRAST, laidOver } from '@/scene/server-theme';
import type { Theme } from '@/scene/theme';
import { holdsMiddleOf, shownNodes, type Shown } from './shown';

const PLATE_HEIGHT = 24;
const SIDE_PADDING = 6;
/** Plates that are closer than this on a line become one. */
const JOINED_WITHIN = 14;
const ALIGNMENT = { left: 0, center: 0.5, right: 1 };

/**
 * Solid plates for the words and icons that stand directly on a see-through ground. Any wallpaper may
 * lie behind it, so they are drawn unless the text could be read on black and on white alike.
 */
export function platesBehind(nodes: SceneNode[], canvas: Rect, ground: Color, theme: Theme): SceneNode[] {
  const isLegible = (ink: Hex, hex: Hex): boolean =>
    ['#000000', '#ffffff'].every((wallpaper) => contrast(ink, laidOver(hex, wallpaper)) >= LEAST_CONTRAST);
  if (inBothModes(theme, [theme.secondaryText, ground], isLegible)) return [];

  const shown = shownNodes(nodes, canvas);
  const solids = shown.filter(
    ({ node }) => node.kind === 'image' || (node.kind === 'box' && isOpaque(node.fill, theme)),
  );
  const inks = shown.flatMap(inkOf).filter((ink) => !solids.some(({ area }) => holdsMiddleOf(area, ink)));
  const plates: Rect[] = [];
  for (const ink of inks.sort((one, other) => one.x - other.x)) {
    const plate = inset(centred(ink, ink.width, Math.max(PLATE_HEIGHT, ink.height)), -SIDE_PADDING, 0);
    const earlier = plates.find(
      (each) =>
        Math.abs(middleOf(each) - middleOf(plate)) < 4 && plate.x < each.x + each.width + JOINED_WITHIN,
    );
    if (earlier) earlier.width = Math.max(earlier.width, plate.x + plate.width - earlier.x);
    else plates.push(plate);
  }
  return plates.map((plate) => box(plate, { fill: theme.background, radius: PLATE_HEIGHT / 2 }));
}

const middleOf = (area: Rect): number => area.y + area.height / 2;

function isOpaque(fill: Color | undefined, theme: Theme): boolean {
  return fill !== undefined && inBothModes(theme, [fill], (hex) => opacityOf(hex) === 1);
}

function inkOf({ node, area }: Shown): Rect[] {
  if (node.kind === 'icon') return [area];
  if (node.kind !== 'text' || !node.text) return [];
  const width = textWidth(node.text, node);
  const height = node.size * 1.4;
  return [
    rect(area.x + (area.width - width) * ALIGNMENT[node.align], middleOf(area) - height / 2, width, height),
  ];
}
