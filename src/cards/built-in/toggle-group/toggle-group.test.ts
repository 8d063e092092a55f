import { expect, test } from 'vitest';
import { drawCard, tapAt, testContext, testEntity } from '@/cards/testing';
import { toggleGroupCard } from './toggle-group';

function tapOn(...states) {
  const entities = states.map((state, at) => testEntity(`light.l${at}`, state));
  const card = toggleGroupCard(
    { entities: entities.map(({ entityId }) => entityId) },
    testContext({ entities }),
  );
  return tapAt(drawCard(card), 100, 28)?.tap;
}

test('turns all off while any is on', () => {
  expect(tapOn('off', 'on', 'unavailable')).toMatchObject({
    service: 'turn_off',
    target: { entity_id: ['light.l0', 'light.l1'] },
    expect: [{ entityId: 'light.l1', state: 'off' }],
  });
});

test('turns all on while none is', () => {
  expect(tapOn('unknown', 'off')).toMatchObject({ domain: 'light', service: 'turn_on' });
});

test('cannot be tapped while none can be reached', () => {
  expect(tapOn('unavailable')).toBeUndefined();
});
