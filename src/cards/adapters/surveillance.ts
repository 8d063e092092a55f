import * as z from '@/libraries/zod';
import type { CardKind } from '../card';
import { entityList } from '../parts/entity-list';
import { pictureEntityCard } from '../picture/picture-entity';
import { placeholderCard } from '../placeholder/placeholder';
import { joined } from './joined';

const camerasField = entityList(z.object({ entity: z.string() }));

/** surveillance-card, with each camera at full width. */
export const surveillanceCard: CardKind = (config, context) => {
  const stills = (camerasField.parse(config.cameras) ?? []).flatMap(
    ({ entity }) => pictureEntityCard({ entity, show_state: false, aspect_ratio: '16:9' }, context) ?? [],
  );
  return stills.length > 0 ? joined(context, stills) : placeholderCard(config, context);
};
