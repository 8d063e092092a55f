import { omit } from '@/libraries/es-toolkit';
import type { CardKind } from '../card';
import { entitiesCard, loneRowCard } from '../entities/entities';
import { isRecord } from '../fields';
import { withEntityKey } from '../parts/entity-list';
import { placeholderCard } from '../placeholder/placeholder';

/** The card's options are the defaults of its rows. */
export const timerBarCard: CardKind = (config, context) => {
  const listed = [config.entities].flat().map(withEntityKey).filter(isRecord);
  const shared = omit(config, ['entities', 'name']);
  const rows = config.entities ? listed.map((own) => ({ ...shared, ...own })) : [config];
  // A `script` source is the delay in a script's configuration, which only the card reads.
  const readsScript = rows.some(({ duration }) => isRecord(duration) && duration.script);
  if (readsScript || !rows.some(({ entity }) => entity)) return placeholderCard(config, context);
  return config.entities
    ? entitiesCard({ title: config.name, entities: rows }, context)
    : loneRowCard(config, context);
};
