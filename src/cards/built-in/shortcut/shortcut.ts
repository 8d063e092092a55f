import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, rawField, textField } from '@/cards/core/fields';
import { destinationOf } from '@/cards/kit/actions/destination';
import { summaryTile } from '@/cards/kit/tile/summary-tile';
import { actionControl } from '@/entities/actions';
import * as v from '@/libraries/valibot';

const schema = v.object({
  label: textField,
  description: textField,
  icon: textField,
  color: rawField,
  vertical: flagField,
  tap_action: rawField,
});

export const shortcutCard: CardKind = defineCard(schema, (config, context) => {
  const { label, icon, tap_action: action = { action: 'none' } } = config;
  const destination = label && icon ? {} : destinationOf(context, action);
  const primary = label || destination.title || '';
  return summaryTile(context, {
    icon: icon || destination.icon || 'link',
    color: config.color ?? context.theme.primary,
    primary,
    secondary: config.description,
    vertical: config.vertical,
    control: actionControl(context, action, undefined, primary || undefined),
  });
});
