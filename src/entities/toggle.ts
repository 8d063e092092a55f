import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { CallTap } from '@/scene/tap';

export type Verb = 'turnOn' | 'turnOff' | 'open' | 'close' | 'lock' | 'unlock' | 'press' | 'run';

interface Direction {
  verb: Verb;
  service: string;
  /** The state to draw at once. Absent where the outcome cannot be known. */
  becomes?: string;
}

const switching = (on?: string): [Direction, Direction] => [
  { verb: 'turnOn', service: 'turn_on', becomes: on },
  { verb: 'turnOff', service: 'turn_off', becomes: 'off' },
];
const opening = (domain: string): [Direction, Direction] => [
  { verb: 'open', service: `open_${domain}`, becomes: 'opening' },
  { verb: 'close', service: `close_${domain}`, becomes: 'closing' },
];
const always = (direction: Direction): [Direction, Direction] => [direction, direction];

/** By domain: the way from off, then the way from on. */
const DIRECTIONS: Record<string, [Direction, Direction] | undefined> = {
  cover: opening('cover'),
  valve: opening('valve'),
  lock: [
    { verb: 'unlock', service: 'unlock', becomes: 'unlocking' },
    { verb: 'lock', service: 'lock', becomes: 'locking' },
  ],
  button: always({ verb: 'press', service: 'press' }),
  input_button: always({ verb: 'press', service: 'press' }),
  scene: always({ verb: 'run', service: 'turn_on' }),
  script: [{ verb: 'run', service: 'turn_on' }, switching()[1]],
  climate: switching(),
  water_heater: switching(),
  media_player: switching(),
};

const OFF_STATES = ['off', 'closed', 'locked'];

/** Never the `toggle` service: a stale picture must not do the opposite of what was meant. */
export function toggleOf({ entityId, state }: EntityState): { verb: Verb; tap: CallTap } {
  const domain = domainOf(entityId);
  const [fromOff, fromOn] = DIRECTIONS[domain] ?? switching('on');
  const { verb, service, becomes } = OFF_STATES.includes(state) ? fromOff : fromOn;
  const tap: CallTap = {
    kind: 'call',
    domain: domain === 'group' ? 'homeassistant' : domain,
    service,
    target: { entity_id: entityId },
    expect: [{ entityId, state: becomes }],
  };
  return { verb, tap };
}

/** A call of a `toggle` service, as the direction that the shown state calls for. Undefined for any other. */
export function directed(call: CallTap, entity: EntityState): { verb: Verb; tap: CallTap } | undefined {
  const isToggle =
    call.service === 'toggle' && [domainOf(entity.entityId), 'homeassistant'].includes(call.domain);
  if (!isToggle || ['unknown', 'unavailable'].includes(entity.state)) return undefined;
  const { verb, tap } = toggleOf(entity);
  // The server refuses a brightness or a colour on the way to off.
  const kept = Object.entries(call.data ?? {}).filter(
    ([key]) => key !== 'entity_id' && (verb !== 'turnOff' || key === 'transition' || key === 'flash'),
  );
  const data = kept.length > 0 ? Object.fromEntries(kept) : undefined;
  return { verb, tap: { ...tap, data, expect: data ? undefined : tap.expect, confirm: call.confirm } };
}
