import { describeParity } from './parity';

const heading = (options: object = {}) => ({ type: 'heading', heading: 'Garden', ...options });
const withBadges = (...badges: unknown[]) => heading({ badges });
const badge = (options: object = {}) => ({
  type: 'entity',
  entity: 'sensor.outside_temperature',
  ...options,
});
const tile = { type: 'tile', entity: 'sensor.outside_humidity' };
const never = [{ condition: 'state', entity: 'sun.sun', state: 'gone' }];

describeParity('heading', {
  title: [heading(), tile],
  subtitle: [heading({ heading_style: 'subtitle' }), tile],
  'between tiles': [tile, heading(), tile, heading({ heading_style: 'subtitle' }), tile],
  icon: heading({ icon: 'mdi:flower' }),
  'icon alone': heading({ heading: undefined, icon: 'mdi:flower' }),
  empty: [heading({ heading: '' }), tile],
  action: {
    card: heading({ tap_action: { action: 'navigate', navigation_path: '/map' } }),
    because: "both draw a chevron, but the frontend's is an ha-icon-next, which readCards does not list",
    widget: { icons: ['mdi:chevron-right'] },
  },
  'no action': heading({ tap_action: { action: 'none' } }),
  'on the grid': [heading({ grid_options: { columns: 6, rows: 1 } }), tile],
  'entity badges': withBadges(badge(), badge({ entity: 'cover.hall_window' })),
  'badge without a type': withBadges({ entity: 'sensor.outside_humidity' }),
  'badges by their earlier name': heading({ entities: [badge()] }),
  'badge flags': withBadges(badge({ show_icon: false }), badge({ show_state: false, icon: 'mdi:cat' })),
  'badge content': withBadges(badge({ name: 'Out', state_content: ['name', 'state'] })),
  'badge without a value': withBadges(badge({ entity: 'sensor.backup_next_scheduled_automatic_backup' })),
  'badge of a missing entity': withBadges(badge({ entity: 'sensor.nowhere' })),
  'hidden badge': withBadges(badge({ visibility: never }), badge({ entity: 'sensor.outside_humidity' })),
  'button badges': withBadges(
    { type: 'button', icon: 'mdi:power', text: 'Off', color: 'red' },
    { type: 'button', icon: 'mdi:cog' },
  ),
  'subtitle with a button': [
    heading({ heading_style: 'subtitle', badges: [{ type: 'button', text: 'All' }] }),
    tile,
  ],
  'more badges than fit': {
    card: withBadges(...Array.from({ length: 6 }, () => badge())),
    because: 'the frontend scrolls them, which a widget cannot',
    widget: ({ texts, icons }) => ({ texts: texts.slice(0, 5), icons: icons.slice(0, 4) }),
  },
});
