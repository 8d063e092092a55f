import * as v from 'valibot';

export type { InferInput, InferOutput, ObjectEntries } from 'valibot';
export {
  any, array, boolean, check, custom, fallback, forward, getDotPath, gtValue, isoDate, isValiError, lazy,
  literal, maxCodePoints, maxValue, minValue, nonEmpty, nullable, nullish, optional, parse, picklist, pipe,
  rawTransform, regex, safeInteger, safeParse, startsWith, strictObject, strictTuple, string, toDate,
  toLowerCase, trim, tupleWithRest, union, unknown, url,
} from 'valibot'; // prettier-ignore

export type Schema<Output = unknown, Input = unknown> = v.GenericSchema<Input, Output>;

type ObjectOf<Entries extends v.ObjectEntries> = v.ObjectSchema<Entries, undefined>;

export interface Mapping<Entries extends v.ObjectEntries> extends v.GenericSchema<
  v.InferInput<ObjectOf<Entries>>,
  v.InferOutput<ObjectOf<Entries>>
> {
  entries: Entries;
}

// Valibot takes a list for an object and infinity for a number. YAML can hold both, so these do not.

const notList = v.custom<unknown>((value) => !Array.isArray(value), 'Expected an object but received a list');
const finiteNumber = v.pipe(v.number(), v.finite());

function unlessList<Output>(schema: Schema<Output>): Schema<Output> {
  return v.pipe(notList, schema);
}

export function object<const Entries extends v.ObjectEntries>(entries: Entries): Mapping<Entries> {
  return Object.assign(unlessList(v.object(entries)), { entries }) as Mapping<Entries>;
}

export function looseObject<const Entries extends v.ObjectEntries>(
  entries: Entries,
): Schema<v.InferOutput<v.LooseObjectSchema<Entries, undefined>>> {
  return unlessList(v.looseObject(entries));
}

export function record<Key extends v.GenericSchema<string>, Value extends Schema>(
  key: Key,
  value: Value,
): Schema<v.InferOutput<v.RecordSchema<Key, Value, undefined>>> {
  return unlessList(v.record(key, value));
}

/** Unlike `record`, it keeps keys such as `constructor`, which a script's variables may be named. */
export const anyRecord: Schema<Record<string, unknown>> = v.pipe(
  v.custom<Record<string, unknown>>(
    (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  ),
  v.transform(({ ['__proto__']: _unsafe, ...safe }) => safe),
);

export function number(): v.GenericSchema<number> {
  return finiteNumber;
}

export function int(): v.GenericSchema<number> {
  return v.pipe(v.number(), v.safeInteger());
}

/** Undefined if the value does not fit. */
export function parsed<Output>(schema: Schema<Output>, value: unknown): Output | undefined {
  const result = v.safeParse(schema, value);
  return result.success ? result.output : undefined;
}

/** An object skips the pipe of a key that is missing, unless the pipe starts with a default. */
const evenIfMissing = v.optional(v.unknown(), () => undefined);

/** Changes a value after the schema has accepted it. */
export function mapped<Output, Input, Result>(
  schema: Schema<Output, Input>,
  change: (value: Output) => Result,
): Schema<Result, Input> {
  return v.pipe(evenIfMissing, schema as Schema<Output>, v.transform(change)) as Schema<Result, Input>;
}

/** Changes a value before the schema sees it. */
export function preprocess<Output>(
  change: (value: unknown) => unknown,
  schema: Schema<Output>,
): Schema<Output> {
  return v.pipe(evenIfMissing, v.transform(change), schema);
}
