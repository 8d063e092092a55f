import type { RawConfig } from '@/cards/card';
import type { Surroundings } from '@/entities/surroundings';
import * as v from '@/libraries/valibot';

/** Makes a dashboard's, view's or section's config from the server's registries, as the frontend does. */
export type Strategy = (options: RawConfig, s: Surroundings) => RawConfig;

/** No field of the schema may be required, since nothing catches a strategy's fault. */
export function defineStrategy<Options>(
  schema: v.Schema<Options>,
  generate: (options: Options, s: Surroundings) => RawConfig,
): Strategy {
  return (options, s) => generate(v.parse(schema, options), s);
}
