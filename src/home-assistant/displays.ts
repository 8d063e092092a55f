import * as z from '@/libraries/zod';
import type { EntityDisplay } from './entity';
import { CommandError } from './errors';
import type { Session } from './session';
import type { EntitySelection } from './states';

const maybeText = z.nullish(z.string());
const precision = z.catch(z.nullish(z.custom<number>(isPrecision)), null);

const entries = z.record(
  z.string(),
  z.catch(
    z.nullable(
      z.object({
        platform: z.string(),
        name: maybeText,
        original_name: maybeText,
        icon: maybeText,
        translation_key: maybeText,
        has_entity_name: z.optional(z.boolean()),
        next_name_part: maybeText,
        device_id: maybeText,
        area_id: maybeText,
        entity_category: maybeText,
        hidden_by: maybeText,
        labels: z.optional(z.array(z.string())),
        options: z.nullish(
          z.object({
            sensor: z.optional(
              z.object({ display_precision: precision, suggested_display_precision: precision }),
            ),
          }),
        ),
      }),
    ),
    null,
  ),
);

// Its thousands of entries are checked as they are read, which is several times quicker than a schema for each.
const displayList = z.object({
  entity_categories: z.record(z.string(), z.string()),
  entities: z.custom<(Record<string, unknown> | null)[]>(Array.isArray),
});

/** Registry entries by entity id; null for an entity that is not registered. */
export type Displays = Map<string, EntityDisplay | null>;

/** Undefined if the server refuses, since states can be shown without their entries. */
export async function fetchDisplays(
  session: Session,
  selection: EntitySelection,
): Promise<Displays | undefined> {
  try {
    return await (selection === 'all' ? fetchAll(session) : fetchNamed(session, selection));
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
      if (!entry) return [entityId, null];
      const sensor = entry.options?.sensor;
      return [
        entityId,
        {
          entityId,
          platform: entry.platform,
          displayPrecision: sensor?.display_precision ?? sensor?.suggested_display_precision ?? null,
          name: (entry.name ?? entry.original_name) || null,
          icon: entry.icon ?? null,
          translationKey: entry.translation_key ?? undefined,
          hasEntityName: entry.has_entity_name || undefined,
          nextNamePart: entry.next_name_part ?? undefined,
          deviceId: entry.device_id ?? undefined,
          areaId: entry.area_id ?? undefined,
          category: entry.entity_category ?? undefined,
          hidden: Boolean(entry.hidden_by) || undefined,
          labels: entry.labels,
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
    const { dp, ec, lb } = entry;
    displays.set(entry.ei, {
      entityId: entry.ei,
      platform: entry.pl,
      displayPrecision: isPrecision(dp) ? dp : null,
      name: textOf(entry.en) ?? null,
      icon: textOf(entry.ic) ?? null,
      translationKey: textOf(entry.tk),
      hasEntityName: entry.hn === true || undefined,
      nextNamePart: textOf(entry.np),
      deviceId: textOf(entry.di),
      areaId: textOf(entry.ai),
      category: typeof ec === 'number' ? reply.entity_categories[ec] : undefined,
      hidden: entry.hb === true || undefined,
      labels: Array.isArray(lb) ? lb.filter((label) => typeof label === 'string') : undefined,
    });
  }
  return displays;
}

function textOf(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

function isPrecision(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= 20;
}
