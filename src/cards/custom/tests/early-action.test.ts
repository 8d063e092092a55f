import { describe, expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { callsOf, shown } from './testing';

const entities = [testEntity('switch.pump', 'on'), testEntity('media_player.den', 'playing')];
const target = { entity_id: 'switch.pump' };

describe.each([
  { type: 'custom:mini-graph-card', entities: ['switch.pump'] },
  { type: 'custom:mini-media-player', entity: 'media_player.den' },
])('$type', (config) => {
  const card = (tap_action) => shown({ ...config, tap_action }, { entities });

  test.each([
    { action: 'toggle' },
    { action: 'perform-action', perform_action: 'switch.turn_off', target },
    { action: 'call-service', service: 'switch.turn_off', target },
  ])('does not act on %j, which the card does not know', (action) => {
    expect(card(action).taps.map(({ kind }) => kind)).toEqual(['open']);
  });

  test('calls a service with its service_data alone', () => {
    const action = {
      action: 'call-service',
      service: 'switch.turn_off',
      service_data: target,
      data: { a: 1 },
    };
    expect(callsOf(card(action)).map(({ data }) => data)).toEqual([target]);
  });

  test('opens its url', () => {
    expect(card({ action: 'url', url: 'https://a.example' }).taps).toMatchObject([
      { url: 'https://a.example' },
    ]);
  });
});
