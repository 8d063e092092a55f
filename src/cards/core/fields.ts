import { usableTimeZone } from '@/i18n/time-zone';
import * as v from '@/libraries/valibot';

// Configs are typed into YAML, and the frontend shrugs at most slips. So an optional field that is
// null or of the wrong kind reads as absent, and a number in quotes reads as the number.

export function optional<T>(schema: v.Schema<T>): v.Schema<T | undefined> {
  // Most options are absent, and in this order those cost one step.
  return v.optional(v.fallback(schema as v.Schema<T | undefined>, undefined));
}

const scalarText = v.union([v.string(), v.mapped(v.number(), String)]);
const filledText = v.pipe(v.string(), v.trim(), v.nonEmpty());
const numeric = v.union([v.number(), v.pipe(v.mapped(filledText, Number), v.number())]);

export const textField = optional(scalarText);
export const numberField = optional(numeric);
export const flagField = optional(v.boolean());
export const recordField = optional(v.anyRecord);
/** For values that a shared reader takes as they are: names, actions, conditions and nested cards. */
export const rawField = v.optional(v.unknown());
export const timeZoneField = optional(v.mapped(v.string(), usableTimeZone));
export const entityField = filledText;

/** A list in which a lone item counts as a list of one and items that do not fit are left out. */
export function listField<T>(item: v.Schema<T>): v.Schema<T[] | undefined> {
  return v.optional(
    v.mapped(v.unknown(), (value) =>
      value == null ? undefined : [value].flat().flatMap((each) => fitting(item, each)),
    ),
  );
}

function fitting<T>(schema: v.Schema<T>, value: unknown): T[] {
  const parsed = v.safeParse(schema, value);
  return parsed.success ? [parsed.output] : [];
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A lone value counts as a list of one. */
export function listOf(value: unknown): unknown[] {
  return value == null ? [] : [value].flat();
}
