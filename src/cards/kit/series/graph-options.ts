import { entityField, flagField, listField, numberField, rawField, textField } from '@/cards/core/fields';
import * as v from '@/libraries/valibot';
import type { ValueAxis } from '@/scene/chart/chart';

const graphEntity = v.object({
  entity: entityField,
  name: rawField,
  color: rawField,
});

/** An entity's id alone stands for an entry with nothing else. */
export function entityEntries<T>(entry: v.Schema<T>): v.Schema<T[]> {
  const item = v.preprocess((each) => (typeof each === 'string' ? { entity: each } : each), entry);
  return v.pipe(
    v.mapped(listField(item), (entries = []) => entries),
    v.nonEmpty(),
  );
}

/** What the history graph and the statistics graph share. */
export const graphOptions = v.object({
  title: textField,
  entities: entityEntries(graphEntity),
  min_y_axis: numberField,
  max_y_axis: numberField,
  fit_y_data: flagField,
  logarithmic_scale: flagField,
});

export function graphAxis(config: v.InferOutput<typeof graphOptions>, unit: string | undefined): ValueAxis {
  const { min_y_axis: min, max_y_axis: max } = config;
  const limits = config.fit_y_data ? { softMin: min, softMax: max } : { min, max };
  return { ...limits, unit, logarithmic: config.logarithmic_scale };
}
