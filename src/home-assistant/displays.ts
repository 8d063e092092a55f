import * as v from '@/libraries/valibot';
import type { EntityDisplay } from './entity';
import { CommandError } from './errors';
import type { Session } from './session';

type Entry = Record<string, unknown> | null;

// Entries are checked as they are read, which is several times quicker than a schema for each.
const entries = v.custom<Record<string, Entry>>((reply) => typeof reply === 'object' && reply !== null);
const displayList = v.object({
  entity_categories: v.record(v.string(), v.string()),
  entities: v.custom<Entry[]>(Array.isArray),
});

/** Registry entries by entity id; null for an entity that is not registered. */
export type Displays = Map<string, EntityDisplay | null>;

/** A named entry is three times as long as a listed one, so past this many the whole list is the shorter. */
const MOST_NAMED = 1500;

/** Undefined if the server refuses, since states can be shown without their entries. */
export async function fetchDisplays(
  session: Session,
  selection: string[] | 'all',
): Promise<Displays | undefined> {
  try {
    return await (selection === 'all' || selection.length > MOST_NAMED
      ? fetchAll(session)
      : fetchNamed(session, selection));
  } catch (error) {
    if (error instanceof CommandError) return undefined;
    throw error;
  }
}

async function fetchNamed(session: Session, entityIds: string[]): Promise<Displays> {
  const reply = await session.command(
    { type: 'config/entity_registry/get_entries', entity_ids: entityIds },
    entries,
  );
  return new Map(
    entityIds.map((entityId): [string, EntityDisplay | null] => {
      const entry = reply[entityId];
      if (typeof entry?.platform !== 'string') return [entityId, null];
      const sensor = (entry.options as { sensor?: Entry } | null | undefined)?.sensor;
      return [
        entityId,
        {
          entityId,
          platform: entry.platform,
          displayPrecision:
            precisionOf(sensor?.display_precision) ?? precisionOf(sensor?.suggested_display_precision),
          name: (textOf(entry.name) ?? textOf(entry.original_name)) || null,
          icon: textOf(entry.icon) ?? null,
          translationKey: textOf(entry.translation_key),
          hasEntityName: entry.has_entity_name === true || undefined,
          nextNamePart: textOf(entry.next_name_part),
          deviceId: textOf(entry.device_id),
          areaId: textOf(entry.area_id),
          category: textOf(entry.entity_category),
          hidden: Boolean(entry.hidden_by) || undefined,
          labels: textsOf(entry.labels),
        },
      ];
    }),
  );
}

async function fetchAll(session: Session): Promise<Displays> {
  const reply = await session.command({ type: 'config/entity_registry/list_for_display' }, displayList);
  const displays: Displays = new Map();
  for (const entry of reply.entities) {
    if (typeof entry?.ei !== 'string' || typeof entry.pl !== 'string') continue;
    const { ec } = entry;
    displays.set(entry.ei, {
      entityId: entry.ei,
      platform: entry.pl,
      displayPrecision: precisionOf(entry.dp),
      name: textOf(entry.en) ?? null,
      icon: textOf(entry.ic) ?? null,
      translationKey: textOf(entry.tk),
      hasEntityName: entry.hn === true || undefined,
      nextNamePart: textOf(entry.np),
      deviceId: textOf(entry.di),
      areaId: textOf(entry.ai),
      category: typeof ec === 'number' ? reply.entity_categories[ec] : undefined,
      hidden: entry.hb === true || undefined,
      labels: textsOf(entry.lb),
    });
  }
  return displays;
}

function textOf(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

function textsOf(value: unknown): string[] | undefined {
  return Array.isArray(value) ? value.filter((each) => typeof each === 'string') : undefined;
}

function precisionOf(value: unknown): number | null {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= 20 ? value : null;
}
