import type { CardContext } from '@/cards/core/card';
import type { RowKind } from '@/cards/core/row';
import { domainOf } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import * as devices from './devices';
import { entityRowKind, type ContentOf } from './entity-row';
import * as readings from './readings';
import * as special from './special';

/** A config names these with `-entity` added. Most are named after the domain that gets them by default. */
const ENTITY_ROWS: Record<string, ContentOf> = {
  button: devices.pressRow,
  climate: readings.climateRow,
  cover: devices.coverRow,
  date: readings.dateTimeRow,
  datetime: readings.dateTimeRow,
  event: readings.eventRow,
  fan: devices.fanRow,
  group: devices.groupRow,
  humidifier: readings.humidifierRow,
  'input-button': devices.pressRow,
  'input-datetime': readings.dateTimeRow,
  'input-number': devices.numberRow,
  'input-select': devices.selectRow,
  'input-text': readings.textValueRow,
  lock: devices.lockRow,
  'media-player': devices.mediaPlayerRow,
  number: devices.numberRow,
  scene: devices.sceneRow,
  script: devices.scriptRow,
  select: devices.selectRow,
  sensor: readings.stateRow,
  simple: readings.stateRow,
  text: readings.textValueRow,
  time: readings.dateTimeRow,
  timer: readings.progressRow,
  toggle: devices.toggleRow,
  update: readings.progressRow,
  valve: devices.toggleRow,
  weather: readings.weatherRow,
};

const SWITCHED_DOMAINS = 'alert automation input_boolean light remote siren switch vacuum'.split(' ');

const KINDS: Record<string, RowKind> = {
  ...Object.fromEntries(
    Object.entries(ENTITY_ROWS).map(([name, contentOf]) => [`${name}-entity`, entityRowKind(contentOf)]),
  ),
  attribute: special.attributeRow,
  button: special.buttonRow,
  buttons: special.buttonsRow,
  'call-service': special.callServiceRow,
  'perform-action': special.callServiceRow,
  cast: special.castRow,
  conditional: special.conditionalRow,
  divider: special.dividerRow,
  section: special.sectionRow,
  text: special.textRow,
  weblink: special.weblinkRow,
};

export function rowKind(type: string, context: CardContext): RowKind | undefined {
  return lookUp(KINDS, type) ?? context.customRow(type);
}

export function builtInRowTypes(): string[] {
  return Object.keys(KINDS);
}

/** The type of row that an entity gets where the config names none. */
export function usualRowType(entityId: string): string {
  const domain = domainOf(entityId);
  if (SWITCHED_DOMAINS.includes(domain)) return 'toggle-entity';
  const name = domain === 'water_heater' ? 'climate' : domain.replace(/_/g, '-');
  return `${lookUp(ENTITY_ROWS, name) ? name : 'simple'}-entity`;
}
