import { describeParity } from './parity';

const area = (options: object = {}) => ({
  type: 'area',
  area: 'living_room',
  display_type: 'compact',
  ...options,
});
const summary = (name: string, options: object = {}) => ({ type: 'home-summary', summary: name, ...options });
const goTo = (navigation_path: string) => ({
  type: 'shortcut',
  tap_action: { action: 'navigate', navigation_path },
});
const withStandIn = ({ icons }) => ({ icons: ['mdi:texture-box', ...icons] });
const BLANK_PICTURE = 'the frontend leaves the picture blank for an area without an icon';
const lights = ['light.bed_light', 'light.kitchen_lights', 'light.ceiling_lights'];

describeParity('summary', {
  'compact area': area({ name: 'Lounge', color: 'teal' }),
  'upright area': area({ vertical: true, sensor_classes: ['temperature'] }),
  'area readings': area({ sensor_classes: ['temperature', 'humidity', 'power'] }),
  'area without a sensor': area({
    sensor_classes: ['temperature'],
    exclude_entities: ['sensor.living_room_temperature'],
  }),
  'summed readings': area({ area: 'kitchen', sensor_classes: ['energy'] }),
  'area alert': area({ area: 'hall', alert_classes: ['motion'] }),
  'area with a picture’s room': {
    card: area({ area: 'hall', display_type: 'picture', alert_classes: ['motion'] }),
    because: BLANK_PICTURE,
    widget: withStandIn,
  },
  'area of its own height': {
    card: area({
      display_type: 'icon',
      aspect_ratio: '2:1',
      grid_options: { rows: 'auto' },
    }),
    because: 'in a section the frontend leaves the picture no height',
    widget: ({ box, icons }) => ({
      ...withStandIn({ icons }),
      box: { ...box, height: box.height + box.width / 2 },
    }),
  },
  'area controls': area({ features: [{ type: 'area-controls' }] }),
  'inline area controls': {
    card: area({
      display_type: 'picture',
      features: [{ type: 'area-controls', controls: ['light'] }],
      features_position: 'inline',
    }),
    because: BLANK_PICTURE,
    widget: withStandIn,
  },
  summaries: ['light', 'climate', 'security', 'media_players', 'maintenance', 'persons'].map((name) =>
    summary(name),
  ),
  'energy summary': summary('energy'),
  'upright summary': summary('persons', { vertical: true }),
  'alerts summary': summary('alerts', { alert_entities: [{ entity: 'lock.kitchen_door' }] }),
  'toggle group': [
    { type: 'toggle-group', entities: lights },
    { type: 'toggle-group', entities: lights.slice(1), title: 'Downstairs', vertical: true },
  ],
  shortcut: { type: 'shortcut', label: 'Garden', description: 'Outside', icon: 'mdi:flower', color: 'green' },
  'shortcuts named after their pages': ['/light', '/home/areas-kitchen', '/energy'].map(goTo),
  'shortcut to an address': { type: 'shortcut', tap_action: { action: 'url', url_path: '/local/page.html' } },
  alert: { type: 'alert', entity: 'lock.kitchen_door', name: 'Back', hide_state: true },
});
