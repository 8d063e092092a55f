import * as z from '@/libraries/zod';

// Configs are typed into YAML, and the frontend shrugs at most slips. So an optional field that is
// null or of the wrong kind reads as absent, and a number in quotes reads as the number.

export function optional<T>(schema: z.ZodMiniType<T>): z.ZodMiniType<T | undefined> {
  // Most options are absent, and in this order those cost one step.
  return z.optional(z.catch(schema as z.ZodMiniType<T | undefined>, undefined));
}

const scalarText = z.union([z.string(), z.mapped(z.number(), String)]);
const numeric = z.lazy(() =>
  z.union([z.number(), z.pipe(z.mapped(z.string().check(z.trim(), z.minLength(1)), Number), z.number())]),
);

export const textField = optional(scalarText);
export const numberField = optional(numeric);
export const flagField = optional(z.boolean());
export const recordField = optional(z.lazy(() => z.record(z.string(), z.unknown())));
/** For values that a shared reader takes as they are: names, actions, conditions and nested cards. */
export const rawField = z.optional(z.unknown());
export const timeZoneField = optional(z.custom<string>(isTimeZone));
export const entityField = z.string().check(z.trim(), z.minLength(1));

/** A list in which a lone item counts as a list of one and items that do not fit are left out. */
export function listField<T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[] | undefined> {
  return z.optional(
    z.mapped(z.unknown(), (value) =>
      value == null ? undefined : [value].flat().flatMap((each) => fitting(item, each)),
    ),
  );
}

function fitting<T>(schema: z.ZodMiniType<T>, value: unknown): T[] {
  const parsed = schema.safeParse(value);
  return parsed.success ? [parsed.data] : [];
}

function isTimeZone(timeZone: unknown): boolean {
  try {
    return typeof timeZone === 'string' && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
