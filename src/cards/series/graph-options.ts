import * as z from '@/libraries/zod';
import type { ValueAxis } from '@/scene/chart/chart';
import { flagField, listField, numberField, rawField, textField } from '../fields';

const graphEntity = z.object({
  entity: z.string().check(z.trim(), z.minLength(1)),
  name: rawField,
  color: rawField,
});

/** An entity's id alone stands for an entry with nothing else. */
export function entityEntries<T>(entry: z.ZodMiniType<T>): z.ZodMiniType<T[]> {
  const item = z.preprocess((each) => (typeof each === 'string' ? { entity: each } : each), entry);
  return z.pipe(listField(item), z.array(z.custom<T>()).check(z.minLength(1)));
}

/** What the history graph and the statistics graph share. */
export const graphOptions = z.object({
  title: textField,
  entities: entityEntries(graphEntity),
  min_y_axis: numberField,
  max_y_axis: numberField,
  fit_y_data: flagField,
  logarithmic_scale: flagField,
});

export function graphAxis(config: z.output<typeof graphOptions>, unit: string | undefined): ValueAxis {
  const { min_y_axis: min, max_y_axis: max } = config;
  const limits = config.fit_y_data ? { softMin: min, softMax: max } : { min, max };
  return { ...limits, unit, logarithmic: config.logarithmic_scale };
}
