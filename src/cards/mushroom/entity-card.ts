import { entityIcon } from '@/entities/icon';
import { iconBadge } from '@/entities/icon-badge';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import * as v from '@/libraries/valibot';
import { rect } from '@/scene/shapes';
import type { CardKind } from '../card';
import type { ControlModel } from '../controls/model';
import { subjectOf, type Subject } from '../controls/subject';
import { entityField, flagField, rawField, textField } from '../fields';
import { missingEntityCard } from '../parts/notice';
import { entityPicture } from '../parts/picture';
import { spokenAction } from '../parts/spoken-action';
import { templatedName } from '../parts/templated-name';
import { TILE_ICON_SIZE, type CornerBadge } from '../parts/tile-icon';
import { isColored } from './active';
import { inactiveColor, mushroomColor } from './colors';
import { controlStrip } from './control-strip';
import { infoText } from './info';
import { mushroomLayout } from './layout';

const commonSchema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  layout: textField,
  primary_info: textField,
  secondary_info: textField,
  icon_type: textField,
  collapsible_controls: flagField,
  tap_action: rawField,
  // The earlier names of the four choices above.
  vertical: flagField,
  hide_name: flagField,
  hide_state: flagField,
  hide_icon: flagField,
  use_entity_picture: flagField,
  use_media_artwork: flagField,
});

/** What sets one of Mushroom's entity cards apart from the others. */
export interface Traits {
  /** As a config would name it. */
  color: unknown;
  /** The colour tells the state, so it stays while the entity is inactive. */
  keepsColor?: boolean;
  /** A tap toggles, unless the config says otherwise. */
  toggles?: boolean;
  /** Shown in place of the name. */
  title?: string;
  state?: string;
  badge?: CornerBadge;
  controls?: (ControlModel | false | undefined)[];
}

export const PICTURE_AREA = rect(0, 0, TILE_ICON_SIZE, TILE_ICON_SIZE);

export function defineEntityCard<Shape extends v.ObjectEntries>(
  shape: Shape,
  traitsOf: (subject: Subject, options: v.InferOutput<v.Mapping<Shape>>) => Traits,
): CardKind {
  const ownSchema = v.object(shape);
  return (raw, context) => {
    const { theme } = context;
    const config = v.parse(commonSchema, raw);
    const {
      layout = config.vertical ? 'vertical' : 'default',
      primary_info: primaryInfo = config.hide_name ? 'none' : 'name',
      secondary_info: secondaryInfo = config.hide_state ? 'none' : 'state',
      icon_type: iconType = config.hide_icon
        ? 'none'
        : config.use_entity_picture || config.use_media_artwork
          ? 'entity-picture'
          : 'icon',
    } = config;
    const entity = readEntity(context, config.entity);
    if (!entity)
      return {
        ...missingEntityCard(context, config.entity),
        grid: { columns: layout === 'horizontal' ? 12 : 6, rows: 1 },
      };

    const subject = subjectOf(context, entity, templatedName(context, entity, config.name));
    const traits = traitsOf(subject, v.parse(ownSchema, raw));
    const isOn = isColored(entity);
    const ownColor = mushroomColor(theme, traits.color) ?? inactiveColor(theme);
    const color =
      isOn || (traits.keepsColor && entity.state !== 'unavailable') ? ownColor : inactiveColor(theme);
    const controlColor = traits.keepsColor || entity.state === 'off' ? color : ownColor;
    const texts = {
      name: traits.title || subject.name,
      state: traits.state ?? stateContent(context, entity, 'state'),
    };
    const models =
      config.collapsible_controls && !isOn ? [] : (traits.controls ?? []).filter((model) => !!model);
    const spoken = { entityId: entity.entityId, name: subject.name, state: texts.state };
    const row = spokenAction(context, config.tap_action, traits.toggles ? 'toggle' : 'more-info', spoken);
    const details = spokenAction(context, undefined, 'more-info', spoken);
    return mushroomLayout(theme, {
      icon: entityIcon(context, entity, config.icon),
      color,
      disc: true,
      hidesIcon: iconType === 'none',
      picture: iconType === 'entity-picture' ? entityPicture(context, entity, PICTURE_AREA) : undefined,
      badge: traits.badge ?? (entity.state === 'unavailable' ? iconBadge(context, entity) : undefined),
      pending: context.home.isPending(entity.entityId),
      primary: infoText(context, entity, primaryInfo, texts)?.trim() ?? '',
      secondary: infoText(context, entity, secondaryInfo, texts),
      vertical: layout === 'vertical',
      inlineFeatures: layout === 'horizontal',
      features: models.length > 0 ? [controlStrip(subject, models, controlColor)] : [],
      // A tap that narrowly misses a control must not switch the device.
      ...(row?.tap.kind === 'call' ? { row, body: details } : { body: row }),
    });
  };
}
