import { z } from 'zod';
import type { EntityDisplay } from './entity';
import { CommandError } from './errors';
import type { Session } from './session';
import type { EntitySelection } from './states';

const maybeText = z.string().nullish();
const precision = z.number().int().min(0).max(20).nullish().catch(null);

const entries = z.record(
  z.string(),
  z
    .object({
      platform: z.string(),
      name: maybeText,
      original_name: maybeText,
      icon: maybeText,
      translation_key: maybeText,
      has_entity_name: z.boolean().optional(),
      next_name_part: maybeText,
      device_id: maybeText,
      area_id: maybeText,
      entity_category: maybeText,
      hidden_by: maybeText,
      labels: z.array(z.string()).optional(),
      options: z
        .object({
          sensor: z
            .object({ display_precision: precision, suggested_display_precision: precision })
            .optional(),
        })
        .nullish(),
    })
    .nullable()
    .catch(null),
);

const displayList = z.object({
  entity_categories: z.record(z.string(), z.string()),
  entities: z.array(
    z
      .object({
        ei: z.string(),
        pl: z.string(),
        en: maybeText,
        ic: maybeText,
        tk: maybeText,
        hn: z.boolean().optional(),
        np: maybeText,
        di: maybeText,
        ai: maybeText,
        ec: z.number().optional(),
        hb: z.boolean().optional(),
        lb: z.array(z.string()).optional(),
        dp: precision,
      })
      .nullable()
      .catch(null),
  ),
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
  return new Map(
    reply.entities
      .filter((entry) => entry !== null)
      .map((entry): [string, EntityDisplay] => [
        entry.ei,
        {
          entityId: entry.ei,
          platform: entry.pl,
          displayPrecision: entry.dp ?? null,
          name: entry.en ?? null,
          icon: entry.ic ?? null,
          translationKey: entry.tk ?? undefined,
          hasEntityName: entry.hn,
          nextNamePart: entry.np ?? undefined,
          deviceId: entry.di ?? undefined,
          areaId: entry.ai ?? undefined,
          category: entry.ec === undefined ? undefined : reply.entity_categories[entry.ec],
          hidden: entry.hb,
          labels: entry.lb,
        },
      ]),
  );
}
