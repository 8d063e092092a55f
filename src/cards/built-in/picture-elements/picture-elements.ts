import { defineCard, type CardKind } from '@/cards/core/card';
import { listField, textField } from '@/cards/core/fields';
import { freeTaps } from '@/cards/kit/actions/free-taps';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { imageFields } from '@/cards/kit/pictures/image-config';
import { pictureFace } from '@/cards/kit/pictures/picture-face';
import { titledLayout } from '@/cards/kit/pictures/titled-layout';
import * as v from '@/libraries/valibot';
import type { Rect, SceneNode } from '@/scene/nodes';
import { centred, group, whole } from '@/scene/shapes';
import { elementSchema, placeElements } from './elements';

const schema = v.object({ ...imageFields, title: textField, elements: listField(elementSchema) });

/** Most are floor plans, which are taller than a camera's picture. */
const USUAL_RATIO = 4 / 3;

export const pictureElementsCard: CardKind = defineCard(schema, (config, context) => {
  const { t } = context.locale;
  if (!config.image && !config.image_entity && !config.camera_image && !config.state_image)
    throw new Error(t('picture.noImage'));
  const face = pictureFace(context, config, USUAL_RATIO);

  /** The elements belong to points of the picture, so a low card shrinks it and never crops it. */
  function draw(area: Rect, hasMark?: boolean): SceneNode[] {
    const ratio = face.ratio(area.width);
    const width = Math.min(area.width, area.height * ratio);
    const stage = centred(area, width, width / ratio);
    const density = (context.density * face.fetchWidth(area.width)) / width;
    const elements = placeElements({ ...context, density }, config.elements ?? [], stage);
    const picture = face.draw(whole(stage), { isBare: elements.length > 0, hasMark });
    const nodes = [
      ...picture,
      ...elements.flatMap((each) => each.nodes),
      ...freeTaps(elements, whole(stage)),
    ];
    return [group(stage, nodes)];
  }

  const control = spokenControl(context, undefined, { name: config.title ?? t('picture.picture') });
  return {
    masonrySize: 4,
    grid: { crops: true },
    ...titledLayout(context.theme, { title: config.title, control, ratio: face.slotRatio, draw }),
  };
});
pictureElementsCard.takesTheme = true;
