import type { Block } from '@/cards/core/row';
import type { Control } from '@/entities/actions';
import { faded } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import { box, centred, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { iconLabel } from './icon-label';

/** The pill is drawn lower than this, which is the height that takes the tap. */
const HEIGHT = 40;
const SIDE_PADDING = 12;

export interface Pill {
  label?: string;
  icon?: string;
  iconColor?: Color;
  /** Text alone, on a tint, on solid colour, or on grey. */
  look: 'plain' | 'tinted' | 'solid' | 'chip';
  /** The theme's primary colour unless it is given. */
  color?: Color;
  large?: boolean;
  /** Without one the pill is greyed out. */
  control: Control | undefined;
}

/** A rounded button, as wide as its words up to a limit. */
export function pill(theme: Theme, parts: Pill, mostWidth: number): Block {
  const { look, control, color = theme.primary } = parts;
  const [fill, ink] = {
    plain: [undefined, color],
    tinted: [faded(color, 0.15), color],
    solid: [color, '#ffffff'],
    chip: [theme.control, theme.text],
  }[look] as [Color | undefined, Color];
  const face = iconLabel({
    ...parts,
    iconSize: 20,
    gap: 6,
    style: { size: 14, minSize: 12, weight: 500, color: control ? ink : theme.disabledText },
  });
  const width = Math.min(mostWidth, face.width + 2 * SIDE_PADDING);
  const area = rect(0, 0, width, HEIGHT);
  const ground = centred(area, width, parts.large ? HEIGHT : 32);
  return {
    ...area,
    nodes: [
      ...(fill ? [box(ground, { fill: control ? fill : theme.control, radius: ground.height / 2 })] : []),
      ...face.draw(centred(area, Math.min(face.width, width - SIDE_PADDING), HEIGHT)),
      ...controlArea(area, control, HEIGHT / 2),
    ],
  };
}
