import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { canvasFor } from './canvas';

vi.mock('@/platform/device', () => ({ readDevice: () => ({ fontScale: 1 }) }));

test('a larger font never enlarges a widget less, at any size', () => {
  const side = fc.integer({ min: 60, max: 260 });
  const percent = fc.integer({ min: 80, max: 200 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), percent, (size, wanted) => {
      const scaleAt = (each) => canvasFor(size, each / 100).scale;
      expect(scaleAt(wanted + 30)).toBeGreaterThanOrEqual(scaleAt(wanted));
    }),
    { seed: 1, numRuns: 500 },
  );
});
