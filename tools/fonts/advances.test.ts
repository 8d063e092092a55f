import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { widgetFonts } from '@/platform/widget-fonts';
import common from '@/scene/advances/common.json';
import further from '@/scene/advances/further.json';
import { readAdvances } from './advances';
import { fontFiles } from './files';

test('the stored advances are those of the installed fonts', () => {
  expect({ common, further }).toEqual(readAdvances());
});

test.each(Object.entries(fontFiles))('the stored metrics of %s are those of its file', (family, file) => {
  const { ascent, descent, bbox, unitsPerEm: em } = openSync(file);
  expect(widgetFonts[family]).toEqual({
    ascent: ascent / em,
    descent: -descent / em,
    top: bbox.maxY / em,
    bottom: -bbox.minY / em,
  });
  // Android finds a font by the name of its file.
  expect(file.endsWith(`/${family}.ttf`)).toBe(true);
});
