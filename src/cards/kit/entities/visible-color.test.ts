import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { nodesOf, testEntity } from '@/cards/testing';
import { contrast } from '@/scene/color';
import { darkTheme, lightTheme } from '@/scene/theme';
import { visibleColor } from './visible-color';

test.each(['button', 'tile'])('the white icon of a %s shows on a white card', (type) => {
  const config = { type, entity: 'switch.pump', color: 'white' };
  const [icon] = nodesOf(shown(config, { entities: [testEntity('switch.pump', 'on')] }).nodes, 'icon');
  expect(contrast(icon.color, lightTheme.card)).toBeGreaterThan(1.4);
});

test('a colour that shows is kept, and black is lightened on a dark card', () => {
  expect(visibleColor(lightTheme, '#ffc107')).toBe('#ffc107');
  expect(visibleColor(darkTheme, '#ffffff')).toBe('#ffffff');
  expect(contrast(visibleColor(darkTheme, '#000000'), darkTheme.card)).toBeGreaterThan(1.4);
});
