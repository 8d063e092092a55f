import { HISTORY_STEP, HOUR } from '../../tools/home-assistant/recordings';
import { MADE_UP, useMadeUpEntities } from './made-up-entities';
import { describeParity } from './parity';

const PLANT = `plant.${MADE_UP}fern`;
const CALENDAR = `calendar.${MADE_UP}agenda`;
// The frontend updates a relative time once a minute, so this one is years away.
const MOMENT = `sensor.${MADE_UP}installed`;
const THERMOMETER = 'sensor.outside_temperature';
const HYGROMETER = 'sensor.outside_humidity';

useMadeUpEntities({
  [MOMENT]: ['2020-03-04T12:00:00+00:00', { device_class: 'timestamp' }],
  [CALENDAR]: ['off'],
  [PLANT]: [
    'problem',
    {
      friendly_name: 'Fern',
      problem: 'moisture low',
      moisture: 12,
      temperature: 20.5,
      brightness: 900,
      conductivity: 600,
      battery: 64,
      sensors: {},
      unit_of_measurement_dict: {
        moisture: '%',
        temperature: '°C',
        brightness: 'lx',
        conductivity: 'µS/cm',
        battery: '%',
      },
    },
  ],
});

const rows = (entities: unknown[], options: object = {}) => ({ type: 'entities', entities, ...options });
const glance = (options: object = {}) => ({
  type: 'glance',
  entities: [THERMOMETER, 'lock.front_door', 'sun.sun'],
  ...options,
});
const markdown = (content: string, options: object = {}) => ({ type: 'markdown', content, ...options });
const when = (state: string) => [{ condition: 'state', entity: 'sun.sun', state_not: state }];
const secondary = (entity: string, ...infos: unknown[]) =>
  infos.map((secondary_info) => ({ entity, secondary_info }));

// The two sides begin the logbook a few seconds apart, and no entry may lie in between. So it begins
// just after one.
const logbookHours = 12 + ((Date.now() % HISTORY_STEP) - 60_000) / HOUR;

describeParity('list', {
  // First, since the frontend draws a logbook's entries only on the screen.
  logbook: {
    card: { type: 'logbook', hours_to_show: logbookHours, target: { entity_id: 'binary_sensor.front_door' } },
    because:
      "the frontend repeats the first day in a header that stays in view, and omits a lone entity's name",
    widget: ({ texts }) => ({
      texts: texts.slice(1).flatMap((text) => (/^(Open|Closed)$/.test(text) ? ['Front door', text] : text)),
    }),
  },
  'rows of readings': rows([
    THERMOMETER,
    'binary_sensor.basement_floor_wet',
    'sun.sun',
    'counter.coffees',
    'timer.laundry',
    MOMENT,
  ]),
  'rows with switches': rows([
    'switch.ac',
    'light.ceiling_lights',
    'fan.living_room_fan',
    'group.downstairs',
    'valve.orchard',
    'vacuum.demo_vacuum_0_ground_floor',
  ]),
  'rows with a button': rows([
    'lock.front_door',
    'button.push',
    'input_button.doorbell',
    'scene.movie_night',
    { entity: 'script.toggle_guest_mode', action_name: 'Go' },
  ]),
  'title, icon and header toggle': rows(['switch.ac', 'light.ceiling_lights'], {
    title: 'Hall',
    icon: 'mdi:sofa',
  }),
  'secondary info': rows([
    ...secondary(THERMOMETER, 'entity-id', 'state', ['state', 'unit_of_measurement']),
    ...secondary('automation.doorbell_lights', 'state'),
    { entity: THERMOMETER, secondary_info: 'last-changed', time_format: 'date' },
    ...secondary('light.ceiling_lights', 'brightness'),
    ...secondary('sensor.living_room_temperature', 'area'),
  ]),
  'row options': rows([
    { entity: THERMOMETER, name: 'Out', icon: 'mdi:cat' },
    { entity: 'switch.ac', type: 'simple-entity' },
    { entity: MOMENT, format: 'date' },
  ]),
  'special rows': rows([
    { type: 'section', label: 'First' },
    { type: 'text', name: 'Name', text: 'Words', icon: 'mdi:cat' },
    { type: 'divider' },
    { type: 'weblink', url: '/map', name: 'Map' },
    { type: 'section', label: 'Second' },
  ]),
  'button, attribute and conditional rows': rows([
    { type: 'button', name: 'Ring', icon: 'mdi:bell', action_name: 'Once' },
    { type: 'perform-action', name: 'Reload', icon: 'mdi:reload', action: 'group.reload' },
    { type: 'section' },
    { type: 'attribute', entity: THERMOMETER, attribute: 'state_class' },
    { type: 'conditional', conditions: when('gone'), row: { entity: HYGROMETER } },
    { type: 'conditional', conditions: [{ entity: 'sun.sun', state: 'gone' }], row: { entity: THERMOMETER } },
  ]),
  'cover row': rows(['cover.kitchen_window']),
  'weather row': rows(['weather.demo_weather_south']),
  'climate row': {
    card: rows(['climate.hvac', 'humidifier.humidifier']),
    because: 'the frontend sets each of the two lines in two pieces',
    widget: ({ texts }) => ({
      texts: [0, 5].flatMap((at) => [
        texts[at],
        `${texts[at + 1]} ${texts[at + 2]}`,
        `${texts[at + 3]} ${texts[at + 4]}`.replace('/', ' /'),
      ]),
    }),
  },
  'input rows': {
    card: rows(['input_text.note', 'text.password']),
    because: 'a widget takes no typing, so it shows a line with the value in place of a field',
    widget: ({ box, texts }) => ({
      box: { ...box, height: 122 },
      texts: [texts[0], 'Water the plants', texts[1], '••••••••'],
    }),
  },
  glance: glance(),
  'glance with a title, in two columns': glance({ title: 'Outside', columns: 2 }),
  'glance flags': [glance({ show_name: false }), glance({ show_icon: false }), glance({ show_state: false })],
  'glance entries': glance({
    entities: [{ entity: THERMOMETER, name: 'Out', icon: 'mdi:cat' }, MOMENT],
  }),
  entity: [
    { type: 'entity', entity: THERMOMETER },
    { type: 'entity', entity: 'lock.front_door', name: 'Door', icon: 'mdi:door' },
    { type: 'entity', entity: 'climate.hvac', attribute: 'min_temp' },
    { type: 'entity', entity: HYGROMETER, unit: 'rh', grid_options: { rows: 'auto' } },
  ],
  'markdown with a template': markdown(
    `Hello {{ user }}, {{ states('${THERMOMETER}') }} {{ config.title }}`,
    { title: 'Note' },
  ),
  'markdown blocks': markdown(
    '# One\n## Two\n### Three\nSome **bold** and *slanted* words &amp; [a link](/map)\n\n- a\n- b\n\n> quote\n\n---\nlast<br>line',
  ),
  'markdown table': markdown('|a|b|\n|-|-:|\n|one|2|\n|three|4|'),
  'markdown without a card': markdown('<center><font color="red">Red</font></center>', { text_only: true }),
  'empty markdown is hidden': [markdown('{{ "" }}', { show_empty: false }), markdown('Shown')],
  'plant status': { type: 'plant-status', entity: PLANT },
  'empty state': {
    type: 'empty-state',
    icon: 'mdi:cat',
    title: 'Nothing',
    content: 'Nothing here yet',
    buttons: [{ text: 'Add', icon: 'mdi:plus' }],
  },
  distribution: {
    type: 'distribution',
    title: 'Air',
    entities: ['sensor.living_room_temperature', THERMOMETER],
  },
  'to-do list': {
    card: { type: 'todo-list', entity: 'todo.groceries', title: 'List' },
    because: 'adding leads to the server, from a line below the open items, and there are no menus',
    widget: ({ box, texts }) => ({
      box: { ...box, height: 318.8 },
      texts: texts.flatMap((text) => (text === 'Completed' ? ['Add item', text] : text)),
      icons: ['mdi:checkbox-blank-outline', 'mdi:checkbox-blank-outline', 'mdi:plus', 'mdi:checkbox-marked'],
    }),
  },
  clock: {
    card: { type: 'clock', time_zone: 'Asia/Kolkata' },
    because: 'a widget cannot tick',
    widget: ({ texts: [hour, minute, half] }) => ({ texts: ['as of', `${Number(hour)}:${minute} ${half}`] }),
  },
  calendar: {
    // No integration stands behind it, since the events of real calendars change by the hour.
    card: { type: 'calendar', entities: [CALENDAR] },
    because: 'the month cannot be paged, and the coming events are listed below it',
    widget: ({ texts }) => {
      const days = texts.filter((text) => /^\d+$/.test(text));
      // The frontend fills six weeks, even where the last is all of the next month.
      const weeks = Math.ceil(days.lastIndexOf('1') / 7);
      return {
        icons: [],
        texts: [texts[0], ...'SMTWTFS', ...days.slice(0, 7 * weeks), 'The server could not provide this'],
      };
    },
  },
});
