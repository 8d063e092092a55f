import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Rect } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { lightTheme } from '@/scene/theme';
import { walk } from '@/scene/transform';
import type { SliderModel } from '../model';
import { drawSlider } from './slider';

function drawn(width: number, scale: Partial<SliderModel>) {
  const set = (value: number) => ({ label: String(value), tap: { kind: 'refresh' as const } });
  const model: SliderModel = { kind: 'slider', value: undefined, min: 0, max: 100, step: 1, set, ...scale };
  const zones: (Rect & { sets: number })[] = [];
  const dots: number[] = [];
  const handles: number[] = [];
  walk(drawSlider(rect(10, 0, width, 42), model, { theme: lightTheme, color: '#ff0000' }), (node, area) => {
    if (node.kind === 'tap') zones.push({ ...area, sets: Number(node.label) });
    if (node.kind === 'box' && area.width <= 4)
      (area.height === 4 ? dots : handles).push(area.x + area.width / 2);
  });
  const setAt = (x: number) => zones.find((zone) => zone.x <= x && x < zone.x + zone.width)?.sets;
  return { stops: zones.map(({ sets }) => sets), dots, handles, setAt };
}

test('the dots of a half-width brightness bar set 25, 50, 75 and 100, though the finger is a little off', () => {
  const { dots, setAt } = drawn(152, { skipsMin: true });
  for (const off of [-10, 0, 10]) expect(dots.map((x) => setAt(x + off))).toEqual([25, 50, 75, 100]);
});

test('on any bar, each dot and the handle that it brings lie in the zone that sets them', () => {
  const scales = fc.record({
    min: fc.integer({ min: -20, max: 20 }),
    steps: fc.oneof(fc.integer({ min: 1, max: 14 }), fc.integer({ min: 1, max: 4000 })),
    skipsMin: fc.boolean(),
  });
  fc.assert(
    fc.property(scales, fc.integer({ min: 32, max: 700 }), ({ min, steps, skipsMin }, width) => {
      const scale = { min, max: min + steps, skipsMin };
      const { stops, dots, setAt } = drawn(width, scale);
      expect(dots.map(setAt)).toEqual(stops);
      for (const gradient of [undefined, ['#000000', '#ffffff']]) {
        const handles = stops.flatMap((value) => drawn(width, { ...scale, value, gradient }).handles);
        expect(handles.map(setAt)).toEqual(stops);
      }
    }),
    { seed: 13, numRuns: 200 },
  );
});
