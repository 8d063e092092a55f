import type { RawConfig } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import * as v from '@/libraries/valibot';

/** Makes a dashboard's, view's or section's config from the server's registries, as the frontend does. */
export type Strategy = (options: RawConfig, env: Environment) => RawConfig;

/** No field of the schema may be required, since nothing catches a strategy's fault. */
export function defineStrategy<Options>(
  schema: v.Schema<Options>,
  generate: (options: Options, env: Environment) => RawConfig,
): Strategy {
  return (options, env) => generate(v.parse(schema, options), env);
}
