import { icon } from '@/scene/icon';
import { inEachMode } from '@/scene/modes';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box } from '@/scene/shapes';
import type { Button, ControlLook } from '../model';
import { buttonTap, inkOf } from './style';

/** An outlined circle, as stands beside a dial. */
export function roundButton(square: Rect, button: Button, look: ControlLook): SceneNode[] {
  const ink = inkOf(look, button);
  const { text, secondaryText } = look.theme;
  const border = inEachMode([ink, text], (hex, plain) => (hex === plain ? secondaryText : hex));
  const radius = square.width / 2;
  return [
    box(square, { border, radius }),
    ...(button.icon ? [icon(square, button.icon, ink)] : []),
    ...buttonTap(square, { ...look, radius }, button),
  ];
}
