import { defineCard, type CardKind } from '@/cards/core/card';
import { entityField, flagField, rawField, textField } from '@/cards/core/fields';
import { isAlerting } from '@/cards/kit/entities/alert-entities';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { summaryTile } from '@/cards/kit/tile/summary-tile';
import { tileSizing } from '@/cards/kit/tile/tile-layout';
import { actionControl } from '@/entities/actions';
import { stateColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import * as v from '@/libraries/valibot';

const schema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  alert_color: textField,
  clear_color: textField,
  hide_state: flagField,
  vertical: flagField,
  tap_action: rawField,
});

export const alertCard: CardKind = defineCard(schema, (config, context) => {
  const entity = readEntity(context, config.entity);
  if (!entity) return { ...missingEntityCard(context, config.entity), ...tileSizing(config) };
  const wish = isAlerting(entity) ? (config.alert_color ?? 'state') : (config.clear_color ?? 'none');
  const color = wish === 'state' ? stateColor(context, entity) : wish === 'none' ? undefined : wish;
  const name = entityName(context, entity, config.name);
  return summaryTile(context, {
    icon: entityIcon(context, entity, config.icon),
    color: color ?? context.theme.secondaryText,
    ground: color ? 'tinted' : undefined,
    primary: name,
    secondary: config.hide_state
      ? undefined
      : stateContent(context, entity, ['state', 'last_changed', 'area_name']),
    vertical: config.vertical,
    control: actionControl(context, config.tap_action, entity.entityId, name),
  });
});
