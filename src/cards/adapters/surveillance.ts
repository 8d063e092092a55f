import * as v from '@/libraries/valibot';
import type { CardKind } from '../card';
import { entityList } from '../parts/entity-list';
import { pictureEntityCard } from '../picture/picture-entity';
import { placeholderCard } from '../placeholder/placeholder';
import { joined } from './joined';

const camerasField = entityList(v.object({ entity: v.string() }));

/** surveillance-card, with each camera at full width. */
export const surveillanceCard: CardKind = (config, context) => {
  const stills = (v.parse(camerasField, config.cameras) ?? []).flatMap(
    ({ entity }) => pictureEntityCard({ entity, show_state: false, aspect_ratio: '16:9' }, context) ?? [],
  );
  return stills.length > 0 ? joined(context, stills) : placeholderCard(config, context);
};
