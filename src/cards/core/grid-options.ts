import * as v from '@/libraries/valibot';
import type { GridOptions, RawConfig } from './card';
import { isRecord, numberField, optional } from './fields';

function countOr<Word extends string>(word: Word): v.Schema<Word | number | undefined> {
  return optional(v.union([v.literal(word), numberField]));
}

const gridSchema = v.object({
  columns: countOr('full'),
  rows: countOr('auto'),
  min_columns: numberField,
  max_columns: numberField,
  min_rows: numberField,
  max_rows: numberField,
});

/** The older `layout_options` count four columns across a section. */
const legacySchema = v.mapped(
  v.object({
    grid_columns: countOr('full'),
    grid_rows: countOr('auto'),
    grid_min_columns: numberField,
    grid_max_columns: numberField,
    grid_min_rows: numberField,
    grid_max_rows: numberField,
  }),
  (legacy) => ({
    columns: legacy.grid_columns === 'full' ? 'full' : tripled(legacy.grid_columns),
    rows: legacy.grid_rows,
    min_columns: tripled(legacy.grid_min_columns),
    max_columns: tripled(legacy.grid_max_columns),
    min_rows: legacy.grid_min_rows,
    max_rows: legacy.grid_max_rows,
  }),
);

function tripled(count: number | undefined): number | undefined {
  return count === undefined ? undefined : count * 3;
}

/** Only the options that the config sets to a possible size, so that they can be laid over a card's own. */
export function gridOptionsOf({ grid_options, layout_options }: RawConfig): GridOptions {
  const options = isRecord(grid_options)
    ? v.parse(gridSchema, grid_options)
    : isRecord(layout_options)
      ? v.parse(legacySchema, layout_options)
      : {};
  return Object.fromEntries(
    Object.entries(options).filter(([, value]) => value !== undefined && !(Number(value) < 0)),
  );
}
