import { pictureEntityCard } from '@/cards/built-in/picture-entity/picture-entity';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { listField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { joined } from '@/cards/custom/shared/joined';
import { entityList } from '@/cards/kit/entities/entity-list';
import * as v from '@/libraries/valibot';

const UPSTREAM: Upstream = {
  project: 'custom-cards/surveillance-card',
  release: '0.0.7',
  options: {
    nested: { cameras: { followed: 'entity', style: 'motion_entity' } },
    style: `focus_motion focus_interval thumb_interval thumb_position update_interval camera_view muted
      show_capture_buttons recording_duration`,
  },
};

const camerasField = entityList(v.object({ entity: listField(v.string()) }));

/** Each camera's still, at full width. */
export const surveillanceCard = adapt(UPSTREAM, (config, context: CardContext) => {
  const stills = (v.parse(camerasField, config.cameras) ?? [])
    .flatMap(({ entity }) => entity ?? [])
    .flatMap(
      (entity) => pictureEntityCard({ entity, show_state: false, aspect_ratio: '16:9' }, context) ?? [],
    );
  if (stills.length === 0) throw new LeftToServer();
  return joined(context, stills);
});
