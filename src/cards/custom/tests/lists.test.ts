import { describe, expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const schedule = (id, state, friendly_name, more) =>
  testEntity(`switch.schedule_${id}`, state, {
    friendly_name,
    timeslots: [],
    entities: ['light.porch'],
    ...more,
  });
const media = [
  { title_default: '$title', line1_default: '$release', line2_default: '$number - $studio - $runtime' },
  { title: 'Tides', release: '$day, $time', airdate: '2026-06-18T20:00:00Z', number: 'S1E2', runtime: 45 },
  { title: 'Dunes', flag: true },
];
const entities = [
  testEntity('light.porch', 'off', { friendly_name: 'Porch' }),
  schedule('a', 'off', 'Holiday', { tags: ['away'] }),
  schedule('b', 'on', 'Scheduler Schedule #b', {
    next_trigger: '2026-06-17T15:00:00Z',
    next_slot: 1,
    actions: [{ service: 'light.turn_on' }, { service: 'light.turn_off' }],
  }),
  testEntity('sensor.shows', '2', { data: JSON.stringify(media) }),
];
const card = (type, config, dashboard?) =>
  shown({ type: `custom:${type}`, ...config }, { entities }, dashboard);

describe('scheduler-card', () => {
  test('lists what comes next first, each with its switch', () => {
    const { texts, taps } = card('scheduler-card', {});
    expect(texts).toEqual(['Turn off Porch', 'in 3 hours', 'Holiday', 'Off']);
    expect(taps.filter(({ kind }) => kind === 'call')).toMatchObject([
      { service: 'turn_off', target: { entity_id: 'switch.schedule_b' } },
      { service: 'turn_on', target: { entity_id: 'switch.schedule_a' } },
    ]);
  });

  test('filters by tags and entities once it does not discover', () => {
    const own = (config) => card('scheduler-card', { discover_existing: false, ...config }).texts[0];
    expect(own({ tags: 'away', include: ['light'] })).toBe('Holiday');
    expect(own({ include: ['climate'] })).toBe('Nothing matches right now');
  });
});

test('upcoming-media-card fills in the lines, without the parts that have no value', () => {
  const shows = (config) => card('upcoming-media-card', { entity: 'sensor.shows', ...config }).texts;
  expect(shows({})).toEqual(['Tides', 'Thursday, 20:00', 'S1E2 · 45m', 'Dunes']);
  expect(shows({ hide_unflagged: true })).toEqual(['Dunes']);
});

describe('navbar-card', () => {
  const home = { icon: 'mdi:home', label: 'Home', url: '/lovelace/home', selected: '[[[ return true ]]]' };

  test("takes routes from a template, and unfolds a route's pop-up", () => {
    const routes = [
      home,
      { icon: 'mdi:sofa', popup: [{ icon: 'mdi:bed', label: 'Bed', url: '/lovelace/bed' }] },
    ];
    const dashboard = { 'navbar-templates': { main: { routes, mobile: { show_labels: true } } } };
    const { texts, taps } = card('navbar-card', { template: 'main' }, dashboard);
    expect(texts).toEqual(['Home', 'Bed']);
    expect(taps.map(({ path }) => path)).toEqual(['/lovelace/home', '/lovelace/bed']);
  });

  test.each(['label', 'icon', 'badge'])('a script in %s leaves the route', (option) => {
    const { taps } = card('navbar-card', { routes: [{ ...home, [option]: '[[[ return 1 ]]]' }] });
    expect(taps.map(({ path }) => path)).toEqual(['/lovelace/home']);
  });

  test.each(['hidden', 'url'])('a script in %s makes a placeholder', (option) => {
    expect(card('navbar-card', { routes: [{ ...home, [option]: '[[[ return 1 ]]]' }] }).drawn).toEqual([
      'placeholder',
    ]);
  });
});
