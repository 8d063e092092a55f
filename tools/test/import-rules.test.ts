import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

test.each([
  ['cards/core/any', '@/cards/kit/layout/block', false],
  ['cards/kit/tile/any', '@/cards/built-in/tile/tile', false],
  ['cards/kit/tile/any', '../../registry', false],
  ['cards/rows/any', '@/cards/badges/badge', false],
  ['cards/built-in/tile/any', '@/cards/custom/shared/joined', false],
  ['cards/built-in/tile/any', '../map/markers', false],
  ['cards/custom/mushroom/any', '@/cards/built-in/map/markers', false],
  ['cards/custom/mushroom/any', '@/cards/custom/bubble-card/bubble-card', false],
  ['dashboard/any', '@/cards/custom/layout-card/tracks', false],
  ['home-assistant/any', '@/demo/in-process', false],
  ['cards/custom/mushroom/any', '@/cards/built-in/map/map', true],
  ['cards/custom/mushroom/any', '@/cards/custom/shared/joined', true],
  ['cards/built-in/tile/any', '@/cards/features/draw-feature', true],
])('%s may import %s: %s', async (file, source, isAllowed) => {
  const [{ messages }] = await eslint.lintText(`export { part } from '${source}';`, {
    filePath: `src/${file}.ts`,
  });
  expect(messages.map(({ ruleId }) => ruleId.replace(/.*\//, ''))[0]).toBe(
    isAllowed ? undefined : 'no-restricted-imports',
  );
});
