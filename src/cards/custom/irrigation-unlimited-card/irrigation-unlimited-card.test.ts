import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { testEntity } from '@/cards/testing';

const part = (id, state, attributes) =>
  testEntity(`binary_sensor.irrigation_unlimited_${id}`, state, { enabled: true, index: 0, ...attributes });
const next = { next_start: '2026-06-17T15:00:00Z', next_duration: '0:20:00' };
const running = { current_start: '2026-06-17T11:55:00Z', current_duration: '0:10:00' };
const entities = [
  part('c1_m', 'off', { friendly_name: 'Garden', zone_count: 2, ...next }),
  part('c1_z2', 'on', { friendly_name: 'Beds', zone_id: '2', index: 1, ...running }),
  part('c1_z1', 'off', { friendly_name: 'Lawn', zone_id: '1', ...next }),
  part('c1_s1', 'off', { friendly_name: 'Round', zone_count: 2, schedule_count: 1 }),
  part('roof', 'off', { friendly_name: 'Roof', zone_count: 1, index: 1 }),
  part('roof_pots', 'off', { friendly_name: 'Pots', zone_id: 'pots', enabled: false, status: 'disabled' }),
];
const card = (config = {}, home = entities) =>
  shown({ type: 'custom:irrigation-unlimited-card', always_show_zones: true, ...config }, { entities: home });
const calls = (config) =>
  card(config).taps.flatMap(({ service, target, confirm }) =>
    service ? `${service} ${target.entity_id.split('unlimited_')[1]}${confirm ? '?' : ''}` : [],
  );

test('zones follow their controller, each with its next or present run', () => {
  expect(card({ show_controllers: 1 }).texts.join('|')).toBe(
    'Garden|in 3 hours · 20m|Lawn|in 3 hours · 20m|Beds|Until 12:05',
  );
  expect(card({ always_show_zones: false }).texts).not.toContain('Lawn');
  expect(card({ always_show_sequences: true }).texts).toContain('Round');
});

test('a run is confirmed, a running zone is cancelled, and a disabled one can only be enabled', () => {
  expect(calls({ show_controllers: '1' })).toEqual(
    expect.arrayContaining(['manual_run c1_z1?', 'cancel c1_z2']),
  );
  expect(calls({ show_controllers: 'roof' })).toEqual(['disable roof', 'enable roof_pots']);
});

test('without a controller that can be found it is a placeholder', () => {
  expect(card({}, []).drawn).toEqual(['placeholder']);
});
