import { expect } from 'vitest';
import { describeParity } from './parity';

const gauge = (options: object = {}) => ({ type: 'gauge', entity: 'sensor.outside_humidity', ...options });
const weather = (options: object = {}) => ({
  type: 'weather-forecast',
  entity: 'weather.demo_weather_south',
  forecast_type: 'daily',
  ...options,
});
const north = (options: object) => weather({ entity: 'weather.demo_weather_north', ...options });
const image = '/static/icons/favicon-192x192.png';
const pictureEntity = (options: object = {}) => ({
  type: 'picture-entity',
  entity: 'sensor.outside_humidity',
  image,
  ...options,
});
const half = { grid_options: { columns: 6 } };
const at = (left: number, top: number) => ({ style: { left: `${left}%`, top: `${top}%` } });

describeParity('gauge', {
  plain: gauge(),
  'side by side': [gauge(half), gauge({ ...half, entity: 'sensor.outside_temperature', needle: true })],
  'name and unit': gauge({ name: 'Air', unit: 'pc' }),
  'out of range': gauge({ min: 0, max: 10 }),
  attribute: gauge({ entity: 'weather.demo_weather_south', attribute: 'humidity' }),
  'label of a segment': gauge({ needle: true, segments: [{ from: 0, color: 'green', label: 'Fine' }] }),
  'label without a needle': gauge({ segments: [{ from: 0, color: 'green', label: 'Fine' }] }),
  'not a number': {
    card: gauge({ entity: 'weather.demo_weather_south', grid_options: { rows: 2 } }),
    because: 'an empty dial with the state tells more than a warning sign',
    widget: ({ box }) => ({
      texts: ['Sunny', 'Demo Weather South'],
      icons: [],
      box: { ...box, height: 120 },
    }),
  },
});

describeParity('weather', {
  daily: weather(),
  hourly: north({ forecast_type: 'hourly' }),
  'twice daily': north({ forecast_type: 'twice_daily' }),
  'no forecast type': weather({ forecast_type: undefined }),
  'current alone': weather({ show_forecast: false, name: 'Here' }),
  'forecast alone': weather({ show_current: false }),
  'three slots, rounded': weather({ forecast_slots: 3, round_temperature: true }),
  'secondary attribute': weather({ secondary_info_attribute: 'pressure' }),
  wind: weather({ secondary_info_attribute: 'wind_speed' }),
  narrow: weather({ show_forecast: false, ...half }),
  'more slots than fit': {
    card: weather(half),
    because: 'the frontend scrolls them, which a widget cannot',
    widget: ({ texts }) => ({ texts: texts.slice(0, -3) }),
  },
});

describeParity('picture', {
  picture: { type: 'picture', image, ...half },
  entity: pictureEntity(half),
  'aspect ratios': ['16:9', '3x1', '2', '40%'].map((aspect_ratio) => pictureEntity({ aspect_ratio })),
  'name or state': [
    pictureEntity({ show_name: false, ...half }),
    pictureEntity({ show_state: false, name: 'Air', ...half }),
  ],
  'on the grid': pictureEntity({ aspect_ratio: '1:1', grid_options: { rows: 2 } }),
  glance: {
    type: 'picture-glance',
    title: 'Garden',
    image,
    aspect_ratio: '2:1',
    show_state: true,
    entities: [
      'switch.decorative_lights',
      'sensor.outside_humidity',
      { entity: 'weather.demo_weather_south', icon: 'mdi:cat', attribute: 'humidity', suffix: ' pc' },
    ],
  },
  elements: {
    type: 'picture-elements',
    title: 'Plan',
    image,
    aspect_ratio: '16:9',
    elements: [
      { type: 'state-badge', entity: 'sensor.outside_temperature', ...at(20, 30) },
      { type: 'state-icon', entity: 'sensor.outside_humidity', ...at(20, 70) },
      { type: 'state-label', entity: 'sensor.outside_humidity', prefix: 'Air ', ...at(80, 30) },
      { type: 'icon', icon: 'mdi:cat', ...at(50, 50) },
      { type: 'action-button', title: 'Off', action: 'light.turn_off', ...at(80, 80) },
      {
        type: 'conditional',
        conditions: [{ entity: 'sun.sun', state: 'gone' }],
        elements: [{ type: 'icon', icon: 'mdi:dog', ...at(60, 50) }],
      },
    ],
  },
  camera: {
    card: { type: 'picture-entity', entity: 'camera.demo_camera', aspect_ratio: '16:9' },
    because: 'a still says when it was taken',
    widget: ({ texts }) => ({ texts: [expect.stringMatching(/^\d+:\d\d [AP]M$/), ...texts] }),
  },
  map: {
    card: { type: 'map', entities: ['device_tracker.demo_paulus'] },
    because: 'the widget names each dot and gives a scale, and has no buttons',
    widget: { texts: ['P', 'Paulus', '200 m'], icons: [] },
  },
});
