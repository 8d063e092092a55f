import type { RawConfig } from '@/cards/core/card';
import { wordsOf } from '@/cards/core/declared-options';
import { isRecord, recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { hasScript } from '@/cards/custom/shared/scripted';
import type { Environment } from '@/entities/environment';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';

const ACTING_DOMAINS = wordsOf('automation fan group humidifier input_boolean input_button light switch');
const GESTURES = wordsOf('tap hold double_tap press release');
const KINDS = wordsOf(`toggle more-info navigate url perform-action call-service assist fire-dom-event
  javascript multi-actions toast`);

export interface ButtonAction {
  /** In the words of Home Assistant's own `tap_action`. */
  action: RawConfig;
  /** What it toggles or opens, which the action may name in place of the button's entity. */
  entityId: string | undefined;
}

const NOTHING: ButtonAction = { action: { action: 'none' }, entityId: undefined };
const OPEN_SERVER: ButtonAction = { action: { action: 'more-info' }, entityId: undefined };

/** An action without a kind does nothing here, where Home Assistant's own cards take their usual one. */
function isGiven(action: unknown): boolean {
  return isRecord(action) ? !!action.action && action.action !== 'none' : hasScript(action);
}

export function cardTapOf(env: Environment, config: RawConfig, entityId: string | undefined): ButtonAction {
  // A widget hears of no press and no release, and a tap is not what such a button waits for.
  if (isGiven(config.press_action) || isGiven(config.release_action)) throw new LeftToServer();
  const acts = entityId && ACTING_DOMAINS.includes(domainOf(entityId));
  const usual = { action: acts ? 'toggle' : entityId ? 'more-info' : 'none' };
  return tapOf(env, config, 'tap_action' in config ? config.tap_action : usual, entityId);
}

/** An icon with any gesture of its own keeps every tap from the card beneath. */
export function iconTapOf(
  env: Environment,
  config: RawConfig,
  entityId: string | undefined,
): ButtonAction | undefined {
  if (!GESTURES.some((gesture) => isGiven(config[`icon_${gesture}_action`]))) return undefined;
  const tap = tapOf(env, config, config.icon_tap_action, entityId);
  return tap === NOTHING ? OPEN_SERVER : tap;
}

function tapOf(
  env: Environment,
  config: RawConfig,
  given: unknown,
  entityId: string | undefined,
): ButtonAction {
  if (!isGiven(given)) return NOTHING;
  if (!isRecord(given) || hasScript(given.action)) throw new LeftToServer();
  const { confirmation: ownQuestion, protect, haptic, sound, ...own } = given;
  const lock = v.parse(recordField, config.lock) ?? {};
  if (!KINDS.includes(String(own.action)) || (lock.enabled && !mayUnlock(env, lock))) return NOTHING;
  // A spinner covers the button. Only the server's card knows when a script shows it.
  if (config.spinner) return hasScript(config.spinner) ? OPEN_SERVER : NOTHING;
  // A PIN or a password is asked for by the card on the server, which the entity's dialog would get round.
  const { pin, password } = { ...v.parse(recordField, config.protect), ...v.parse(recordField, protect) };
  if (pin || password || hasScript([config.protect, protect])) throw new LeftToServer();
  // A browser event's payload is for the browser, whatever is in it.
  if (own.action === 'fire-dom-event') return { action: { action: own.action }, entityId };
  if (hasScript(own)) throw new LeftToServer();

  const question = ownQuestion || config.confirmation;
  const data = own.data || own.service_data;
  return {
    entityId: (own.action === 'toggle' && v.parse(textField, own.entity)) || entityId,
    action: {
      ...own,
      perform_action: own.perform_action || own.service,
      data: isRecord(data) && data.entity_id === 'entity' ? { ...data, entity_id: entityId } : data,
      // The question stands in for the lock, so nobody is exempt from it.
      confirmation:
        hasScript(question) || (lock.enabled ? { text: v.parse(recordField, question)?.text } : question),
    },
  };
}

/** A lock's `exemptions` are the only users who can open it. */
function mayUnlock({ home }: Environment, { exemptions }: RawConfig): boolean {
  if (!exemptions) return true;
  const user = home.read(currentUser);
  const listed = [exemptions].flat().filter(isRecord);
  return !!user && listed.some((each) => each.user === user.id || each.username === user.name);
}
