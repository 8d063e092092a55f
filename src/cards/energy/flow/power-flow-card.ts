import { namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import { sumBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { seriesColor } from '@/scene/chart/paint';
import { defineCard, type CardContext, type CardKind } from '../../card';
import { entityField, flagField, listField, numberField, optional, rawField, textField } from '../../fields';
import { missingEntityCard } from '../../parts/notice';
import { flowsOf, SUPPLIERS } from '../model/flows';
import { numberOf, unitOf, wattsOf } from '../model/rates';
import type { Diagram } from './diagram';
import { circuitDiagram, flowCard } from './flow-card';

const split = v.object({ consumption: textField, production: textField });
const sensors = v.union([entityField, split]);
const described = v.object({
  entity: optional(sensors),
  name: textField,
  icon: textField,
  color: rawField,
  invert_state: flagField,
  state_of_charge: textField,
  display_zero: flagField,
  display_zero_tolerance: numberField,
  override_state: flagField,
  subtract_individual: flagField,
});
type Part = Partial<v.InferOutput<typeof described>>;

/** The original power-flow-card names a part's sensors where the plus card describes it. */
const part: v.Schema<Part> = v.union([
  v.mapped(
    v.union([
      entityField,
      v.pipe(
        split,
        v.check((each) => Boolean(each.consumption ?? each.production)),
      ),
    ]),
    (entity) => ({ entity }),
  ),
  described,
]);

const schema = v.object({
  title: textField,
  dashboard_link: textField,
  watt_threshold: numberField,
  w_decimals: numberField,
  kw_decimals: numberField,
  inverted_entities: listField(v.string()),
  entities: v.object({
    grid: optional(part),
    solar: optional(part),
    battery: optional(part),
    battery_charge: textField,
    home: optional(part),
    individual: listField(part),
    individual1: optional(part),
    individual2: optional(part),
  }),
});

function sensorsOf({ entity }: Part = {}): string[] {
  return typeof entity === 'object'
    ? Object.values(entity).flatMap((id) => id ?? [])
    : entity
      ? [entity]
      : [];
}

/** Watts towards the home, and away from it. */
function readings(context: CardContext, given: Part | undefined, inverted: boolean): [number, number] {
  const { entity, invert_state = inverted, display_zero_tolerance: tolerance = 0 } = given ?? {};
  const watts = (id: string | undefined): number => (id && wattsOf(context, id)) || 0;
  const counted = (amount: number): number => (amount > tolerance ? amount : 0);
  if (typeof entity === 'object')
    return [counted(watts(entity.consumption)), counted(watts(entity.production))];
  const signed = watts(entity) * (invert_state ? -1 : 1);
  return [counted(signed), counted(-signed)];
}

const drawOf = (context: CardContext, device: Part): number => Math.max(...readings(context, device, false));

/** The first two devices that draw power stand above and below the home. */
function addDevices(
  context: CardContext,
  diagram: Diagram,
  parts: Part[],
  wattText: (watts: number) => string,
): void {
  const devices = parts.flatMap((each) => {
    const entity = typeof each.entity === 'string' ? readEntity(context, each.entity) : undefined;
    const amount = drawOf(context, each);
    return entity && (amount > 0 || each.display_zero) ? [{ ...each, entity, amount }] : [];
  });
  (['aboveHome', 'belowHome'] as const).forEach((place, at) => {
    const device = devices[at];
    if (!device) return;
    const { entity, amount } = device;
    const color = namedColor(context.theme, device.color) ?? seriesColor(context.theme, 2 + 2 * at);
    const isPower = /^.?W$/.test(unitOf(context, entity.entityId));
    diagram.stations[place] = {
      name: entityName(context, entity, device.name),
      icon: entityIcon(context, entity, device.icon),
      color,
      lines: [{ text: isPower ? wattText(amount) : stateParts(context, entity).text }],
    };
    diagram.links.push({ from: 'home', to: place, color, amount });
  });
}

export const powerFlowCard: CardKind = defineCard(schema, (config, context) => {
  const { home, locale } = context;
  const { entities, watt_threshold: threshold = 0, w_decimals = 0, kw_decimals = 1 } = config;
  const present = SUPPLIERS.filter((type) => sensorsOf(entities[type]).length > 0);
  const needed = present.flatMap((type) => sensorsOf(entities[type]));
  const [missing] = needed.filter((entityId) => !home.state(entityId));
  if (missing) return missingEntityCard(context, missing);

  const read = (type: (typeof SUPPLIERS)[number] | 'home'): [number, number] =>
    readings(context, entities[type], config.inverted_entities?.join().includes(type) ?? false);
  const [grid, battery] = [read('grid'), read('battery')];
  const levelSensor = entities.battery?.state_of_charge ?? entities.battery_charge;
  const wattText = (watts: number): string =>
    watts >= threshold
      ? quantity(locale, numberText(locale, watts / 1000, kw_decimals), 'kW').text
      : quantity(locale, numberText(locale, watts, w_decimals), 'W').text;
  const { individual = [], individual1, individual2 } = entities;
  const devices = [...individual, individual1, individual2].flatMap((each) => each ?? []);
  const diagram = circuitDiagram(context, {
    present,
    exports: typeof entities.grid?.entity !== 'object' || Boolean(entities.grid.entity.production),
    batteryLevel: levelSensor ? numberOf(context, levelSensor) : undefined,
    amountText: wattText,
    shownApart: entities.home?.subtract_individual ? sumBy(devices, (each) => drawOf(context, each)) : 0,
    flows: flowsOf({
      given: { grid: grid[0], solar: read('solar')[0], battery: battery[0] },
      taken: { grid: grid[1], battery: battery[1] },
      used: entities.home?.override_state ? read('home')[0] : undefined,
    }),
  });
  for (const place of [...SUPPLIERS, 'home'] as const) {
    const station = diagram.stations[place];
    const { name = station?.name, icon = station?.icon } = entities[place] ?? {};
    if (station) Object.assign(station, { name, icon });
  }
  addDevices(context, diagram, devices, wattText);
  return flowCard(context, diagram, config.title, config.dashboard_link);
});
