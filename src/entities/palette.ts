import type { Color, Hex } from '@/scene/nodes';
import { byMode, type Theme } from '@/scene/theme';
import { lookUp } from '@/look-up';

// Names here are those of the frontend's CSS variables without `--` and `-color`.

const PALETTE: Record<string, Color> = {
  red: '#f44336',
  pink: '#e91e63',
  purple: '#926bc7',
  'deep-purple': '#6e41ab',
  indigo: '#3f51b5',
  blue: '#2196f3',
  'light-blue': '#03a9f4',
  cyan: '#00bcd4',
  teal: '#009688',
  green: '#4caf50',
  'light-green': '#8bc34a',
  lime: '#cddc39',
  yellow: '#ffeb3b',
  amber: '#ffc107',
  orange: '#ff9800',
  'deep-orange': '#ff6f22',
  brown: '#795548',
  'light-grey': '#bdbdbd',
  grey: '#9e9e9e',
  'dark-grey': '#606060',
  'blue-grey': '#607d8b',
  black: '#000000',
  white: '#ffffff',
  info: '#039be5',
  'state-icon': '#44739e',
  'state-weather-snowy': '#c0e0ff',
};

/** For each domain, the colour of a state, of `<device class>-<state>`, or of being `active`. */
const STATES_BY_COLOR: Record<string, Record<string, string[]>> = {
  alarm_control_panel: {
    green: ['armed_away', 'armed_custom_bypass', 'armed_home', 'armed_night', 'armed_vacation'],
    orange: ['arming', 'disarming', 'pending'],
    red: ['triggered'],
  },
  alert: { orange: ['off'], red: ['on'] },
  binary_sensor: {
    amber: ['active'],
    red: [
      'battery',
      'carbon_monoxide',
      'gas',
      'glass_break',
      'heat',
      'lock',
      'moisture',
      'problem',
      'safety',
      'smoke',
      'sound',
      'tamper',
    ].map((hazard) => `${hazard}-on`),
  },
  climate: { green: ['auto'], blue: ['cool'], orange: ['dry'], cyan: ['fan_only'], 'deep-orange': ['heat'] },
  cover: { blue: ['active'] },
  device_tracker: { blue: ['active'], green: ['home'] },
  fan: { cyan: ['active'] },
  humidifier: { blue: ['on'] },
  lawn_mower: { teal: ['active'], red: ['error'] },
  light: { amber: ['active'] },
  lock: {
    green: ['locked'],
    orange: ['locking', 'unlocking', 'opening'],
    red: ['jammed', 'unlocked', 'open'],
  },
  media_player: { 'light-blue': ['active'] },
  person: { blue: ['active'], green: ['home'] },
  plant: { red: ['active'] },
  sensor: { green: ['battery-high'], orange: ['battery-medium'], red: ['battery-low'] },
  siren: { red: ['active'] },
  sun: { amber: ['above_horizon'], indigo: ['below_horizon'] },
  switch: { amber: ['active'] },
  update: { orange: ['active'] },
  vacuum: { teal: ['active'], red: ['error'] },
  valve: { blue: ['active'] },
  water_heater: {
    green: ['eco'],
    orange: ['electric', 'gas', 'heat_pump'],
    'deep-orange': ['high_demand', 'performance'],
  },
  weather: {
    amber: ['sunny'],
    blue: ['rainy'],
    'blue-grey': ['partlycloudy'],
    cyan: ['hail'],
    'deep-purple': ['clear_night'],
    green: ['windy', 'windy_variant'],
    grey: ['fog'],
    indigo: ['pouring'],
    'light-blue': ['snowy_rainy'],
    'light-grey': ['cloudy'],
    lime: ['lightning_rainy'],
    red: ['exceptional'],
    yellow: ['lightning'],
  },
};

/** Defaults refer to other variables, so that a theme's own red reaches every red state. */
const REFERENCES: Record<string, string> = {
  'state-active': 'amber',
  'state-inactive': 'grey',
  'state-unavailable': 'state-icon-unavailable',
  'state-icon-unavailable': 'disabled-text',
};

function stateReference(name: string): string | undefined {
  const [, domain = '', state = ''] = /^state-(\w+)-(.+)$/.exec(name) ?? [];
  const colors = lookUp(STATES_BY_COLOR, domain) ?? {};
  return Object.keys(colors).find((color) => colors[color]?.includes(state));
}

const FROM_THEME: Record<string, (theme: Theme) => Color> = {
  primary: (theme) => theme.primary,
  accent: (theme) => theme.accent,
  error: (theme) => theme.error,
  warning: (theme) => theme.warning,
  success: (theme) => theme.success,
  divider: (theme) => theme.divider,
  disabled: (theme) => byMode(theme, '#bdbdbd', '#464646'),
  'primary-text': (theme) => theme.text,
  'secondary-text': (theme) => theme.secondaryText,
  'disabled-text': (theme) => theme.disabledText,
  'card-background': (theme) => theme.card,
  'primary-background': (theme) => theme.background,
};

/** The value of `--<name>-color`: the server theme's, else the frontend's default. */
export function paletteColor(theme: Theme<Hex>, name: string): Hex | undefined;
export function paletteColor(theme: Theme, name: string): Color | undefined;
export function paletteColor(theme: Theme, name: string): Color | undefined {
  const own = theme.variables[`${name}-color`] ?? lookUp(PALETTE, name) ?? lookUp(FROM_THEME, name)?.(theme);
  if (own !== undefined) return own;
  const reference = lookUp(REFERENCES, name) ?? stateReference(name);
  return reference && paletteColor(theme, reference);
}
