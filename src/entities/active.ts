import { domainOf, type EntityState } from '@/home-assistant/entity';
import { hasNoValue, isTimestampDomain } from './domains';
import { lookUp } from '@/look-up';

const ACTIVE_ONLY_IN: Record<string, string[]> = {
  camera: ['streaming', 'recording'],
  group: ['on', 'home', 'open', 'locked', 'problem'],
  plant: ['problem'],
  timer: ['active'],
};

const AT_REST_IN: Record<string, string[]> = {
  alarm_control_panel: ['off', 'disarmed'],
  // An alert that is off has only been acknowledged.
  alert: ['idle'],
  cover: ['off', 'closed'],
  device_tracker: ['off', 'not_home'],
  lawn_mower: ['off', 'idle', 'docked', 'paused'],
  lock: ['off', 'locked'],
  media_player: ['off', 'standby'],
  person: ['off', 'not_home'],
  timer_list: ['off', '0'],
  vacuum: ['off', 'idle', 'docked', 'paused'],
  valve: ['off', 'closed'],
};

/** Whether the frontend shows the entity in colour. */
export function isActive(entity: EntityState, state: string = entity.state): boolean {
  const domain = domainOf(entity.entityId);
  if (isTimestampDomain(domain)) return state !== 'unavailable';
  if (hasNoValue(state)) return false;
  return (
    lookUp(ACTIVE_ONLY_IN, domain)?.includes(state) ??
    !(lookUp(AT_REST_IN, domain) ?? ['off']).includes(state)
  );
}
