import { expect, test } from 'vitest';
import { contains } from '@/scene/areas';
import { rect } from '@/scene/shapes';
import { lightTheme } from '@/scene/theme';
import { iconEmblem } from './emblem';

test.each([rect(0, 0, 140, 220), rect(0, 0, 220, 140)])('an emblem stays within $width×$height', (area) => {
  const [disc] = iconEmblem(lightTheme, { icon: 'cast', color: lightTheme.primary })(area);
  expect(contains(area, disc)).toBe(true);
});
