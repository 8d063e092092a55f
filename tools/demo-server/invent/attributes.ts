import { describeEntity } from '@/demo/devices/describe';
import { bestMatch } from '@/demo/devices/kind';
import type { EntitySpec } from '@/demo/model/entity-spec';
import { domainOf, nameOf, slugOf } from '@/demo/model/names';
import { ICONS } from '@/demo/resources/icons';
import type { Shape } from './shapes';

type ValueAt = (time: number) => unknown;

const FIXED: [RegExp, unknown][] = [
  [/_(icon)_/, 'mdi:home'],
  [/picture|image|_url_|thumbnail|logo/, '/local/picture.png'],
  [/^_(is|has)_|enabled|active/, true],
  [/_(list|items|members|entries|events|data|options|forecast|alerts)_$/, []],
];
const WORDY = /name|title|message|description|summary|text|label/;

/** These change how an entity is treated, so an entity that has none is left so. */
const MEANINGFUL = ['device_class', 'state_class', 'unit_of_measurement', 'entity_id', 'friendly_name'];

/** A plausible value for an attribute, at a time. */
export function inventAttribute(
  { id, attributes }: EntitySpec,
  name: string,
  shape: Shape,
): ValueAt | undefined {
  const icons = ICONS[domainOf(id)];
  const usualIcon = (icons?.[String(attributes?.device_class)] ?? icons?._)?.default;
  // Every card that shows the entity takes this icon.
  if (name === 'icon' && usualIcon) return () => usualIcon;
  return MEANINGFUL.includes(name) ? undefined : inventValue(name, shape);
}

/** A single value is what a sensor of that name would report. */
function inventValue(name: string, shape: Shape): ValueAt {
  if (typeof shape === 'object' && 'items' in shape) {
    const item = inventValue(`${name} name`, shape.items);
    return (time) => [item(time)];
  }
  if (typeof shape === 'object') {
    const fields = Object.entries(shape.fields).map(([key, each]) => [key, inventValue(key, each)] as const);
    return (time) => Object.fromEntries(fields.map(([key, valueAt]) => [key, valueAt(time)]));
  }
  const slug = slugOf(name);
  const fixed = bestMatch(`_${slug}_`, FIXED) ?? (WORDY.test(slug) ? nameOf(slug) : undefined);
  if (fixed !== undefined) return () => fixed;
  const { state } = describeEntity(`sensor.${slug}`);
  return (time) => {
    const value = typeof state === 'string' ? state : state(time);
    return shape === 'text' || Number.isNaN(Number(value)) ? value : Number(value);
  };
}
