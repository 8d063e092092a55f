import { entityIcon } from '@/entities/icon';
import { lookUp } from '@/entities/lookup';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { centred } from '@/scene/shapes';
import type { Badge } from '../badges/badge';
import type { CardContext, RawConfig } from '../card';
import { conditionsMet } from '../conditions';
import { flagField, isRecord, rawField, textField } from '../fields';
import { entityPicture } from '../parts/picture';
import { spokenAction } from '../parts/spoken-action';
import { templatedName } from '../parts/templated-name';
import { weatherIcon } from '../weather/icons';
import { isNightNow } from '../weather/outlook';
import { isColored } from './active';
import { mushroomColor } from './colors';
import { infoText } from './info';
import { alarmColor, bulbColor } from './state-colors';
import { templateBadge } from './template-badge';

/** A chip is a badge. A spacer takes the spare room of its line. */
export type Chip = Badge | 'spacer';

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
  traitsOf: (entity: EntityState, config: Config, context: CardContext) => ChipTraits,
): ChipKind {
  return (raw, context) => {
    const config = v.parse(schema, raw);
    const entity = readEntity(context, config.entity ?? '');
    if (!entity) return [];
    const { entityId } = entity;
    const traits = traitsOf(entity, config, context);
    const texts = {
      name: templatedName(context, entity, config.name),
      state: traits.state ?? stateContent(context, entity, 'state'),
    };
    const color = mushroomColor(context.theme, traits.color) ?? context.theme.text;
    return [
      {
        icon: entityIcon(context, entity, config.icon),
        color: context.home.isPending(entityId) ? faded(color, 0.6) : color,
        picture: config.use_entity_picture
          ? (area, radius) => entityPicture(context, entity, area, radius)
          : traits.picture,
        content: infoText(context, entity, config.content_info ?? 'state', texts),
        control: spokenAction(context, config.tap_action, traits.toggles ? 'toggle' : 'more-info', {
          entityId,
          ...texts,
        }),
      },
    ];
  };
}

const weatherChip = entityChip((entity, config, context) => ({
  picture: (area) => [weatherIcon(centred(area, 22), entity.state, isNightNow(context), context.theme)],
  state: [
    ...(config.show_conditions ? [stateText(context, entity)] : []),
    ...(config.show_temperature ? [stateContent(context, entity, 'temperature')] : []),
  ].join(' · '),
}));

const actionChip: ChipKind = (raw, context) => {
  const { entity, icon = 'flash', icon_color: color, tap_action: action } = v.parse(schema, raw);
  // It has no words of its own, so a screen reader says the icon's.
  const name = icon.replace(/^\w+:/, '').replace(/-/g, ' ');
  const control = spokenAction(context, action, entity ? 'more-info' : 'none', { entityId: entity, name });
  return [{ icon, color: mushroomColor(context.theme, color) ?? context.theme.text, control }];
};

/** The sidebar and the quick bar belong to the frontend, so their chips open it. */
function frameChip(usualIcon: string, kind: 'back' | 'open'): ChipKind {
  return ({ icon }, { theme, locale }) => [
    {
      icon: v.parse(textField, icon) || usualIcon,
      color: theme.text,
      control: { tap: { kind }, label: locale.t(kind === 'back' ? 'widget.back' : 'card.opensOnServer') },
    },
  ];
}

const kinds: Record<string, ChipKind> = {
  action: actionChip,
  'alarm-control-panel': entityChip((entity) => ({ color: alarmColor(entity) })),
  back: frameChip('arrow-left', 'back'),
  conditional: ({ conditions, chip }, context) =>
    conditionsMet(conditions, context) ? resolveChip(chip, context) : [],
  entity: entityChip((entity, { icon_color }) => ({ color: isColored(entity) ? icon_color : undefined })),
  light: entityChip((entity, config) => ({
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
