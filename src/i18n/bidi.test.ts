import { expect, test } from 'vitest';
import { withWholeQuantities } from './bidi';

test.each([
  ['حاليًا: -5.2 °C', 'حاليًا: [-5.2 °C]'],
  ['تدفئة · \u200e-3° · 45%', 'تدفئة · [-3°] · [45%]'],
  ['\u061c-٥٫٢ °C', '[-٥٫٢ °C]'],
  ['19 km/h (ش)', '[19 km/h] (ش)'],
  ['غاز 1.28 m³', 'غاز [1.28 m³]'],
  ['قبل 5 دقائق · 10:40', 'قبل 5 دقائق · 10:40'],
  ['غرفة 10-20', 'غرفة 10-20'],
  ['غرفة Room 2 lamp', 'غرفة Room 2 lamp'],
  ['Outside · -5 °C', 'Outside · -5 °C'],
])('%s is isolated as %s', (text, shown) => {
  expect(withWholeQuantities(text).replaceAll('\u2066', '[').replaceAll('\u2069', ']')).toBe(shown);
});
