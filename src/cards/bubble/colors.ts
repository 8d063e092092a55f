import { isActive } from '@/entities/active';
import { lightColor, namedColor } from '@/entities/color';
import { isNumeric } from '@/entities/quantity';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import { scaleLinear } from '@/libraries/d3';
import { parseColor } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

const USUAL_ACCENT = '#0091ff';
const WHITE_LIGHT = '#ffb86b';

export function groundColor({ variables, dark }: Theme): Color {
  return (
    variables['bubble-main-background-color'] ??
    variables['secondary-background-color'] ??
    (dark ? '#282828' : '#e9e9e9')
  );
}

export function accentColor({ variables }: Theme): Color {
  return variables['bubble-accent-color'] ?? USUAL_ACCENT;
}

/** Pale enough, or dark enough, for the theme's text to be read on it. */
export function washed(theme: Theme, color: Color): Color {
  // Blended as a browser does, in RGB. The scene's own mix turns a pale blue violet.
  return parseColor(scaleLinear([groundColor(theme), color])(theme.dark ? 0.4 : 0.45)) ?? color;
}

/** A sensor that holds words is neither on nor off, and a locked lock is lit as an unlocked one is. */
export function isLit(entity: EntityState): boolean {
  if (isNumeric(entity.state)) return Number(entity.state) !== 0;
  if (/^(sensor|weather|scene|(input_)?(button|select|text|datetime))$/.test(domainOf(entity.entityId)))
    return false;
  return entity.state === 'locked' || (isActive(entity) && !['idle', 'paused'].includes(entity.state));
}

export function litColor(theme: Theme, entity: EntityState, usesAccent?: boolean): Color {
  if (['unlocked', 'error'].includes(entity.state)) return namedColor(theme, 'red') ?? theme.error;
  const ofMode =
    domainOf(entity.entityId) === 'climate' && namedColor(theme, `state-climate-${entity.state}`);
  if (ofMode) return ofMode;
  if (usesAccent || domainOf(entity.entityId) !== 'light') return accentColor(theme);
  const own = lightColor(entity);
  const isGrey = own && /^#(..)\1\1$/.test(own);
  return own && !isGrey ? own : WHITE_LIGHT;
}
