import type { Chip } from '@/cards/badges/chip-rows';
import type { Badge } from '@/cards/core/badge';
import type { CardContext, RawConfig } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import type { Options } from '@/cards/core/declared-options';
import { flagField, isRecord, rawField, textField } from '@/cards/core/fields';
import { spokenAction } from '@/cards/kit/actions/spoken-action';
import { entityPicture } from '@/cards/kit/pictures/picture';
import { templatedName } from '@/cards/kit/templates/templated-name';
import { weatherIcon } from '@/cards/kit/weather/icons';
import { isNightNow } from '@/cards/kit/weather/outlook';
import { attributeText } from '@/entities/attribute-text';
import { entityIcon } from '@/entities/icon';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { faded } from '@/scene/color';
import { centred } from '@/scene/shapes';
import { isColored } from './active';
import { mushroomColor } from './colors';
import { INFO_CHOICES, infoText, usualState } from './info';
import { alarmColor, bulbColor } from './state-colors';
import { templateBadge } from './template-badge';
import { mushroom } from './upstream';

type ChipKind = (config: RawConfig, context: CardContext) => Chip[];

const schema = v.object({
  entity: textField,
  name: rawField,
  icon: textField,
  icon_color: textField,
  content_info: textField,
  use_entity_picture: flagField,
  use_light_color: flagField,
  show_conditions: flagField,
  show_temperature: flagField,
  tap_action: rawField,
});

type Config = v.InferOutput<typeof schema>;

interface ChipTraits extends Pick<Badge, 'picture'> {
  color?: string;
  state?: string;
  toggles?: boolean;
}

/** A chip whose entity is missing is left out, as on the server. */
function entityChip(
  options: Options,
  traitsOf: (entity: EntityState, config: Config, context: CardContext) => ChipTraits,
): ChipKind {
  return mushroom(options, (raw, context: CardContext): Chip[] => {
    const config = v.parse(schema, raw);
    const entity = readEntity(context, config.entity ?? '');
    if (!entity) return [];
    const { entityId } = entity;
    const traits = traitsOf(entity, config, context);
    const texts = {
      name: templatedName(context, entity, config.name),
      state: traits.state ?? usualState(context, entity),
    };
    const color = mushroomColor(context.theme, traits.color) ?? context.theme.text;
    return [
      {
        icon: entityIcon(context, entity, config.icon),
        color: context.home.isPending(entityId) ? faded(color, 0.6) : color,
        picture: config.use_entity_picture
          ? (area, radius) => entityPicture(context, entity, area, radius)
          : traits.picture,
        content: infoText(context, entity, config.content_info || 'state', texts),
        control: spokenAction(context, config.tap_action, traits.toggles ? 'toggle' : 'more-info', {
          entityId,
          ...texts,
        }),
      },
    ];
  });
}

const namedChip = (more: string): Options => ({
  followed: `entity name icon tap_action ${more}`,
  choices: { content_info: INFO_CHOICES },
});

const weatherChip = entityChip(
  { followed: 'entity tap_action show_conditions show_temperature' },
  (entity, config, context) => ({
    picture: (area) => [weatherIcon(centred(area, 22), entity.state, isNightNow(context), context.theme)],
    state: [
      ...(config.show_conditions ? [stateText(context, entity)] : []),
      ...(config.show_temperature ? [attributeText(context, entity, 'temperature')] : []),
    ].join(' · '),
  }),
);

const actionChip: ChipKind = (raw, context) => {
  const { entity, icon = 'flash', icon_color: color, tap_action: action } = v.parse(schema, raw);
  // It has no words of its own, so a screen reader says the icon's.
  const name = icon.replace(/^\w+:/, '').replace(/-/g, ' ');
  const control = spokenAction(context, action, entity ? 'more-info' : 'none', { entityId: entity, name });
  return [{ icon, color: mushroomColor(context.theme, color) ?? context.theme.text, control }];
};

/** The sidebar and the quick bar belong to the frontend, so their chips open it. */
function frameChip(usualIcon: string, kind: 'back' | 'open'): ChipKind {
  return mushroom({ followed: 'icon' }, ({ icon }, { theme, locale }: CardContext): Chip[] => [
    {
      icon: v.parse(textField, icon) || usualIcon,
      color: theme.text,
      control: { tap: { kind }, label: locale.t(kind === 'back' ? 'widget.back' : 'card.opensOnServer') },
    },
  ]);
}

const kinds: Record<string, ChipKind> = {
  action: mushroom({ followed: 'entity icon icon_color tap_action' }, actionChip),
  'alarm-control-panel': entityChip(namedChip(''), (entity) => ({ color: alarmColor(entity) })),
  back: frameChip('arrow-left', 'back'),
  conditional: ({ conditions, chip }, context) =>
    conditionsMet(conditions, context) ? resolveChip(chip, context) : [],
  entity: entityChip(namedChip('icon_color use_entity_picture'), (entity, { icon_color }) => ({
    color: isColored(entity) ? icon_color : undefined,
  })),
  light: entityChip(namedChip('use_light_color'), (entity, config) => ({
    color: isColored(entity) ? bulbColor(entity, config) : undefined,
    toggles: true,
  })),
  menu: frameChip('menu', 'open'),
  quickbar: frameChip('magnify', 'open'),
  spacer: () => ['spacer'],
  template: templateBadge,
  weather: weatherChip,
};

export function resolveChip(config: unknown, context: CardContext): Chip[] {
  return isRecord(config) ? (lookUp(kinds, String(config.type))?.(config, context) ?? []) : [];
}
