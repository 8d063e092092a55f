import { defineCard, type CardKind } from '@/cards/core/card';
import { rawField, textField } from '@/cards/core/fields';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { imageFields } from '@/cards/kit/pictures/image-config';
import { pictureFace } from '@/cards/kit/pictures/picture-face';
import { pictureLayout } from '@/cards/kit/pictures/picture-layout';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { entityName } from '@/entities/name';
import * as v from '@/libraries/valibot';

const schema = v.object({
  image: imageFields.image,
  image_entity: textField,
  alt_text: textField,
  tap_action: rawField,
});

export const pictureCard: CardKind = defineCard(schema, (config, context) => {
  const { t } = context.locale;
  const { image_entity: entityId } = config;
  if (!config.image && !entityId) throw new Error(t('picture.noImage'));
  const entity = entityId ? context.home.state(entityId) : undefined;
  if (entityId && !entity) return missingEntityCard(context, entityId);

  const name = config.alt_text ?? (entity ? entityName(context, entity) : t('picture.picture'));
  const face = pictureFace(context, config);
  const control = spokenControl(context, config.tap_action, { entityId, name });
  return {
    ...pictureLayout(context.theme, face, control),
    masonrySize: 5,
    drawn: face.canShow ? 'native' : 'placeholder',
  };
});
pictureCard.takesTheme = true;
