import type { CardKind } from '@/cards/core/card';
import type { Options } from '@/cards/core/declared-options';
import { entityField, flagField, rawField, textField } from '@/cards/core/fields';
import { unlessScripted } from '@/cards/custom/shared/scripted';
import { spokenAction } from '@/cards/kit/actions/spoken-action';
import type { ControlModel } from '@/cards/kit/controls/model';
import { subjectOf, type Subject } from '@/cards/kit/controls/subject';
import { entityPicture } from '@/cards/kit/pictures/picture';
import { templatedName } from '@/cards/kit/templates/templated-name';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { TILE_ICON_SIZE, type CornerBadge } from '@/cards/kit/tile/tile-icon';
import { entityIcon } from '@/entities/icon';
import { iconBadge } from '@/entities/icon-badge';
import { readEntity } from '@/entities/read';
import * as v from '@/libraries/valibot';
import { rect } from '@/scene/shapes';
import { isColored } from './active';
import { inactiveColor, mushroomColor } from './colors';
import { controlStrip } from './control-strip';
import { INFO_CHOICES, infoText, usualState } from './info';
import { mushroomLayout } from './layout';
import { mushroom } from './upstream';

const commonSchema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  layout: textField,
  primary_info: textField,
  secondary_info: textField,
  icon_type: textField,
  tap_action: rawField,
  // The earlier names of the four choices above.
  vertical: flagField,
  hide_name: flagField,
  hide_state: flagField,
  hide_icon: flagField,
  use_entity_picture: flagField,
  use_media_artwork: flagField,
});

const COMMON_CHOICES = {
  layout: 'default horizontal vertical',
  primary_info: INFO_CHOICES,
  secondary_info: INFO_CHOICES,
  icon_type: 'icon entity-picture none',
};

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

/** The card follows the options of `shape`, and `choices` has the values of those that are enumerated. */
export function defineEntityCard<Shape extends v.ObjectEntries>(
  shape: Shape,
  traitsOf: (subject: Subject, options: v.InferOutput<v.Mapping<Shape>>) => Traits,
  choices?: Options['choices'],
): CardKind {
  const ownSchema = v.object(shape);
  const kind: CardKind = (raw, context) => {
    const { theme } = context;
    const config = v.parse(commonSchema, raw);
    const layout = config.layout ?? (config.vertical ? 'vertical' : 'default');
    const primaryInfo = config.primary_info || (config.hide_name ? 'none' : 'name');
    const secondaryInfo = config.secondary_info || (config.hide_state ? 'none' : 'state');
    const hasPicture = config.use_entity_picture || config.use_media_artwork;
    const iconType = config.icon_type || (config.hide_icon ? 'none' : hasPicture ? 'entity-picture' : 'icon');
    const entity = readEntity(context, config.entity);
    if (!entity)
      return {
        ...missingEntityCard(context, config.entity),
        grid: { columns: layout === 'horizontal' ? 12 : 6, rows: 1 },
      };

    const name = templatedName(context, entity, config.name);
    const subject = subjectOf(context, entity, name);
    const traits = traitsOf(subject, v.parse(ownSchema, raw));
    const isOn = isColored(entity);
    const ownColor = mushroomColor(theme, traits.color) ?? inactiveColor(theme);
    const color =
      isOn || (traits.keepsColor && entity.state !== 'unavailable') ? ownColor : inactiveColor(theme);
    const controlColor = traits.keepsColor || entity.state === 'off' ? color : ownColor;
    const texts = {
      name: traits.title || name,
      state: traits.state ?? usualState(context, entity),
    };
    const models =
      raw.collapsible_controls && !isOn ? [] : (traits.controls ?? []).filter((model) => !!model);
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
  const followed = Object.keys({ ...commonSchema.entries, ...shape }).join(' ');
  return mushroom({ followed, choices: { ...COMMON_CHOICES, ...choices } }, unlessScripted(kind));
}
