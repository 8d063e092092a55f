import {
  config,
  pipe,
  transform,
  type output,
  type ZodMiniPipe,
  type ZodMiniTransform,
  type ZodMiniType,
} from 'zod/mini';
import type { ParsePayload } from 'zod/v4/core';
import english from 'zod/v4/locales/en.js';

export type { input, output, ZodMiniObject, ZodMiniType } from 'zod/mini';
export { $ZodError as ZodError, type $ZodShape as ZodMiniShape } from 'zod/v4/core';
export {
  _default, any, array, boolean, catch, coerce, custom, discriminatedUnion, enum, extend, gte, int, iso, lazy, literal,
  looseObject, lte, maxLength, minLength, nullable, nullish, number, object, optional, partial, partialRecord, pipe,
  positive, prefault, prettifyError, record, refine, regex, startsWith, strictObject, string, toLowerCase, trim,
  tuple, union, unknown, url,
} from 'zod/mini'; // prettier-ignore

config(english());

/** Changes a value after the schema has accepted it. */
export function mapped<Schema extends ZodMiniType, Result>(
  schema: Schema,
  change: (value: output<Schema>, context: ParsePayload) => Result,
): ZodMiniPipe<Schema, ZodMiniTransform<Awaited<Result>, output<Schema>>> {
  return pipe(schema, transform(change));
}

/** Changes a value before the schema sees it. */
export function preprocess<Schema extends ZodMiniType>(
  change: (value: unknown) => unknown,
  schema: Schema,
): ZodMiniPipe<ZodMiniTransform<unknown, unknown>, Schema> {
  return pipe(transform(change), schema as ZodMiniType) as ZodMiniPipe<
    ZodMiniTransform<unknown, unknown>,
    Schema
  >;
}
