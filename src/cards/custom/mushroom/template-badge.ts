import type { Badge, BadgeKind } from '@/cards/core/badge';
import type { CardContext, RawConfig } from '@/cards/core/card';
import { spokenAction } from '@/cards/kit/actions/spoken-action';
import { entityName } from '@/entities/name';
import { mushroomColor } from './colors';
import { symbolOf, templated } from './templates';
import { mushroom, WHOLE_CONFIG } from './upstream';

/** The template badge and the template chip, which differ in the name of their colour and little else. */
export const templateBadge: BadgeKind = mushroom({ followed: WHOLE_CONFIG }, resolve);

function resolve(config: RawConfig, context: CardContext): Badge[] {
  const options = templated(config, context);
  const { entity, read, lacks } = options;
  const isChip = config.type === 'template';
  const [label, content] = [isChip ? '' : read('label'), read('content')];
  const { icon = lacks('content') ? 'help' : undefined, picture } = symbolOf(context, options);
  const color = mushroomColor(context.theme, read(isChip ? 'icon_color' : 'color'));
  if (!icon && !content) return [];
  const name = label || (entity ? entityName(context, entity) : content);
  const subject = { entityId: entity?.entityId, name, state: name === content ? undefined : content };
  return [
    {
      icon,
      picture,
      color: color ?? (isChip ? context.theme.text : undefined),
      label: content ? label : undefined,
      content,
      control: spokenAction(context, config.tap_action, isChip && entity ? 'toggle' : 'none', subject),
    },
  ];
}
