import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import {
  entityField,
  flagField,
  listField,
  numberField,
  optional,
  rawField,
  textField,
} from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { clamp, sumBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { seriesColor } from '@/scene/chart/paint';
import type { Supplier } from '@/snapshot/resources/energy';
import { stateWith } from '../../entities/own-number';
import { renderedText } from '../../templates/template';
import { missingEntityCard } from '../../text/notice';
import { roundedText } from '../amounts';
import { flowsOf, SUPPLIERS } from '../model/flows';
import { numberOf, unitOf, WATTS, wattsOf } from '../model/rates';
import type { Diagram } from './diagram';
import { circuitDiagram, flowCard } from './flow-card';
import type { StationLine } from './station';

const split = v.object({ consumption: textField, production: textField });
const sensors = v.union([entityField, split]);
const worded = { unit_of_measurement: textField, decimals: numberField };
const zero = { display_zero: flagField, display_zero_tolerance: numberField };
const described = v.object({
  ...worded,
  ...zero,
  entity: optional(sensors),
  name: rawField,
  use_metadata: flagField,
  icon: textField,
  color: rawField,
  invert_state: flagField,
  state_of_charge: textField,
  show_state_of_charge: flagField,
  state_of_charge_decimals: numberField,
  display_state: textField,
  display_zero_state: flagField,
  visibility: rawField,
  power_outage: optional(v.object({ entity: textField, state_alert: textField })),
  secondary_info: optional(
    v.object({ ...worded, ...zero, entity: textField, template: textField, icon: textField }),
  ),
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
  dashboard_link_label: textField,
  keep_trailing_zeros: flagField,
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

const isKnown = (context: CardContext, given: Part | undefined): boolean =>
  sensorsOf(given).every((id) => numberOf(context, id) !== undefined);

const drawOf = (context: CardContext, device: Part): number => Math.max(...readings(context, device, false));

type Config = v.InferOutput<typeof schema>;

function powerText({ locale }: CardContext, config: Config, watts: number, own: Part = {}): string {
  const unit = own.unit_of_measurement || (Math.abs(watts) >= (config.watt_threshold ?? 0) ? 'kW' : 'W');
  const amount = watts / (lookUp(WATTS, unit) ?? 1);
  const usual = unit === 'kW' ? (config.kw_decimals ?? 1) : (config.w_decimals ?? 0);
  const digits = Math.min(10, Math.max(0, Math.trunc(own.decimals ?? usual)));
  return config.keep_trailing_zeros
    ? quantity(locale, numberText(locale, amount, digits), unit).text
    : roundedText(locale, amount, unit, digits);
}

function secondaryLines(
  context: CardContext,
  config: Config,
  { secondary_info: info }: Part = {},
): StationLine[] {
  if (info?.template) return [{ text: renderedText(context, info.template) ?? '…' }];
  const entity = info?.entity && readEntity(context, info.entity);
  if (!info || !entity) return [];
  const { icon, unit_of_measurement: unit, decimals } = info;
  const number = numberOf(context, entity.entityId);
  const isZero = number !== undefined && Math.abs(number) <= (info.display_zero_tolerance ?? 0);
  if (isZero && !info.display_zero) return [];
  const isPower = number !== undefined && !unit && unitOf(context, entity.entityId) === 'W';
  return [
    {
      icon,
      text: isPower
        ? powerText(context, config, number, info)
        : stateWith(context, entity, { unit, decimals }),
    },
  ];
}

/** A station's own lines, which are those of what it takes and gives, or of its one amount. */
function shownLines(lines: StationLine[], [gives, takes]: [number, number], own: Part = {}): StationLine[] {
  if (gives + takes === 0 && (own.display_zero_state === false || own.display_state === 'one_way_no_zero'))
    return [];
  const isOneWay = lines.length === 2 && own.display_state?.startsWith('one_way');
  return isOneWay ? lines.filter((_, at) => (at === 0) === takes > gives) : lines;
}

/** The first two devices stand above and below the home. */
function addDevices(context: CardContext, config: Config, diagram: Diagram, devices: Part[]): void {
  (['aboveHome', 'belowHome'] as const).forEach((place, at) => {
    const device = devices[at];
    const entity = typeof device?.entity === 'string' && readEntity(context, device.entity);
    if (!device || !entity) return;
    const amount = drawOf(context, device);
    const color = namedColor(context.theme, device.color) ?? seriesColor(context.theme, 2 + 2 * at);
    const isPower = lookUp(WATTS, unitOf(context, entity.entityId)) && isKnown(context, device);
    const own = { unit: device.unit_of_measurement, decimals: device.decimals };
    const text = isPower ? powerText(context, config, amount, device) : stateWith(context, entity, own);
    diagram.stations[place] = {
      name: entityName(context, entity, device.name),
      icon: entityIcon(context, entity, device.icon),
      color,
      lines: [
        ...secondaryLines(context, config, device),
        ...(isPower ? shownLines([{ text }], [amount, 0], device) : [{ text }]),
      ],
    };
    diagram.links.push({ from: 'home', to: place, color, amount });
  });
}

/** The diagram of power-flow-card, power-flow-card-plus and power-wheel-card. */
export const powerDiagram: CardKind = defineCard(schema, (config, context) => {
  const { home } = context;
  const { entities } = config;
  const { individual = [], battery: storage, home: house } = entities;
  const sources = SUPPLIERS.filter((type) => sensorsOf(entities[type]).length > 0);
  const needed = sources.flatMap((type) => sensorsOf(entities[type]));
  const { entity: outage, state_alert: alert = 'on' } = entities.grid?.power_outage ?? {};
  // The plus card adds up sensors that are joined by bars, and draws another diagram during an outage.
  const isSum = [...needed, ...individual.flatMap(sensorsOf)].some((id) => id.includes('|'));
  if (isSum || (outage && home.state(outage)?.state === alert)) throw new LeftToServer();
  const [missing] = needed.filter((entityId) => !home.state(entityId));
  if (missing) return missingEntityCard(context, missing);

  const read = (type: Supplier | 'home'): [number, number] =>
    readings(context, entities[type], config.inverted_entities?.join().includes(type) ?? false);
  const unknown = sources.filter((type) => !isKnown(context, entities[type]));
  const isIdle = (type: Supplier): boolean => !unknown.includes(type) && Math.max(...read(type)) === 0;
  const [grid, battery] = [read('grid'), read('battery')];
  const levelSensor =
    storage?.show_state_of_charge !== false && (storage?.state_of_charge ?? entities.battery_charge);
  const devices = individual.filter(
    (each) => (each.display_zero || drawOf(context, each) > 0) && conditionsMet(each.visibility, context),
  );
  const isMetered = Boolean(house?.override_state && house.entity && isKnown(context, house));
  const diagram = circuitDiagram(context, {
    present: sources.filter((type) => entities[type]?.display_zero !== false || !isIdle(type)),
    unknown,
    isMetered,
    exports: typeof entities.grid?.entity !== 'object' || Boolean(entities.grid.entity.production),
    batteryLevel: levelSensor ? numberOf(context, levelSensor) : undefined,
    levelDecimals: clamp(storage?.state_of_charge_decimals ?? 0, 0, 10),
    amountText: (watts, place) => powerText(context, config, watts, entities[place]),
    shownApart: house?.subtract_individual ? sumBy(devices, (each) => drawOf(context, each)) : 0,
    flows: flowsOf({
      given: { grid: grid[0], solar: read('solar')[0], battery: battery[0] },
      taken: { grid: grid[1], battery: battery[1] },
      used: isMetered ? Math.max(...read('home')) : undefined,
    }),
  });
  for (const place of [...SUPPLIERS, 'home'] as const) {
    const [station, own = {}] = [diagram.stations[place], entities[place]];
    if (!station) continue;
    const entity = readEntity(context, sensorsOf(own)[0] ?? '');
    const name = entity && (own.name || own.use_metadata) ? entityName(context, entity, own.name) : own.name;
    const icon = entity && own.use_metadata ? entityIcon(context, entity, own.icon) : own.icon;
    const isPlain = place === 'home' || unknown.includes(place);
    const lines = isPlain ? station.lines : shownLines(station.lines, read(place), own);
    diagram.stations[place] = {
      ...station,
      name: typeof name === 'string' ? name : station.name,
      icon: icon ?? station.icon,
      lines: [...secondaryLines(context, config, own), ...lines],
    };
  }
  addDevices(context, config, diagram, devices);
  return flowCard(context, diagram, config.title, config.dashboard_link, config.dashboard_link_label);
});
