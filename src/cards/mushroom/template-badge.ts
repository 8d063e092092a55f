import type { BadgeKind } from '../badges/badge';
import { entityName } from '@/entities/name';
import { spokenAction } from '../parts/spoken-action';
import { mushroomColor } from './colors';
import { symbolOf, templated } from './templates';

/** The template badge and the template chip, which differ in the name of their colour and little else. */
export const templateBadge: BadgeKind = (config, context) => {
  const options = templated(config, context);
  const { entity, read, lacks } = options;
  const isChip = config.type === 'template';
  const [label, content] = [read('label'), read('content')];
  const { icon = lacks('content') ? 'help' : undefined, picture } = symbolOf(context, options);
  const color = mushroomColor(context.theme, read(isChip ? 'icon_color' : 'color'));
  if (!icon && !label && !content) return [];
  const name = label || (entity ? entityName(context, entity) : content);
  const subject = { entityId: entity?.entityId, name, state: name === content ? undefined : content };
  return [
    {
      icon,
      picture,
      color: color ?? (isChip ? context.theme.text : undefined),
      label: content ? label : undefined,
      content: content || label,
      control: spokenAction(context, config.tap_action, isChip && entity ? 'toggle' : 'none', subject),
    },
  ];
};
