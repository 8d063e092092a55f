import { describe, expect, it } from 'vitest';
import { nodesOf, TEST_NOW, testEntity } from '@/cards/testing';
import { shown } from './testing';

const inHours = (hours) => new Date(TEST_NOW + hours * 3_600_000).toISOString();
const battery = (name, level) =>
  testEntity(`sensor.${name}`, level, {
    friendly_name: name,
    device_class: 'battery',
    unit_of_measurement: '%',
  });
const entities = [
  battery('lock', '80'),
  battery('door', '9'),
  testEntity('media_player.den', 'playing', {
    friendly_name: 'Den',
    media_title: 'Song',
    volume_level: 0.2,
    supported_features: 1 | 4 | 8 | 32,
  }),
  testEntity('climate.hall', 'heat', {
    temperature: 20,
    min_temp: 7,
    max_temp: 30,
    hvac_modes: ['off', 'heat', 'cool'],
    supported_features: 1,
  }),
  testEntity('vacuum.robot', 'docked', { supported_features: 8192 | 16 }),
  testEntity('cover.blind', 'open', { current_position: 50, supported_features: 15 }),
  testEntity('sun.sun', 'above_horizon', {
    next_rising: inHours(18),
    next_noon: inHours(1),
    next_setting: inHours(8),
  }),
];
const card = (type, config = {}) => shown({ type: `custom:${type}`, ...config }, { entities });
const calls = ({ taps }, service) => taps.filter((tap) => tap.service === service);

describe('mini-media-player', () => {
  const player = (config) => card('mini-media-player', { entity: 'media_player.den', ...config });

  it('shows what plays, without the hidden controls', () => {
    expect(player({}).texts).toEqual(['Den', 'Song']);
    expect(calls(player({}), 'media_next_track')).toHaveLength(1);
    expect(calls(player({ hide: { next: true } }), 'media_next_track')).toEqual([]);
  });

  it('offers no volume above the limit', () => {
    const levels = calls(player({ max_volume: 40 }), 'volume_set').map(({ data }) => data.volume_level);
    expect(Math.max(...levels)).toBeCloseTo(0.4);
  });

  it('plays a shortcut on its player', () => {
    const shortcuts = { list: [{ name: 'Jazz', type: 'playlist', id: 'p1' }] };
    const data = { entity_id: 'media_player.den', media_content_type: 'playlist', media_content_id: 'p1' };
    expect(calls(player({ shortcuts }), 'play_media')).toMatchObject([{ data }]);
  });
});

describe('bar-card', () => {
  it('fills each bar to its share, in the colour of its severity', () => {
    const severity = [
      { from: 50, to: 100, color: '#00ff00' },
      { from: 0, to: 10, hide: true },
    ];
    const { texts, nodes } = card('bar-card', {
      entities: ['sensor.lock', 'sensor.door'],
      max: 160,
      severity,
    });
    const [track, fill] = nodesOf(nodes, 'box').filter((box) => box.fill?.startsWith('#00ff00'));
    expect(texts).toEqual(['lock', '80%']);
    expect(fill.width / track.width).toBeCloseTo(0.5);
  });
});

describe('other custom cards', () => {
  it('steps a thermostat by its own step, and offers only the wanted modes', () => {
    const control = { hvac: { cool: false, heat: { name: 'Warm' } } };
    const thermostat = card('simple-thermostat', { entity: 'climate.hall', step_size: 2, control });
    expect(calls(thermostat, 'set_temperature').map(({ by }) => by)).toEqual([-2, 2]);
    expect(calls(thermostat, 'set_hvac_mode').map(({ data }) => data.hvac_mode)).toEqual(['heat', 'off']);
  });

  it('starts a vacuum with the call that the config puts in its place', () => {
    const vacuum = card('vacuum-card', {
      entity: 'vacuum.robot',
      actions: { start: { service: 'script.tidy' } },
    });
    expect([calls(vacuum, 'tidy').length, calls(vacuum, 'start').length]).toEqual([1, 0]);
  });

  it('lists batteries from the emptiest, or by a filter', () => {
    expect(card('battery-state-card').texts).toEqual(['Door', '9%', 'Lock', '80%']);
    const filter = {
      include: [{ name: 'entity_id', value: 'sensor.*' }],
      exclude: [{ name: 'state', operator: '>', value: 50 }],
    };
    expect(card('battery-state-card', { filter }).texts).toEqual(['Door', '9%']);
  });

  it.each([
    ['slider-button-card', { entity: 'cover.blind' }],
    ['shutter-card', { entities: ['cover.blind'] }],
  ])('sets a position from %s', (type, config) => {
    expect(calls(card(type, config), 'set_cover_position').length).toBeGreaterThan(3);
  });

  it('tells the times of the sun', () => {
    expect(card('horizon-card', { fields: { noon: false } }).texts).toEqual([
      '06:00',
      'Sunrise',
      '20:00',
      'Sunset',
    ]);
  });

  it.each([
    ['plotly-graph', { entities: [{ entity: 'sensor.door', filters: [{ map_y: 'y * 2' }] }] }],
    ['calendar-card-pro', { entities: [{ entity: 'calendar.own', blocklist: 'Private' }] }],
    ['mini-climate', { entity: 'climate.hall', hvac_mode: { change_action: '() => {}' } }],
    ['battery-state-card', { entities: [{ entity: 'sensor.door', value_override: 10 }] }],
  ])('leaves to the server what %s works out itself', (type, config) => {
    expect(card(type, config).drawn).toEqual(['placeholder']);
  });
});
