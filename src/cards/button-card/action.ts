import { domainOf } from '@/home-assistant/entity';
import type { RawConfig } from '../card';
import { isRecord } from '../fields';
import { actionKind } from '../parts/tile-controls';
import { LeftToServer } from '../placeholder/left-to-server';
import { hasScript } from './scripts';

const ACTING_DOMAINS = 'automation button fan group humidifier input_boolean input_button light switch valve';

/** The button's tap, in the words of Home Assistant's own `tap_action`. */
export function tapActionOf(config: RawConfig, entityId: string | undefined, option: string): RawConfig {
  const given = config[option];
  const acts = entityId && ACTING_DOMAINS.split(' ').includes(domainOf(entityId));
  const action = actionKind(given) ?? (acts ? 'toggle' : entityId ? 'more-info' : 'none');
  // A browser event's payload is for the browser, whatever is in it.
  if (action === 'fire-dom-event') return { action };
  const {
    confirmation = config.confirmation,
    protect = config.protect,
    ...own
  } = isRecord(given) ? given : {};
  if (hasScript(isRecord(given) ? own : given)) throw new LeftToServer();
  if (action === 'none') return { action };
  // A PIN or a password is asked for by the card on the server, which the entity's dialog would get round.
  if (isRecord(protect) && (protect.pin || protect.password)) throw new LeftToServer();

  const isLocked = isRecord(config.lock) && !!config.lock.enabled;
  const withOwnEntity = (data: unknown): unknown =>
    isRecord(data) && data.entity_id === 'entity' ? { ...data, entity_id: entityId } : data;
  return {
    ...own,
    action,
    data: withOwnEntity(own.data ?? own.service_data),
    target: withOwnEntity(own.target),
    confirmation: hasScript(confirmation) || confirmation || isLocked,
  };
}
