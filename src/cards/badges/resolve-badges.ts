import type { Badge, BadgeKind } from '@/cards/core/badge';
import type { CardContext } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { builtInType } from '@/cards/core/element-type';
import { isRecord, listOf } from '@/cards/core/fields';
import { isLeftToServer } from '@/cards/core/left-to-server';
import { filteredEntries, filterSchema } from '@/cards/kit/entities/filter';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { rateBadge } from './energy-badges';
import { alertBadge, entityBadge, stateLabelBadge } from './entity-badge';
import { shortcutBadge } from './shortcut-badge';

const filterBadge: BadgeKind = (config, context) =>
  resolveBadges(filteredEntries(v.parse(filterSchema, config), context), context);

/** Each kind is behind a function, so that its code is evaluated only when a view uses it. */
const kinds = new Map<string, () => BadgeKind>(
  Object.entries({
    alert: () => alertBadge,
    entity: () => entityBadge,
    'entity-filter': () => filterBadge,
    'gas-total': () => rateBadge('gas'),
    'power-total': () => rateBadge('home'),
    shortcut: () => shortcutBadge,
    'state-label': () => stateLabelBadge,
    'water-total': () => rateBadge('water'),
  }),
);

export function builtInBadgeTypes(): string[] {
  return [...kinds.keys()];
}

/** The visible badges of a view's `badges`. Each fails alone. */
export function resolveBadges(configs: unknown, context: CardContext): Badge[] {
  return listOf(configs).flatMap((each) => {
    const config = isRecord(each) ? each : { entity: each, show_name: true };
    const entityId = isEntityId(config.entity) ? config.entity : undefined;
    try {
      if (config.disabled === true || !conditionsMet(config.visibility, context, entityId)) return [];
      const type = builtInType(String(config.type ?? 'entity'), 'badge');
      const kind = kinds.get(type)?.() ?? context.customBadge(type);
      return kind ? kind(config, context) : standIn(entityId, context);
    } catch (error) {
      if (isLeftToServer(error, config.type)) return standIn(entityId, context);
      return [
        { icon: 'alert-circle', color: context.theme.error, content: context.locale.t('card.configError') },
      ];
    }
  });
}

/** Its other options mean what only its own code knows. */
function standIn(entityId: string | undefined, context: CardContext): Badge[] {
  return entityId ? entityBadge({ entity: entityId }, context) : [serverBadge(context)];
}

function serverBadge({ locale }: CardContext): Badge {
  return { icon: 'open-in-new', control: { label: locale.t('card.opensOnServer'), tap: { kind: 'open' } } };
}
