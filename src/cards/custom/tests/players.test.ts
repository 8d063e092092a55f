import { describe, expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { callsOf, servicesOf, shown } from './testing';

const ALL_FEATURES = 2 ** 19 - 1;
const player = (config, state = 'playing', attributes = {}) =>
  shown(
    { entity: 'media_player.den', ...config },
    {
      entities: [
        testEntity('media_player.den', state, {
          supported_features: ALL_FEATURES,
          volume_level: 0.2,
          ...attributes,
        }),
      ],
    },
  );
const mushroom = (...media_controls) => ({ type: 'custom:mushroom-media-player-card', media_controls });
const mini = (config = {}) => ({ type: 'custom:mini-media-player', ...config });

describe.each([mushroom('repeat', 'play_pause_stop'), mini({ hide: { repeat: false } })])(
  '$type',
  (config) => {
    test.each([
      ['off', 'all'],
      ['all', 'one'],
      ['one', 'off'],
    ])('turns repeat from %s to %s', (repeat, next) => {
      expect(callsOf(player(config, 'playing', { repeat }), 'repeat_set')).toMatchObject([
        { data: { repeat: next } },
      ]);
    });

    test('offers both play and pause where the state is only assumed', () => {
      expect(servicesOf(player(config, 'on', { assumed_state: true }))).toEqual(
        expect.arrayContaining(['media_play', 'media_pause']),
      );
    });
  },
);

test.each([
  [mushroom('on_off'), 'turn_off'],
  [{ type: 'custom:bubble-card', card_type: 'media-player', hide: { play_pause_button: true } }, 'turn_off'],
  [mini({ toggle_power: false }), 'turn_off'],
  [mini(), 'turn_on'],
])('on standby, the power button of %j sends %s', (config, service) => {
  expect(servicesOf(player(config, 'standby'))).toEqual([service]);
});

describe('mini-media-player', () => {
  test.each([
    [{ hide: { play_pause: true, play_stop: false } }, 'paused', 'media_play'],
    [{ hide: { play_pause: true, play_stop: false } }, 'playing', 'media_stop'],
    [{ hide: { controls: true }, replace_mute: 'play_stop' }, 'paused', 'media_play'],
    [{ hide: { controls: true }, replace_mute: 'stop' }, 'paused', 'media_stop'],
  ])('with %j, while %s, sends %s', (config, state, service) => {
    expect(servicesOf(player(mini(config), state)).filter((each) => /play$|stop/.test(each))).toEqual([
      service,
    ]);
  });

  test('moves the volume by its own step with the stateless buttons', () => {
    const { taps } = player(mini({ volume_stateless: true, volume_step: 2 }));
    expect(taps.flatMap((tap) => (tap.kind === 'step' ? tap.by : []))).toEqual([-0.02, 0.02]);
  });

  test('leaves the volume of a synchronised group to the server', () => {
    const config = mini({ speaker_group: { platform: 'sonos', sync_volume: true } });
    const volumes = (group_members) =>
      servicesOf(player(config, 'playing', { group_members })).filter((each) => each.startsWith('volume'));
    expect(volumes(['media_player.den', 'media_player.hall'])).toEqual([]);
    expect(volumes(['media_player.den'])).toContain('volume_set');
  });

  test('tells a script its player, and sends no data with media', () => {
    const buttons = [
      { type: 'script', id: 'script.radio', data: { station: 1 } },
      { type: 'music', id: 'a', data: { entity_id: 'media_player.other' } },
    ];
    expect(
      callsOf(player(mini({ shortcuts: { buttons } })))
        .slice(-2)
        .map(({ data }) => data),
    ).toEqual([
      { entity_id: 'media_player.den', station: 1 },
      { entity_id: 'media_player.den', media_content_type: 'music', media_content_id: 'a' },
    ]);
  });
});
