import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { darkTheme, lightTheme } from '@/scene/theme';
import { personOfUser, serverCondition } from '@/snapshot/resources/conditions';
import { currentUser } from '@/snapshot/resources/server';
import { conditionsMet } from './conditions';

const byTheServer = { condition: 'sun', after: 'sunset' };
const context = () =>
  testContext({
    entities: [
      testEntity('light.lamp', 'on', { brightness: 128 }),
      testEntity('sensor.limit', '100'),
      testEntity('input_select.mode', 'on'),
      testEntity('person.me', 'Work', { in_zones: ['zone.work', 'zone.town'] }),
      testEntity('zone.work', '1', { friendly_name: 'Work' }),
      testEntity('zone.town', '1', { friendly_name: 'Town' }),
    ],
    displays: [{ entityId: 'zone.town', labels: ['near'] }],
    resources: [
      [currentUser, { id: 'me' }],
      [personOfUser('me'), 'person.me'],
      [serverCondition(byTheServer), true],
    ],
  });
const [on, off] = ['on', 'off'].map((state) => ({ condition: 'state', state }));

test.each([
  [on, true],
  [{ entity: 'light.lamp', state_not: ['on'] }, false],
  [{ condition: 'state', state: 'input_select.mode' }, true],
  [{ condition: 'state', entity_id: 'light.lamp', attribute: 'brightness', state: 128 }, true],
  [{ condition: 'numeric_state', attribute: 'brightness', above: 'sensor.limit' }, true],
  [{ condition: 'numeric_state', attribute: 'brightness', below: 128 }, false],
  [{ condition: 'numeric_state', above: 0 }, false],
  [{ condition: 'screen', media_query: '(max-width: 400px) and (orientation: portrait)' }, true],
  [{ condition: 'screen', media_query: '(width < 600px)' }, true],
  [{ condition: 'screen', media_query: '(width >= 600px)' }, false],
  [{ condition: 'screen', media_query: '((' }, false],
  [{ condition: 'time', after: '22:00', before: '12:30', weekdays: ['wed'] }, true],
  [{ condition: 'time', weekdays: ['thu'] }, false],
  [{ condition: 'user', users: ['me'] }, true],
  [{ condition: 'view_columns', min: 2 }, false],
  [{ condition: 'location', locations: ['Work'] }, true],
  [{ condition: 'location', away: true }, false],
  [{ condition: 'location', target: { label_id: 'near' } }, true],
  [{ condition: 'location', target: { entity_id: 'zone.town' }, match_mode: 'active_zone' }, false],
  [{ condition: 'location', target: { label_id: 'near', exclude: { entity_id: 'zone.town' } } }, false],
  [{ condition: 'or', conditions: [off, on] }, true],
  [{ condition: 'and', conditions: [off, on] }, false],
  [{ condition: 'not', conditions: [off, on] }, true],
  [{ ...off, enabled: false }, true],
  [byTheServer, true],
  [{ condition: 'template', value_template: '{{ unfetched }}' }, false],
])('%j is %s', (condition, expected) => {
  expect(conditionsMet([condition], context(), 'light.lamp')).toBe(expected);
});

test("a location is judged without reading every entity's state", () => {
  const given = context();
  expect(conditionsMet([{ condition: 'location', locations: ['Work'] }], given)).toBe(true);
  expect(given.home.readKeys).not.toContain('catalogue');
});

test('a condition behind one that fails is fetched all the same', () => {
  const given = context();
  conditionsMet([off, byTheServer], given, 'light.lamp');
  expect(given.home.readKeys).toContain(serverCondition(byTheServer).key);
});

test.each([
  ['light', true],
  ['dark', false],
])('both themes show the same cards for the colour scheme %s, since they share tap areas', (scheme, met) => {
  const condition = { condition: 'screen', media_query: `(prefers-color-scheme: ${scheme})` };
  const inThemes = [lightTheme, darkTheme].map((theme) => conditionsMet(condition, { ...context(), theme }));
  expect(inThemes).toEqual([met, met]);
});
