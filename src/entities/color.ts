import { colord } from 'colord';
import { domainOf, textListAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { parseColor } from '@/scene/css-color';
import { TwoTone } from '@/scene/modes';
import type { Color, Hex } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';
import { isActive } from './active';
import { deviceClassOf } from './domains';
import type { Environment } from './environment';
import { paletteColor } from './palette';
import { isNumeric } from './quantity';

const COLORED_DOMAINS = new Set([
  'alarm_control_panel',
  'alert',
  'automation',
  'binary_sensor',
  'calendar',
  'camera',
  'climate',
  'cover',
  'device_tracker',
  'fan',
  'group',
  'humidifier',
  'input_boolean',
  'lawn_mower',
  'light',
  'lock',
  'media_player',
  'person',
  'plant',
  'remote',
  'schedule',
  'script',
  'siren',
  'sun',
  'switch',
  'timer',
  'update',
  'vacuum',
  'valve',
  'water_heater',
  'weather',
]);

/** A config's colour: one of Home Assistant's names, `var(--x)`, a CSS colour or `[r, g, b]`. */
export function namedColor(theme: Theme, name: unknown): Color | undefined {
  // Cards hand their own choice of colour to shared parts in place of the config's.
  if (name instanceof TwoTone) return name;
  if (isRgb(name)) return rgbColor(name);
  if (typeof name !== 'string') return undefined;
  const [, variable, fallback] = /^var\(\s*--([\w-]+)\s*(?:,(.*))?\)$/.exec(name.trim()) ?? [];
  if (!variable) return paletteColor(theme, name.trim()) ?? parseColor(name);
  return (
    lookUp(theme.variables, variable) ??
    paletteColor(theme, variable.replace(/-color$/, '')) ??
    namedColor(theme, fallback)
  );
}

/** Undefined for entities whose state has no colour, such as most sensors. */
export function stateColor(
  { theme }: Environment,
  entity: EntityState,
  state: string = entity.state,
): Color | undefined {
  return firstColor(theme, stateColorNames(entity, state));
}

/** A config's colour counts only while the entity is active. */
export function tileColor(env: Environment, entity: EntityState, configColor?: unknown): Color {
  const active = isActive(entity);
  const plain = paletteColor(env.theme, active ? 'state-icon' : 'state-inactive') ?? env.theme.secondaryText;
  const chosen = namedColor(env.theme, configColor);
  if (chosen) return active ? chosen : plain;
  // Where someone is shows in the colour of the icon's badge.
  if (['person', 'device_tracker'].includes(domainOf(entity.entityId))) return plain;
  return lightColor(entity) ?? stateColor(env, entity) ?? plain;
}

/** For an icon within a line of text, whose colour it keeps (undefined) unless the config asks. */
export function inlineIconColor(
  env: Environment,
  entity: EntityState,
  configColor: unknown,
): Color | undefined {
  if (configColor !== 'state') return isActive(entity) ? namedColor(env.theme, configColor) : undefined;
  const names = stateColorNames(entity, entity.state).filter((name) => name !== 'state-inactive');
  return lightColor(entity) ?? firstColor(env.theme, names);
}

/** A light's own colour, with white darkened and pale tints deepened so that they show on a card. */
export function lightColor({ entityId, attributes: { rgb_color: rgb } }: EntityState): Hex | undefined {
  if (domainOf(entityId) !== 'light' || !isRgb(rgb)) return undefined;
  const brightest = Math.max(...rgb);
  const saturation = brightest && (brightest - Math.min(...rgb)) / brightest;
  if (saturation >= 0.4) return rgbColor(rgb);
  if (saturation < 0.1) return rgbColor(rgb.map((channel) => 225 * (brightest ? channel / brightest : 1)));
  return rgbColor(rgb.map((channel) => brightest - ((brightest - channel) * 0.4) / saturation));
}

function isRgb(value: unknown): value is number[] {
  return Array.isArray(value) && value.length === 3 && value.every(Number.isFinite);
}

function rgbColor([r = 0, g = 0, b = 0]: number[]): Hex {
  return colord({ r, g, b }).toHex();
}

function firstColor(theme: Theme, names: string[]): Color | undefined {
  return names.map((name) => paletteColor(theme, name)).find(Boolean);
}

/** From the most specific to the most general. */
function stateColorNames(entity: EntityState, state: string): string[] {
  if (state === 'unavailable') return ['state-unavailable'];
  const domain = coloringDomain(entity);
  const deviceClass = deviceClassOf(entity);
  if (domain === 'sensor' && deviceClass === 'battery' && isNumeric(state)) {
    return [`state-sensor-battery-${Number(state) >= 70 ? 'high' : Number(state) >= 30 ? 'medium' : 'low'}`];
  }
  if (!COLORED_DOMAINS.has(domain)) return [];
  const slug = state.toLowerCase().replace(/[^a-z0-9]+/g, '_');
  const activity = isActive(entity, state) ? 'active' : 'inactive';
  return [
    ...(deviceClass ? [`state-${domain}-${deviceClass}-${slug}`] : []),
    `state-${domain}-${slug}`,
    `state-${domain}-${activity}`,
    `state-${activity}`,
  ];
}

/** A group whose members are all of one domain takes that domain's colours. */
function coloringDomain(entity: EntityState): string {
  const own = domainOf(entity.entityId);
  if (own !== 'group') return own;
  const [first, ...others] = new Set(textListAttribute(entity, 'entity_id').map(domainOf));
  return first && others.length === 0 && COLORED_DOMAINS.has(first) ? first : own;
}
