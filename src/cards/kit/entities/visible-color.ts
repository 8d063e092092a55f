import { remembered } from '@/remembered';
import { contrast } from '@/scene/color';
import { mixed } from '@/scene/mix';
import { inEachMode } from '@/scene/modes';
import type { Color, Hex } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

/** The frontend's palest colour, that of a white light, has little more than this on white, and is kept. */
const LEAST_CONTRAST = 1.28;
/** Home Assistant's orange has little more than this on white, and is kept. */
export const FIGURE_CONTRAST = 2;
const SHARES = [0.1, 0.2, 0.3, 0.4];

/** Most cards of a view share a few colours, but a lamp can take millions. */
const MOST_KEPT = 200;
const known = new Map<string, Hex>();

/** A colour picked for one look, such as white for the dark one, is shaded until it shows on this one's cards. */
export function visibleColor(theme: Theme, color: Color, least: number = LEAST_CONTRAST): Color {
  if (known.size > MOST_KEPT) known.clear();
  return inEachMode([color, theme.card, theme.text], (hex, card, text) =>
    remembered(known, card + text + hex + least, () => shaded(hex, card, text, least)),
  );
}

function shaded(color: Hex, card: Hex, text: Hex, least: number): Hex {
  const shows = (each: Hex): boolean => contrast(each, card) >= least;
  return shows(color) ? color : (SHARES.map((share) => mixed(color, text, share)).find(shows) ?? text);
}
