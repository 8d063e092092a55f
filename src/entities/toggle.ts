import { domainOf, numberAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import type { CallTap } from '@/scene/tap';
import { lookUp } from '@/look-up';

export type Verb = 'turnOn' | 'turnOff' | 'open' | 'close' | 'lock' | 'unlock' | 'press' | 'run';

/** A call, and the words for it, which take the entity's name. */
export interface EntityAction {
  phrase: `action.${Verb}` | `control.do.${'stop' | 'toggle'}`;
  tap: CallTap;
}

interface Way {
  phrase: EntityAction['phrase'];
  service: string;
  /** The state to draw at once. Absent where the outcome cannot be known. */
  becomes?: string;
  /** The state does not tell whether it has worked. */
  isUnreported?: boolean;
  /** The `supported_features` bits that the service needs. */
  needs?: number;
}

/** What a domain's services can do to an entity. */
interface Ways {
  on: Way;
  off: Way;
  stop?: Way;
  /** The server's own, where the domain has one, with the sets of features of which it needs one. */
  toggle?: number[];
}

const power = (on = 0, off = 0): Ways => ({
  on: { phrase: 'action.turnOn', service: 'turn_on', becomes: 'on', needs: on },
  off: { phrase: 'action.turnOff', service: 'turn_off', becomes: 'off', needs: off },
});
/** For what comes on in a mode that only it knows. */
const modal = ({ on, off }: Ways): Ways => ({ on: { ...on, becomes: undefined }, off });
const motor = (domain: string): Ways => ({
  on: { phrase: 'action.open', service: `open_${domain}`, becomes: 'opening' },
  off: { phrase: 'action.close', service: `close_${domain}`, becomes: 'closing' },
  stop: { phrase: 'control.do.stop', service: `stop_${domain}`, needs: 8 },
  toggle: [1 | 2],
});
const always = (way: Way): Ways => ({ on: way, off: way });

const PLAIN: Ways = { ...power(), toggle: [0] };
const PRESS = always({ phrase: 'action.press', service: 'press' });
const RUN: Way = { phrase: 'action.run', service: 'turn_on' };

const WAYS: Record<string, Ways> = {
  alert: { ...modal(power()), toggle: [0] },
  automation: PLAIN,
  button: PRESS,
  camera: {
    on: { phrase: 'action.turnOn', service: 'turn_on', needs: 1, isUnreported: true },
    off: { phrase: 'action.turnOff', service: 'turn_off', needs: 1, isUnreported: true },
  },
  climate: { ...modal(power(256, 128)), toggle: [128, 256] },
  cover: motor('cover'),
  fan: { ...power(32, 16), toggle: [16, 32] },
  group: power(),
  humidifier: PLAIN,
  input_boolean: PLAIN,
  input_button: PRESS,
  light: PLAIN,
  lock: {
    on: { phrase: 'action.unlock', service: 'unlock', becomes: 'unlocking' },
    off: { phrase: 'action.lock', service: 'lock', becomes: 'locking' },
  },
  media_player: { ...modal(power(128, 256)), toggle: [128 | 256] },
  remote: PLAIN,
  scene: always(RUN),
  script: { ...PLAIN, on: RUN },
  siren: { ...power(1, 2), toggle: [1 | 2] },
  switch: PLAIN,
  valve: motor('valve'),
  water_heater: modal(power(8, 8)),
};

const OFF_STATES = ['off', 'closed', 'locked'];
/** The server refuses the rest, such as a brightness, on the way to off. */
const KEPT_WHEN_OFF = ['transition', 'flash', 'activity'];

/** One way, whatever the state, as a switch or a Run button goes. */
export function switchAction(entity: EntityState, way: 'on' | 'off'): EntityAction {
  return actionOf(entity, (lookUp(WAYS, domainOf(entity.entityId)) ?? PLAIN)[way]);
}

/** What the server's toggle would do. Undefined where it would do nothing, or fail. */
export function toggleAction(entity: EntityState): EntityAction | undefined {
  const ways = lookUp(WAYS, domainOf(entity.entityId));
  if (!ways || !hasSwitchableMember(entity)) return undefined;
  const can = (way: Way | undefined): way is Way => !!way && has(entity, way.needs ?? 0);
  if (!ways.toggle) {
    const way = OFF_STATES.includes(entity.state) ? ways.on : ways.off;
    return can(way) ? actionOf(entity, way) : undefined;
  }
  if (!ways.toggle.some((features) => has(entity, features))) return undefined;
  const way = (ways.stop ? motorWays(entity, ways) : [powerWay(entity, ways)]).find(can);
  return way ? actionOf(entity, way) : serverToggle(entity);
}

/** For a tap that the config leaves to us. A script that is shown running may have ended long ago. */
export function mainAction(entity: EntityState): EntityAction | undefined {
  return domainOf(entity.entityId) === 'script' ? actionOf(entity, RUN) : toggleAction(entity);
}

/** A call of the entity's `toggle` service, as `toggleAction` makes it. Undefined for any other call. */
export function directedAction(call: CallTap, entity: EntityState): EntityAction | undefined {
  const domain = domainOf(entity.entityId);
  const isToggle = call.service === 'toggle' && [domain, 'homeassistant'].includes(call.domain);
  if (!isToggle || !lookUp(WAYS, domain)?.toggle || entity.state === 'unavailable') return undefined;
  const action = toggleAction(entity);
  if (!action) return undefined;
  const { phrase, tap } = action;
  const kept = Object.entries(call.data ?? {}).filter(
    ([key]) => key !== 'entity_id' && (tap.service !== 'turn_off' || KEPT_WHEN_OFF.includes(key)),
  );
  const data = kept.length > 0 ? Object.fromEntries(kept) : undefined;
  return { phrase, tap: { ...tap, data, expect: data ? undefined : tap.expect, confirm: call.confirm } };
}

/** A way of its own, where it is certain, keeps a stale picture from doing the opposite of what was meant. */
function powerWay({ entityId, state }: EntityState, { on, off }: Ways): Way | undefined {
  const domain = domainOf(entityId);
  // Releases differ on standby, and an alert's toggle goes by whether it has been acknowledged.
  if (state === 'unknown' || state === 'standby' || domain === 'alert') return undefined;
  if (state === 'off') return on;
  return domain === 'script' ? undefined : off;
}

/** The best first. One that was stopped on its way reverses its last move, which only the server knows. */
function motorWays(entity: EntityState, { on, off, stop }: Ways): (Way | undefined)[] {
  if (entity.state === 'opening') return [stop, off];
  if (entity.state === 'closing') return [stop, on];
  if (entity.state === 'closed') return [on];
  const position = numberAttribute(entity, 'current_position');
  const isFullyOpen = position === undefined ? !has(entity, stop?.needs ?? 0) : position === 100;
  return entity.state === 'open' && isFullyOpen ? [off] : [];
}

function serverToggle(entity: EntityState): EntityAction {
  const { phrase, tap } = actionOf(entity, { phrase: 'control.do.toggle', service: 'toggle' });
  // A script that has ended is to run, but a door that has closed is not to open.
  return { phrase, tap: tap.domain === 'script' ? tap : { ...tap, ifState: entity.state } };
}

function actionOf({ entityId }: EntityState, { phrase, service, becomes, isUnreported }: Way): EntityAction {
  const domain = domainOf(entityId);
  const tap: CallTap = {
    kind: 'call',
    domain: domain === 'group' ? 'homeassistant' : domain,
    service,
    target: { entity_id: entityId },
    expect: [becomes ? { entityId, state: becomes } : { entityId, changes: !isUnreported }],
  };
  return { phrase, tap };
}

/** What does not list its features is given the benefit of the doubt. */
function has(entity: EntityState, features: number): boolean {
  return ((numberAttribute(entity, 'supported_features') ?? features) & features) === features;
}

/** A group passes `turn_on` and `turn_off` to its members, and blinds and locks have neither. */
function hasSwitchableMember(entity: EntityState): boolean {
  if (domainOf(entity.entityId) !== 'group') return true;
  if (!['on', 'off', 'unknown'].includes(entity.state)) return false;
  const members = textListAttribute(entity, 'entity_id');
  return members.length === 0 || members.some((id) => lookUp(WAYS, domainOf(id))?.on.service === 'turn_on');
}
