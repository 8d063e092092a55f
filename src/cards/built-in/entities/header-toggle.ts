import type { CardContext } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import type { SwitchModel } from '@/cards/kit/controls/model';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { TOGGLE_DOMAINS } from '@/cards/rows/devices';
import { controlEnd } from '@/cards/rows/ends';
import type { RowEnd } from '@/cards/rows/row-layout';
import { readEntity } from '@/entities/read';
import { domainOf } from '@/home-assistant/entity';

export interface HeaderToggleConfig {
  title?: string;
  show_header_toggle?: boolean;
  entities?: unknown[];
}

/** On while any row is. A titled card with two rows to switch has one unless it says otherwise. */
export function headerToggle(context: CardContext, config: HeaderToggleConfig): RowEnd | undefined {
  const { theme, locale, home } = context;
  const ids = (config.entities ?? [])
    .map(withEntityKey)
    .map((row) => String(isRecord(row) && row.entity))
    .filter((entityId) => TOGGLE_DOMAINS.includes(domainOf(entityId)));
  if (!(config.show_header_toggle ?? (config.title !== undefined && ids.length >= 2))) return undefined;
  // One call must do for all, and `homeassistant.turn_on` does not reach valves.
  const entities = [...new Set(ids)]
    .flatMap((entityId) => readEntity(context, entityId) ?? [])
    .filter(({ entityId, state }) => domainOf(entityId) !== 'valve' && state !== 'unavailable');
  if (entities.length === 0) return undefined;

  const on = entities.some(({ state }) => state === 'on');
  const state = on ? 'off' : 'on';
  const entityIds = entities.map(({ entityId }) => entityId);
  const name = config.title
    ? locale.t('list.row.all', { name: config.title })
    : locale.t('list.row.allUntitled');
  const model: SwitchModel = {
    kind: 'switch',
    on,
    label: locale.t(on ? 'action.turnOff' : 'action.turnOn', { name }),
    tap: {
      kind: 'call',
      domain: 'homeassistant',
      service: `turn_${state}`,
      target: { entity_id: entityIds },
      expect: entities.flatMap((entity) =>
        entity.state === state ? [] : { entityId: entity.entityId, state },
      ),
    },
  };
  return controlEnd(model, {
    theme,
    color: theme.primary,
    pending: entityIds.some((id) => home.isPending(id)),
  });
}
