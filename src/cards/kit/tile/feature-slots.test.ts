import { expect, test } from 'vitest';
import { rect } from '@/scene/shapes';
import { featureSlots } from './feature-slots';

test('features keep to the bottom of a card that has height to spare', () => {
  const { header, slots } = featureSlots({ width: 180, height: 184 }, { count: 2, inline: false }, true);
  expect(header).toEqual(rect(0, 0, 180, 76));
  expect(slots).toEqual([rect(12, 76, 156, 42), rect(12, 130, 156, 42)]);
});

test('a lone inline feature is lower than the others', () => {
  const { slots } = featureSlots({ width: 368, height: 56 }, { count: 1, inline: true }, true);
  expect(slots).toEqual([rect(200, 10, 156, 36)]);
});

test('below an inline feature the others pair up, and an odd one takes the whole row', () => {
  const { slots, dividers } = featureSlots({ width: 368, height: 184 }, { count: 4, inline: true }, true);
  expect(slots).toEqual([
    rect(200, 17, 156, 42),
    rect(12, 76, 156, 42),
    rect(200, 76, 156, 42),
    rect(12, 130, 344, 42),
  ]);
  expect(dividers).toEqual([rect(184, 76, 1, 42)]);
});
