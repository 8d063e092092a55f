import { expect } from 'vitest';
import type { CardFacts } from './facts';
import { describeParity, type Difference } from './parity';

const tile = (entity: string, ...features: (string | object)[]) => ({
  type: 'tile',
  entity,
  grid_options: { columns: 12 },
  features: features.map((each) => (typeof each === 'string' ? { type: each } : each)),
});
const icons = (type: string) => ({ type, style: 'icons' });

describeParity('controls', {
  'light sliders and favourites': tile(
    'light.ceiling_lights',
    'light-brightness',
    'light-color-temp',
    'light-color',
    'light-color-favorites',
  ),
  'a toggle': tile('light.bed_light', 'toggle'),
  'a toggle with an assumed state': tile('switch.decorative_lights', 'toggle'),
  'a blind': tile(
    'cover.living_room_window',
    'cover-open-close',
    'cover-position',
    'cover-tilt',
    'cover-tilt-position',
    'cover-position-favorite',
    'cover-tilt-favorite',
  ),
  'a curtain': tile('cover.bedroom_curtains', 'cover-open-close'),
  'a garage door, which has no position': tile(
    'cover.garage_door',
    'cover-open-close',
    'cover-position',
    'cover-tilt',
  ),
  'a valve': tile('valve.back_garden', 'valve-open-close', 'valve-position', 'valve-position-favorite'),
  'a fan': tile('fan.living_room_fan', 'fan-speed', 'fan-direction', 'fan-oscillate'),
  'climate modes': tile('climate.ecobee', 'climate-hvac-modes', icons('climate-preset-modes')),
  'chosen climate modes': tile('climate.hvac', {
    type: 'climate-hvac-modes',
    hvac_modes: ['heat', 'off', 'nonsense'],
  }),
  'a humidifier': tile(
    'humidifier.hygrostat',
    'humidifier-toggle',
    'target-humidity',
    icons('humidifier-modes'),
  ),
  'a water heater': tile('water_heater.demo_water_heater', 'water-heater-operation-modes'),
  'a lock': tile('lock.openable_lock', 'lock-commands', 'lock-open-door'),
  'an alarm': tile('alarm_control_panel.security', 'alarm-modes'),
  'a player': tile('media_player.walkman', 'media-player-playback', 'media-player-volume-slider'),
  'chosen player controls': tile('media_player.walkman', {
    type: 'media-player-playback',
    controls: ['shuffle', 'repeat', 'volume_mute', 'media_play'],
  }),
  'a vacuum': tile('vacuum.demo_vacuum_0_ground_floor', {
    type: 'vacuum-commands',
    commands: ['start_pause', 'stop', 'clean_spot', 'locate', 'return_home'],
  }),
  'a mower': tile('lawn_mower.my_lawn_mower', {
    type: 'lawn-mower-commands',
    commands: ['start_pause', 'stop', 'dock'],
  }),
  'a timer': tile(
    'timer.laundry',
    'timer-actions',
    { type: 'timer-actions', actions: ['finish'] },
    'timer-presets',
  ),
  'a counter': tile('counter.coffees', 'counter-actions'),
  'a number': tile('input_number.volume', 'numeric-input'),
  'an update': tile('update.demo_add_on', 'update-actions'),
  'a button': tile('button.push', 'button', { type: 'button', action_name: 'Ring' }),
  'a bar gauge': tile('sensor.outside_humidity', 'bar-gauge'),
  forecasts: tile('weather.demo_weather_south', 'temperature-forecast', 'precipitation-forecast'),
  'an inline feature': { ...tile('lock.front_door', 'lock-commands'), features_position: 'inline' },
  'button cards': [
    { type: 'button', entity: 'light.ceiling_lights' },
    { type: 'button', entity: 'switch.ac', show_state: true },
    { type: 'button', entity: 'scene.movie_night', show_name: false },
    { type: 'button', name: 'Away', icon: 'mdi:car' },
  ],
  ...differences(),
});

function differences(): Record<string, Difference> {
  const header = ({ texts }: CardFacts) => texts.slice(0, 2);
  const notMenu = (frontend: CardFacts) => frontend.icons.filter((icon) => icon !== 'mdi:dots-vertical');
  const inWords = (card: Difference['card'], words: string[]): Difference => ({
    card,
    because: 'A widget cannot open a dropdown, so options that fit are all shown.',
    widget: (frontend) => ({
      texts: [...header(frontend), ...words],
      icons: frontend.icons.slice(0, /^climate/.test(String(card.entity)) ? -2 : 1),
    }),
  });
  /** The frontend sets a number in pieces, and repeats it whole for screen readers. */
  const dial = (card: Difference['card'], picked: (texts: string[]) => string[]): Difference => ({
    card,
    because: 'The target is one text, and the whole card opens the dialog in place of a menu button.',
    widget: (frontend) => ({ texts: picked(frontend.texts), icons: notMenu(frontend) }),
  });
  const wholeTarget = (texts: string[]) => [
    ...texts.slice(0, 2),
    texts.slice(2, -3).join('') + ` ${texts.at(-3)}`,
    ...texts.slice(-1),
  ];
  return {
    'swing modes': inWords(tile('climate.hvac', 'climate-swing-horizontal-modes'), [
      'Auto',
      'Full range',
      'Off',
    ]),
    effects: inWords(tile('light.bed_light', 'light-effect'), ['Rainbow', 'Off']),
    options: inWords(tile('input_select.house_mode', 'select-options'), ['Day', 'Evening', 'Night']),
    sources: inWords(tile('media_player.lounge_room', 'media-player-source', 'media-player-sound-mode'), [
      'dvd',
      'youtube',
      'Music',
      'Movie',
    ]),
    'suction power': inWords(tile('vacuum.demo_vacuum_0_ground_floor', 'vacuum-fan-speed'), [
      'min',
      'medium',
      'high',
      'max',
    ]),
    'a temperature range': {
      card: tile('climate.ecobee', 'target-temperature'),
      because: 'A number and its unit are one text.',
      widget: (frontend) => ({
        texts: [...header(frontend), ...[2, 4].map((at) => frontend.texts.slice(at, at + 2).join(' '))],
      }),
    },
    'a date': {
      card: tile('date.date', 'date-set'),
      because: 'The button says that it leaves for the server.',
      widget: (frontend) => ({ icons: [...frontend.icons, 'mdi:open-in-new'] }),
    },
    'a thermostat card': dial(
      { type: 'thermostat', entity: 'climate.hvac', features: [{ type: 'climate-hvac-modes' }] },
      wholeTarget,
    ),
    'a humidifier card': dial({ type: 'humidifier', entity: 'humidifier.humidifier' }, (texts) => [
      ...texts.slice(0, 2),
      ...texts.slice(-2),
    ]),
    'a light card': {
      card: { type: 'light', entity: 'light.bed_light' },
      because: 'The state is always shown, where the frontend shows the brightness only while dragging.',
      widget: (frontend) => ({
        texts: [...frontend.texts, expect.stringMatching(/^(Off|\d+%)$/)],
        icons: notMenu(frontend),
      }),
    },
    'a media card': {
      card: { type: 'media-control', entity: 'media_player.lounge_room' },
      because: 'The whole card opens the dialog in place of a menu button.',
      widget: (frontend) => ({ icons: notMenu(frontend) }),
    },
    'an alarm panel': {
      card: { type: 'alarm-panel', entity: 'alarm_control_panel.security' },
      because: 'A code is typed on the server, so there is no keypad.',
      widget: ({ texts, icons: [state = ''], box }) => ({
        texts: texts.slice(0, 4),
        icons: [state, 'mdi:home', 'mdi:lock'],
        box: { ...box, height: 118 },
      }),
    },
  };
}
