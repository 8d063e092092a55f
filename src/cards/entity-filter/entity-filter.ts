import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { wrapped } from '../conditional/conditional';
import { flagField, recordField } from '../fields';
import { filteredEntries, filterSchema } from './filter';

const schema = v.object({ ...filterSchema.entries, card: recordField, show_empty: flagField });

export const entityFilterCard: CardKind = defineCard(schema, (config, context) => {
  const entities = filteredEntries(config, context);
  if (entities.length === 0 && config.show_empty === false) return null;
  return wrapped(context.card({ type: 'entities', ...config.card, entities }));
});
