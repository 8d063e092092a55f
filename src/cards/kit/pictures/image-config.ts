import type { CardContext } from '@/cards/core/card';
import { optional, recordField, textField } from '@/cards/core/fields';
import { domainOf, isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { isDark } from '@/scene/theme';
import { pictureSourceOf, type PictureSource } from './picture';

const address = optional(
  v.union([
    v.pipe(v.string(), v.nonEmpty()),
    v.mapped(v.object({ media_content_id: v.string() }), (media) => media.media_content_id),
  ]),
);

/** The options by which every picture card and the image element choose their picture. */
export const imageFields = {
  entity: textField,
  image: address,
  image_entity: textField,
  camera_image: textField,
  state_image: recordField,
  state_filter: recordField,
  dark_mode_image: address,
  aspect_ratio: textField,
  fit_mode: optional(v.picklist(['cover', 'contain', 'fill'])),
};

export type ImageConfig = Partial<v.InferOutput<v.Mapping<typeof imageFields>>>;

export interface ChosenImage {
  source?: PictureSource;
  /** The pictures of the entity's other states, and of the dark theme, to have at hand when those change. */
  others: PictureSource[];
  /** The frontend would show it in grey. */
  isDull: boolean;
  isHidden: boolean;
}

const MOST_OTHERS = 3;
const OFF_STATES = ['off', 'closed', 'locked'];

function cameraSource(entityId: string): PictureSource | undefined {
  return isEntityId(entityId) ? { address: `/api/camera_proxy/${entityId}` } : undefined;
}

export function chooseImage(context: CardContext, config: ImageConfig): ChosenImage {
  const entity = config.entity ? context.home.state(config.entity) : undefined;
  const state = entity?.state ?? 'unavailable';
  const stateImages = config.state_image ?? {};
  const ofState = sourceAt(lookUp(stateImages, state));
  const filter = String(lookUp(config.state_filter ?? {}, state) ?? '');
  const isOff = !!config.entity && (!entity || OFF_STATES.includes(state));
  return {
    source: config.camera_image
      ? cameraSource(config.camera_image)
      : (ofState ?? plainSource(context, config)),
    others: [...Object.values(stateImages).slice(0, MOST_OTHERS), config.dark_mode_image].flatMap(
      (each) => sourceAt(each) ?? [],
    ),
    isDull: filter ? /grayscale\((1|100%)\)|saturate\(0%?\)/.test(filter) : isOff && !ofState,
    isHidden: /opacity\(0%?\)/.test(filter),
  };
}

function sourceAt(written: unknown): PictureSource | undefined {
  const parsed = v.parse(address, written);
  return parsed ? { address: parsed } : undefined;
}

function plainSource({ home, theme }: CardContext, config: ImageConfig): PictureSource | undefined {
  const entityId =
    config.image_entity ?? (domainOf(config.entity ?? '') === 'image' ? config.entity : undefined);
  const entity = entityId ? home.state(entityId) : undefined;
  const forDark = sourceAt(config.dark_mode_image);
  if (forDark && isDark(theme)) return forDark;
  return (entity && pictureSourceOf(entity)) ?? sourceAt(config.image);
}
