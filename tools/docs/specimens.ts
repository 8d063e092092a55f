import type { RawConfig } from '@/cards/core/card';

/** What a widget of the gallery holds, from the demo home. */
export interface Specimen {
  name: string;
  cards: RawConfig[];
}

export interface Sheet {
  title: string;
  /** Names its pictures. */
  key: string;
  specimens: Specimen[];
}

const card = (type: string, options: RawConfig = {}): Specimen => ({
  name: type,
  cards: [{ type, ...options }],
});
const of = (type: string, entity: string, options: RawConfig = {}): Specimen =>
  card(type, { entity, ...options });
const tile = (entity: string, feature?: string): RawConfig => ({
  type: 'tile',
  entity,
  features: feature ? [{ type: feature }] : [],
});
const listing = (type: string, ...entities: string[]): Specimen => card(type, { entities });

const THREE_TILES = [tile('light.kitchen'), tile('lock.front_door'), tile('sensor.outside_temperature')];
const CAMERA = { type: 'picture-entity', entity: 'camera.garden', show_state: false };
const TREND = { type: 'sensor', entity: 'sensor.outside_temperature', name: 'Outside', graph: 'line' };
const LIGHTS = ['light.kitchen', 'light.living_room', 'light.garden'];

export const SHEETS: Sheet[] = [
  {
    title: 'Several cards',
    key: 'several',
    specimens: [
      {
        name: 'two tiles',
        cards: [tile('light.living_room', 'light-brightness'), tile('cover.garage_door', 'cover-open-close')],
      },
      { name: 'three tiles', cards: THREE_TILES },
      { name: 'camera, tiles', cards: [CAMERA, tile('light.garden'), tile('cover.garage_door')] },
      {
        name: 'a mix',
        cards: [{ type: 'thermostat', entity: 'climate.thermostat' }, TREND, ...THREE_TILES.slice(0, 2)],
      },
      listing('entities', 'light.kitchen', 'switch.coffee_machine', 'select.coffee_machine_strength'),
      listing(
        'glance',
        'sensor.phone_battery',
        'sensor.car_battery',
        'sensor.robot_battery',
        'sensor.front_door_battery',
      ),
    ],
  },
  {
    title: 'Controls',
    key: 'controls',
    specimens: [
      of('tile', 'cover.garage_door', { features: [{ type: 'cover-open-close' }] }),
      of('light', 'light.living_room'),
      of('thermostat', 'climate.thermostat', { features: [{ type: 'climate-hvac-modes' }] }),
      of('humidifier', 'humidifier.bedroom'),
      of('media-control', 'media_player.speaker'),
      of('alarm-panel', 'alarm_control_panel.alarm'),
      of('button', 'switch.coffee_machine'),
      card('toggle-group', { title: 'Lights', entities: LIGHTS }),
    ],
  },
  {
    title: 'Readings and charts',
    key: 'readings',
    specimens: [
      of('entity', 'sensor.house_power'),
      card('sensor', TREND),
      of('gauge', 'sensor.soil_moisture', { severity: { red: 0, yellow: 20, green: 35 } }),
      of('weather-forecast', 'weather.home', { forecast_type: 'daily', forecast_slots: 7 }),
      listing('history-graph', 'sensor.living_room_temperature', 'sensor.bedroom_temperature'),
      card('statistics-graph', { entities: ['sensor.outside_temperature'], period: 'day' }),
      of('statistic', 'sensor.outside_temperature', {
        name: 'Warmest',
        stat_type: 'max',
        period: { calendar: { period: 'month' } },
      }),
      listing('distribution', 'sensor.house_power', 'sensor.solar_power'),
    ],
  },
  {
    title: 'Pictures and places',
    key: 'pictures',
    specimens: [
      card('picture-entity', CAMERA),
      card('picture-glance', {
        title: 'Door',
        camera_image: 'camera.doorbell',
        entities: ['light.garden', 'lock.front_door'],
      }),
      card('picture', { image_entity: 'image.photo_frame' }),
      card('picture-elements', {
        camera_image: 'camera.garden',
        elements: [{ type: 'state-icon', entity: 'light.garden', style: { left: '30%', top: '60%' } }],
      }),
      listing('map', 'person.resident', 'zone.home'),
      card('area', {
        area: 'living_room',
        sensor_classes: ['temperature', 'humidity'],
        features: [{ type: 'area-controls' }],
      }),
      of('plant-status', 'plant.fern'),
    ],
  },
  {
    title: 'Lists and words',
    key: 'lists',
    specimens: [
      of('todo-list', 'todo.shopping_list'),
      listing('calendar', 'calendar.household'),
      card('logbook', { target: { entity_id: ['binary_sensor.front_door', 'lock.front_door'] } }),
      card('markdown', { content: '**Bins** go out on Tuesday.' }),
      card('clock'),
      card('date'),
      card('heading', { heading: 'Kitchen', icon: 'mdi:fridge' }),
      card('empty-state', { icon: 'mdi:check-circle', title: 'All done', content: 'Nothing is open' }),
    ],
  },
  {
    title: 'Energy',
    key: 'energy',
    specimens: [
      card('energy-distribution'),
      card('energy-usage-graph', { title: 'Electricity' }),
      card('power-sources-graph'),
      card('energy-devices-graph'),
      card('energy-sources-table'),
      card('energy-grid-balance'),
      card('energy-self-sufficiency-gauge'),
      card('energy-sankey'),
    ],
  },
];

/** Kinds that take the shape of one on a sheet, or only hold other cards. They are tested, and not shown. */
export const RELATIVES: Specimen[] = [
  ...[
    'discovered-devices energy-carbon-consumed-gauge energy-compare energy-date-selection',
    'energy-devices-detail-graph energy-gas-graph energy-grid-neutrality-gauge energy-solar-consumed-gauge',
    'energy-solar-graph energy-water-graph gas-flow-sankey gas-sankey power-sankey repairs shopping-list',
    'updates water-flow-sankey water-sankey',
  ].flatMap((types) => types.split(' ').map((type) => card(type))),
  ...['grid', 'horizontal-stack', 'vertical-stack'].map((type) => card(type, { cards: THREE_TILES })),
  card('section', { cards: THREE_TILES }),
  card('conditional', { conditions: [], card: TREND }),
  card('entity-filter', { entities: LIGHTS, state_filter: ['on', 'off'] }),
  card('home-summary', { summary: 'light' }),
  card('shortcut', { label: 'Energy', tap_action: { action: 'navigate', navigation_path: '/energy' } }),
  of('alert', 'binary_sensor.kitchen_window'),
  of('entity-button', 'light.kitchen'),
  of('timer-list', 'timer_list.kitchen'),
];

export const SIZES = {
  '2×1': { width: 170, height: 80 },
  '4×1': { width: 350, height: 80 },
  '2×2': { width: 170, height: 190 },
  '4×2': { width: 350, height: 190 },
  '4×4': { width: 350, height: 400 },
  cover: { width: 352, height: 339, surface: 'cover' },
} as const;

/** Each specimen is the fitted view at its own index. */
export function dashboardOf(specimens: Specimen[]): { views: RawConfig[] } {
  return { views: specimens.map(({ cards }, at) => ({ type: 'fitted', path: `specimen-${at}`, cards })) };
}
