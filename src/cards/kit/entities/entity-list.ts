import { listField, rawField } from '@/cards/core/fields';
import { hasTimestampState } from '@/entities/domains';
import type { Environment } from '@/entities/environment';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

/** `format` is the earlier name of `time_format`. */
export const timeFormatFields = { time_format: rawField, format: rawField };

/** A bare id in a list of entities stands for `{ entity: id }`. */
export function withEntityKey(item: unknown): unknown {
  return typeof item === 'string' ? { entity: item } : item;
}

export function entityList<T>(item: v.Schema<T>): v.Schema<T[] | undefined> {
  return listField(v.preprocess(withEntityKey, item));
}

/** The state as a list shows it, where a moment is "5 minutes ago" unless the config says otherwise. */
export function listedState(
  env: Environment,
  entity: EntityState,
  { time_format, format }: { time_format?: unknown; format?: unknown },
): string {
  return hasTimestampState(entity)
    ? stateContent(env, entity, 'state', { timeFormat: time_format ?? format })
    : stateText(env, entity);
}
