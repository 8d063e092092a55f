import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, isRecord, recordField, textField } from '@/cards/core/fields';
import { readingOf, type Reading } from '@/cards/custom/shared/readings';
import { commandRows, fanSpeeds, shortcutRows, vacuumTile } from '@/cards/custom/shared/vacuum-tile';
import type { ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

const UPSTREAM: Upstream = {
  project: 'benct/lovelace-xiaomi-vacuum-card',
  release: '4.5.0',
  options: { followed: 'entity name vendor state attributes buttons', style: 'image' },
};

/** By the card's names for its buttons. */
const USUAL_SERVICES = {
  start: 'start',
  pause: 'pause',
  stop: 'stop',
  locate: 'locate',
  return: 'return_to_base',
};

interface Vendor {
  /** What tells the hours that each wearing part has left. */
  parts?: Record<string, string>;
  toHours?: (value: number) => number;
  services?: Record<string, string>;
  /** It has a button to clean a spot, and none to stop. */
  spots?: boolean;
}

const SWITCHED = { start: 'vacuum.turn_on', pause: 'vacuum.stop', stop: 'vacuum.turn_off' };
const SLIM_PARTS = { side_brush: 'component_side_brush', filter: 'component_filter' };

/** Also for any vendor that the card does not know. */
const XIAOMI: Vendor = {
  parts: {
    main_brush: 'main_brush_left',
    side_brush: 'side_brush_left',
    filter: 'filter_left',
    sensor: 'sensor_dirty_left',
  },
  toHours: (seconds) => Math.floor(seconds / 3600),
};

const VENDORS: Record<string, Vendor> = {
  xiaomi_mi: {
    parts: {
      main_brush: 'main_brush_hours',
      side_brush: 'side_brush_hours',
      filter: 'hypa_hours',
      sensor: 'mop_hours',
    },
  },
  valetudo: {
    parts: { main_brush: 'mainBrush', side_brush: 'sideBrush', filter: 'filter', sensor: 'sensor' },
  },
  roomba: {},
  neato: {},
  robovac: { spots: true },
  ecovacs: { services: SWITCHED, spots: true },
  deebot: {
    services: SWITCHED,
    parts: { main_brush: 'component_main_brush', ...SLIM_PARTS },
    toHours: (value) => Math.round(value / 100),
  },
  deebot_slim: { services: SWITCHED, parts: SLIM_PARTS },
};

export const xiaomiVacuumCard = adapt(UPSTREAM, (config, context: CardContext) => {
  const vendor = lookUp(VENDORS, String(config.vendor)) ?? XIAOMI;
  const entity = v.parse(entityField, config.entity);
  const state = v.parse(recordField, config.state) ?? {};
  return subjectCard(context, { entity, name: config.name }, {}, (subject) =>
    vacuumTile(context, subject, {
      hidesName: config.name === false,
      hidesState: config.state === false || state.status === false,
      controls: [
        ...(config.buttons === false ? [] : toolbar(subject, vendor, v.parse(recordField, config.buttons))),
        config.state === false || state.mode === false ? undefined : fanSpeeds(subject),
      ],
      readings: [
        ...readingsOf(context, subject, state, {}),
        ...(config.attributes === false
          ? []
          : readingsOf(context, subject, v.parse(recordField, config.attributes), vendor)),
      ],
    }),
  );
});

function toolbar(subject: Subject, { services, spots = false }: Vendor, own: RawConfig = {}): ControlModel[] {
  const usual: Record<string, RawConfig> = {
    stop: { show: !spots },
    spot: { show: spots, icon: 'mdi:broom', service: 'vacuum.clean_spot' },
  };
  const actions: RawConfig = {};
  const shortcuts: Parameters<typeof shortcutRows>[1] = [];
  for (const key of new Set([...Object.keys(USUAL_SERVICES), 'spot', ...Object.keys(own)])) {
    const button: RawConfig = {
      service: lookUp(services, key),
      ...lookUp(usual, key),
      ...v.parse(recordField, own[key]),
    };
    const [service, name, icon] = [button.service, button.label, button.icon].map((each) =>
      v.parse(textField, each),
    );
    const service_data = button.service_data ?? { entity_id: subject.entity.entityId };
    const call = service ? { service, service_data, name, icon } : undefined;
    const isHidden = own[key] === false || button.show === false;
    const replaced = lookUp(USUAL_SERVICES, key);
    if (replaced) actions[replaced] = !isHidden && call;
    else if (call && !isHidden) shortcuts.push(call);
  }
  return [
    ...commandRows(subject, { ...actions, resume: actions.start }),
    ...shortcutRows(subject, shortcuts),
  ];
}

/** A key names a sensor of the vacuum's, or else one of its attributes. A part that has neither is left out. */
function readingsOf(
  context: CardContext,
  { entity }: Subject,
  own: RawConfig = {},
  { parts = {}, toHours }: Vendor,
): Reading[] {
  return Object.keys({ ...parts, ...own }).flatMap((part) => {
    const stat = own[part] ?? {};
    if (!isRecord(stat)) return [];
    const wears = lookUp(parts, part);
    const key = v.parse(textField, stat.key) ?? wears;
    const sensor = `${entity.entityId.replace(/^vacuum\./, 'sensor.')}_${key}`;
    const hasSensor = key && isEntityId(sensor) && context.home.state(sensor);
    if (!key || !(hasSensor || stat.key || key in entity.attributes)) return [];
    // A sensor that already counts hours would come to none, were they taken for seconds.
    const countsHours = hasSensor && hasSensor.attributes.unit_of_measurement === 'h';
    const reading = {
      ...(hasSensor ? { entity: sensor } : { attribute: key }),
      name: v.parse(textField, stat.label)?.replace(/:\s*$/, ''),
      unit: v.parse(textField, stat.unit)?.trim() ?? (wears && 'h'),
    };
    return readingOf(context, entity, reading, wears && !countsHours ? toHours : undefined);
  });
}
