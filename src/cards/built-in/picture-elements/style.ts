import { namedColor } from '@/entities/color';
import type { Color, FontWeight, Rect, Size } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

/** The part of an element's CSS that can be read as plain values. */
export interface ElementStyle {
  isHidden: boolean;
  color?: Color;
  iconColor?: Color;
  background?: Color;
  /** In dp, and like all sizes here already scaled by the element's transform. */
  fontSize: number;
  fontWeight: FontWeight;
  iconSize: number;
  scale: number;
  width?: number;
  height?: number;
  /** Where an element of this size lies on the picture. */
  place(size: Size): Rect;
}

const FONT_SIZE = 14;
const ICON_SIZE = 24;

/** A CSS length, where `full` is what 100% would be. */
function length(value: unknown, full: number): number | undefined {
  const [, amount, unit] = /^(-?\d*\.?\d+)(%|px|r?em)?$/.exec(String(value).trim()) ?? [];
  if (amount === undefined) return undefined;
  return Number(amount) * (unit === '%' ? full / 100 : unit?.endsWith('em') ? FONT_SIZE : 1);
}

export function readStyle(css: Record<string, unknown>, stage: Size, theme: Theme): ElementStyle {
  const transform = String(css.transform ?? 'translate(-50%, -50%)');
  const argumentsOf = (name: string): string[] =>
    new RegExp(`${name}\\(([^)]*)\\)`).exec(transform)?.[1]?.split(',') ?? [];
  const scale = Math.min(8, Math.abs(length(argumentsOf('scale')[0], 1) ?? 1));
  const [shiftX = argumentsOf('translateX')[0], shiftY = argumentsOf('translateY')[0]] =
    argumentsOf('translate');
  const scaled = (value: number | undefined): number | undefined => value && value * scale;

  /** CSS places the unscaled box, shifts it, and then scales it about its middle. */
  function start(near: unknown, far: unknown, shift: unknown, full: number, side: number): number {
    const unscaled = side / scale;
    const fromFar = length(far, full);
    const edge = length(near, full) ?? (fromFar === undefined ? 0 : full - fromFar - unscaled);
    return edge + (length(shift, unscaled) ?? 0) + (unscaled - side) / 2;
  }

  return {
    isHidden:
      css.display === 'none' || css.visibility === 'hidden' || length(css.opacity, 1) === 0 || scale === 0,
    color: namedColor(theme, css.color),
    iconColor: namedColor(theme, css['--state-icon-color'] ?? css['--paper-item-icon-color']),
    background: namedColor(theme, css['background-color'] ?? css.background),
    fontSize: scale * (length(css['font-size'], FONT_SIZE) ?? FONT_SIZE),
    fontWeight: /bold|[6-9]00/.test(String(css['font-weight'])) ? 700 : 400,
    iconSize: scale * (length(css['--mdc-icon-size'], ICON_SIZE) ?? ICON_SIZE),
    scale,
    width: scaled(length(css.width, stage.width)),
    height: scaled(length(css.height, stage.height)),
    place: ({ width, height }) => ({
      x: start(css.left, css.right, shiftX, stage.width, width),
      y: start(css.top, css.bottom, shiftY, stage.height, height),
      width,
      height,
    }),
  };
}
