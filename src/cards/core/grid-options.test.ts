import { expect, test } from 'vitest';
import { gridOptionsOf } from './grid-options';

test('a negative size is left out, so that a card keeps its own', () => {
  expect(gridOptionsOf({ grid_options: { columns: 'full', rows: -2, min_rows: 1 } })).toEqual({
    columns: 'full',
    min_rows: 1,
  });
  expect(gridOptionsOf({ layout_options: { grid_columns: 2, grid_min_rows: -1 } })).toEqual({ columns: 6 });
});
