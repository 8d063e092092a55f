import type { Surroundings } from '@/entities/surroundings';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';
import type { RawConfig } from '../card';
import { isRecord, recordField, textField } from '../fields';
import { actionKind } from '../parts/tile-controls';
import { LeftToServer } from '../placeholder/left-to-server';
import { hasScript } from './scripts';

const ACTING_DOMAINS = 'automation fan group humidifier input_boolean input_button light switch'.split(' ');

export interface ButtonAction {
  /** In the words of Home Assistant's own `tap_action`. */
  action: RawConfig;
  /** What it toggles or opens, which the action may name in place of the button's entity. */
  entityId: string | undefined;
}

export function tapActionOf(
  s: Surroundings,
  config: RawConfig,
  entityId: string | undefined,
  part: '' | 'icon_',
): ButtonAction {
  // A widget hears of no press and no release, and a tap is not what such a button waits for.
  const isMomentary = ['press', 'release'].some(
    (gesture) => (actionKind(config[`${part}${gesture}_action`]) ?? 'none') !== 'none',
  );
  if (isMomentary) throw new LeftToServer();
  const given = config[`${part}tap_action`];
  const acts = entityId && ACTING_DOMAINS.includes(domainOf(entityId));
  const action = actionKind(given) ?? (acts ? 'toggle' : entityId ? 'more-info' : 'none');
  // A browser event's payload is for the browser, whatever is in it.
  if (action === 'fire-dom-event') return { action: { action }, entityId };
  const { confirmation: ownQuestion, protect, ...own } = isRecord(given) ? given : {};
  if (hasScript(isRecord(given) ? own : given)) throw new LeftToServer();
  const lock = v.parse(recordField, config.lock) ?? {};
  if (action === 'none' || (lock.enabled && !mayUnlock(s, lock)))
    return { action: { action: 'none' }, entityId };
  // A PIN or a password is asked for by the card on the server, which the entity's dialog would get round.
  const { pin, password } = { ...v.parse(recordField, config.protect), ...v.parse(recordField, protect) };
  if (pin || password) throw new LeftToServer();

  const question = ownQuestion || config.confirmation;
  const withOwnEntity = (data: unknown): unknown =>
    isRecord(data) && data.entity_id === 'entity' ? { ...data, entity_id: entityId } : data;
  return {
    entityId: (action === 'toggle' && v.parse(textField, own.entity)) || entityId,
    action: {
      ...own,
      action,
      data: withOwnEntity(own.data ?? own.service_data),
      target: withOwnEntity(own.target),
      // The question stands in for the lock, so nobody is exempt from it.
      confirmation:
        hasScript(question) || (lock.enabled ? { text: v.parse(recordField, question)?.text } : question),
    },
  };
}

/** A lock's `exemptions` are the only users who can open it. */
function mayUnlock({ home }: Surroundings, { exemptions }: RawConfig): boolean {
  if (!exemptions) return true;
  const user = home.read(currentUser);
  const listed = [exemptions].flat().filter(isRecord);
  return !!user && listed.some((each) => each.user === user.id || each.username === user.name);
}
