import type { RawConfig } from '@/cards/core/card';
import { isRecord, listOf } from '@/cards/core/fields';
import { domainOf, isEntityId } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';

/** A row with any other option may show or do what a tile would not. */
const PLAIN_OPTIONS = ['entity', 'name', 'icon', 'secondary_info', 'state_color'];

/** For the controls that these have at the end of their rows. */
const FEATURES: Record<string, string> = {
  cover: 'cover-open-close',
  input_number: 'numeric-input',
  input_select: 'select-options',
  number: 'numeric-input',
  select: 'select-options',
};

export function rowsAsTiles({ entities, header, footer }: RawConfig): RawConfig[] | undefined {
  const rows = listOf(entities)
    .map((row): RawConfig => (isRecord(row) ? row : { entity: row }))
    .filter(({ type }) => type !== 'divider');
  const tiles = rows.flatMap(({ entity, name, icon, ...rest }) => {
    if (!isEntityId(entity) || Object.keys(rest).some((key) => !PLAIN_OPTIONS.includes(key))) return [];
    const type = lookUp(FEATURES, domainOf(entity));
    return { type: 'tile', entity, name, icon, features: type ? [{ type }] : [] };
  });
  return tiles.length === rows.length && !header && !footer ? tiles : undefined;
}
