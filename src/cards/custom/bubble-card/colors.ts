import { isActive } from '@/entities/active';
import { lightColor, namedColor } from '@/entities/color';
import { isNumeric } from '@/entities/quantity';
import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import { scaleLinear } from '@/libraries/d3';
import { parseColor } from '@/scene/css-color';
import { inEachMode } from '@/scene/modes';
import type { Color } from '@/scene/nodes';
import { byMode, type Theme } from '@/scene/theme';

const USUAL_ACCENT = '#0091ff';
const WHITE_LIGHT = '#ffb86b';

export function groundColor(theme: Theme): Color {
  return (
    theme.variables['bubble-main-background-color'] ??
    theme.variables['secondary-background-color'] ??
    byMode(theme, '#e9e9e9', '#282828')
  );
}

export function accentColor({ variables }: Theme): Color {
  return variables['bubble-accent-color'] ?? USUAL_ACCENT;
}

/** Pale enough, or dark enough, for the theme's text to be read on it. */
export function washed(theme: Theme, color: Color): Color {
  // Blended as a browser does, in RGB. The scene's own mix turns a pale blue violet.
  const blend = (share: number): Color =>
    inEachMode(
      [groundColor(theme), color],
      (ground, hex) => parseColor(scaleLinear([ground, hex])(share)) ?? hex,
    );
  return byMode(theme, blend(0.45), blend(0.4));
}

const LIT_STATES = new Set(
  `active alarm auto available cleaning closing connected cool dry edgecut error fan_only heat heat_cool home
  locked mowing occupied on online open opening playing running starting true unlocked`.split(/\s+/),
);

/** Bubble goes by the state's word, whatever the domain, and lights any number but zero and any temperature. */
export function isLit(entity: EntityState): boolean {
  if (domainOf(entity.entityId) === 'water_heater') return isActive(entity);
  if (!isNumeric(entity.state)) return LIT_STATES.has(entity.state.toLowerCase());
  return Number(entity.state) !== 0 || !!textAttribute(entity, 'unit_of_measurement')?.includes('°');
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
