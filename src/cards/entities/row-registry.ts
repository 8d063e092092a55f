import { lookUp } from '@/entities/lookup';
import { domainOf } from '@/home-assistant/entity';
import { timerBarRow } from '../timer-bar/timer-bar-row';
import { foldEntityRow } from './custom/fold-entity-row';
import { multipleEntityRow } from './custom/multiple-entity-row';
import { paperButtonsRow } from './custom/paper-buttons-row';
import { sliderEntityRow } from './custom/slider-entity-row';
import { templateEntityRow } from './custom/template-entity-row';
import { entityRowKind, type ContentOf } from './entity-row';
import type { RowKind } from './row';
import * as devices from './rows/devices';
import * as readings from './rows/readings';
import * as special from './rows/special';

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

/** Each is behind a function, so that its code is evaluated only when a card uses it. */
const CUSTOM_KINDS: Record<string, () => RowKind> = {
  'custom:fold-entity-row': () => foldEntityRow,
  'custom:multiple-entity-row': () => multipleEntityRow,
  'custom:paper-buttons-row': () => paperButtonsRow,
  'custom:slider-entity-row': () => sliderEntityRow,
  'custom:template-entity-row': () => templateEntityRow,
  'custom:timer-bar-card': () => timerBarRow,
};

export function rowKind(type: string): RowKind | undefined {
  return lookUp(KINDS, type) ?? lookUp(CUSTOM_KINDS, type)?.();
}

export function rowTypes(): string[] {
  return Object.keys({ ...KINDS, ...CUSTOM_KINDS });
}

/** The type of row that an entity gets where the config names none. */
export function usualRowType(entityId: string): string {
  const domain = domainOf(entityId);
  if (SWITCHED_DOMAINS.includes(domain)) return 'toggle-entity';
  const name = domain === 'water_heater' ? 'climate' : domain.replace(/_/g, '-');
  return `${lookUp(ENTITY_ROWS, name) ? name : 'simple'}-entity`;
}
