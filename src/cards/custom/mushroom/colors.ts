import { namedColor } from '@/entities/color';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

/** The frontend's `disabled` is too faint on a dark card to be read at a glance. */
export function inactiveColor(theme: Theme): Color {
  return namedColor(theme, 'state-inactive') ?? theme.secondaryText;
}

/** Beside the frontend's colours, Mushroom takes `r, g, b` and `rgb(var(--rgb-name))`. */
export function mushroomColor(theme: Theme, value: unknown): Color | undefined {
  if (typeof value !== 'string') return namedColor(theme, value);
  const name = /--(?:mush-)?rgb-([\w-]+)/.exec(value)?.[1] ?? value.trim();
  if (name === 'disabled') return inactiveColor(theme);
  return namedColor(theme, /^\d+\s*,/.test(name) ? `rgb(${name})` : name);
}
