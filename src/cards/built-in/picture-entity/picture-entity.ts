import { defineCard, type CardKind } from '@/cards/core/card';
import { entityField, flagField, rawField } from '@/cards/core/fields';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { imageFields } from '@/cards/kit/pictures/image-config';
import { pictureSourceOf } from '@/cards/kit/pictures/picture';
import { pictureFace } from '@/cards/kit/pictures/picture-face';
import { captionFooter, pictureLayout } from '@/cards/kit/pictures/picture-layout';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const schema = v.object({
  ...imageFields,
  entity: entityField,
  name: rawField,
  show_name: flagField,
  show_state: flagField,
  show_entity_picture: flagField,
  tap_action: rawField,
});

export const pictureEntityCard: CardKind = defineCard(schema, (config, context) => {
  const domain = domainOf(config.entity);
  const hasOwnPicture = config.show_entity_picture || ['camera', 'image', 'person'].includes(domain);
  if (!hasOwnPicture && !config.image && !config.state_image && !config.camera_image)
    throw new Error(context.locale.t('picture.noImage'));
  const entity = readEntity(context, config.entity);
  if (!entity) return missingEntityCard(context, config.entity);

  const own = pictureSourceOf(entity)?.address;
  const face = pictureFace(context, {
    ...config,
    image: config.show_entity_picture ? (own ?? config.image) : (config.image ?? own),
    camera_image: domain === 'camera' ? config.entity : config.camera_image,
  });
  const name = entityName(context, entity, config.name);
  const state = stateText(context, entity);
  const footer = captionFooter(
    config.show_name === false ? undefined : name,
    config.show_state === false ? undefined : state,
  );
  const control = spokenControl(context, config.tap_action, { entityId: entity.entityId, name, state });
  return {
    ...pictureLayout(context.theme, face, control, footer),
    drawn: face.canShow ? 'native' : 'placeholder',
  };
});
pictureEntityCard.takesTheme = true;
