import { entityName } from '@/entities/name';
import { domainOf, isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import { flagField, listField, optional, rawField, textField } from '../fields';
import { missingEntityCard } from '../parts/notice';
import { placeholderCard } from '../placeholder/placeholder';
import { pictureFace } from './picture-face';
import { captionFooter, pictureLayout } from './picture-layout';
import { spokenControl } from './spoken-control';

interface Still {
  /** The first that is a camera's id is shown. */
  cameras: (string | undefined)[];
  title?: string;
  aspectRatio?: string;
}

/** A card that plays video shows its camera's still. One that names only a stream is left to the server. */
function stillCard(config: RawConfig, context: CardContext, { cameras, title, aspectRatio }: Still): Card {
  const entityId = cameras.find((id) => isEntityId(id) && domainOf(id) === 'camera');
  if (!entityId) return placeholderCard(config, context);
  const entity = context.home.state(entityId);
  if (!entity) return missingEntityCard(context, entityId);
  const face = pictureFace(context, { camera_image: entityId, aspect_ratio: aspectRatio });
  // The camera's dialog is not this card's player, so a tap opens the view.
  const control = spokenControl(context, undefined, { name: title ?? entityName(context, entity) });
  return pictureLayout(context.theme, face, control, captionFooter(title, undefined));
}

const stream = { entity: textField, url: textField };
const webrtcSchema = v.object({
  ...stream,
  poster: textField,
  title: textField,
  streams: listField(v.object(stream)),
});

export const webrtcCameraCard: CardKind = (config, context) => {
  const { entity, url, poster, title, streams: [first] = [] } = v.parse(webrtcSchema, config);
  return stillCard(config, context, { cameras: [first?.entity, first?.url, entity, url, poster], title });
};

const advancedSchema = v.object({
  cameras: listField(
    v.object({
      camera_entity: textField,
      title: textField,
      hide: flagField,
      webrtc_card: optional(v.object(stream)),
    }),
  ),
  dimensions: optional(v.object({ aspect_ratio_mode: textField, aspect_ratio: rawField })),
});

/** Also under its earlier name, frigate-card. Its first camera is the one it opens with. */
export const advancedCameraCard: CardKind = (config, context) => {
  const { cameras = [], dimensions } = v.parse(advancedSchema, config);
  const camera = cameras.find((each) => !each.hide);
  const isStatic = dimensions?.aspect_ratio_mode === 'static';
  return stillCard(config, context, {
    cameras: [camera?.camera_entity, camera?.webrtc_card?.entity],
    title: camera?.title,
    aspectRatio: isStatic ? [dimensions.aspect_ratio ?? '16:9'].flat().join(':') : undefined,
  });
};
