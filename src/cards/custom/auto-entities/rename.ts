import type { RawConfig } from '@/cards/core/card';
import type { Options } from '@/cards/core/declared-options';
import { flagField, listField, optional, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Environment } from '@/entities/environment';
import { entityName, friendlyName } from '@/entities/name';
import { areaOf, deviceOf } from '@/entities/place';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

type Method = (entity: EntityState, env: Environment) => string | undefined;

const device: Method = ({ entityId }, { home }) => deviceOf(home, entityId)?.name;
const area: Method = ({ entityId }, { home }) => areaOf(home, entityId)?.name;
const without =
  (prefixOf: Method): Method =>
  (entity, env) => {
    const [name, prefix = ''] = [friendlyName(entity), prefixOf(entity, env)];
    return (name.toLowerCase().startsWith(prefix.toLowerCase()) && name.slice(prefix.length).trim()) || name;
  };

const METHODS: Record<string, Method> = {
  name: friendlyName,
  friendly_name: friendlyName,
  device,
  area,
  remove_device: without(device),
  remove_area: without(area),
};

export const RENAME_OPTIONS: Options = {
  followed: 'type find replace prepend append trim capitalize',
  choices: { method: Object.keys(METHODS).join(' ') },
  unsupported: 'separator ignore_case eval_js',
};

export const renameField = optional(
  v.object({
    type: listField(v.unknown()),
    method: textField,
    find: listField(v.string()),
    replace: listField(v.string()),
    prepend: textField,
    append: textField,
    trim: flagField,
    capitalize: flagField,
  }),
);

/** Replacements can multiply one another. */
const LONGEST_NAME = 255;
/** `find` holds regular expressions, which are followed as long as they are plain words. */
const PATTERN_SIGN = /[\\^$.*+?()[\]{}|]/;

export function renamed(
  entry: RawConfig,
  rename: v.InferOutput<typeof renameField>,
  env: Environment,
): RawConfig {
  const { type = [], method, find = [], replace = [], prepend = '', append = '' } = rename ?? {};
  const isAsked = type.length > 0 || method || find.length > 0 || prepend || append;
  const entity = isAsked && isEntityId(entry.entity) ? env.home.state(entry.entity) : undefined;
  if (!entity) return entry;
  if (find.some((each) => PATTERN_SIGN.test(each))) throw new LeftToServer();
  const parts = type.map((part) => (typeof part === 'string' ? { type: part } : part));
  const base =
    parts.length > 0 ? entityName(env, entity, parts) : lookUp(METHODS, method || 'name')?.(entity, env);
  if (base === undefined) return entry;
  const replaced = find.reduce(
    (name, each, at) => name.replaceAll(each, replace[at] ?? '').slice(0, LONGEST_NAME),
    base,
  );
  const whole = prepend + replaced + append;
  const name = rename?.trim ? whole.trim() : whole;
  return { ...entry, name: rename?.capitalize ? name.charAt(0).toUpperCase() + name.slice(1) : name };
}
