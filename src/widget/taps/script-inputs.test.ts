import { expect, test } from 'vitest';
import { testEntity, testHome } from '@/cards/testing';
import { scriptFields } from '@/snapshot/resources/script-fields';
import { entitiesIn } from '@/snapshot/resources/target';
import { testCall as call } from './testing';
import { verdictOn } from './verdict';

const home = testHome({
  entities: [
    ...['note', 'plain', 'unread'].map((name) => testEntity(`script.${name}`, 'off')),
    testEntity('group.chores', 'off', { entity_id: ['script.plain', 'script.note'] }),
  ],
  resources: [
    [scriptFields('script.note'), { all: ['text', 'loud'], required: ['text'] }],
    [scriptFields('script.plain'), { all: ['loud'], required: [] }],
    [scriptFields('script.renamed'), { all: ['entity_id'], required: ['entity_id'] }],
    [entitiesIn({ area_id: ['den'] }), ['light.any', 'script.note']],
  ],
});

test.each([
  ['act', call('script.turn_on', 'script.plain')],
  ['act', call('script.turn_on', 'script.note', { variables: { text: '' } })],
  ['act', call('script.note', undefined, { text: 'Hello' })],
  ['act', call('script.renamed', 'light.any')],
  ['act', call('script.turn_off', 'script.note')],
  ['open', call('script.turn_on', 'script.note')],
  ['open', call('script.turn_on', 'script.note', { variables: { loud: true } })],
  ['open', call('script.turn_on', 'script.note', { text: 'Not a variable' })],
  ['open', { ...call('script.toggle', 'script.note'), confirm: {} }],
  ['open', call('script.note')],
  ['open', call('script.renamed')],
  ['open', call('homeassistant.turn_on', 'group.chores')],
  ['open', call('script.turn_on', { area_id: 'den' })],
  ['open', call('script.turn_on', 'script.unread')],
])('%s: %j', (rule, tap) => {
  expect(verdictOn(tap, home, { onCover: false, coverAllows: [] }).rule).toBe(rule);
});
