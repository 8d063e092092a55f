import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, recordField } from '@/cards/core/fields';
import { filteredEntries, filterSchema } from '@/cards/kit/entities/filter';
import { conditionally } from '@/cards/kit/layout/container';
import * as v from '@/libraries/valibot';

const schema = v.object({ ...filterSchema.entries, card: recordField, show_empty: flagField });

export const entityFilterCard: CardKind = defineCard(schema, (config, context) => {
  const entities = filteredEntries(config, context);
  if (entities.length === 0 && config.show_empty === false) return null;
  return conditionally(context.card({ type: 'entities', ...config.card, entities }));
});
