import { remembered } from '@/remembered';
import { contrast, mixed } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

/** The frontend's palest colour, that of a white light, has little more than this on white, and is kept. */
const LEAST_CONTRAST = 1.28;
const SHARES = [0.1, 0.2, 0.3];

/** Most cards of a view share a few colours, but a lamp can take millions. */
const MOST_KEPT = 200;
const known = new Map<string, Color>();

/** A colour picked for one look, such as white for the dark one, is shaded until it shows on this one's cards. */
export function visibleColor(theme: Theme, color: Color): Color {
  if (known.size > MOST_KEPT) known.clear();
  return remembered(known, theme.card + theme.text + color, () => shaded(theme, color));
}

function shaded({ card, text }: Theme, color: Color): Color {
  const shows = (each: Color): boolean => contrast(each, card) >= LEAST_CONTRAST;
  return shows(color) ? color : (SHARES.map((share) => mixed(color, text, share)).find(shows) ?? text);
}
