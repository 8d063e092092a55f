import type { BadgeKind } from '@/cards/core/badge';
import { rawField, recordField, textField } from '@/cards/core/fields';
import { destinationOf } from '@/cards/kit/actions/destination';
import { actionControl } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import * as v from '@/libraries/valibot';

const schema = v.object({ text: textField, icon: textField, color: rawField, tap_action: recordField });

export const shortcutBadge: BadgeKind = (raw, context) => {
  const { text, icon, color, tap_action: action } = v.parse(schema, raw);
  const destination = text && icon ? {} : destinationOf(context, action);
  const content = (text || destination.title)?.trim();
  return [
    {
      icon: icon || destination.icon || 'link',
      color: namedColor(context.theme, color) ?? context.theme.primary,
      content,
      control: action && actionControl(context, action, undefined, content),
    },
  ];
};
