import { hasNoValue } from '@/entities/domains';
import { lookUp } from '@/look-up';
import { domainOf, type EntityState } from '@/home-assistant/entity';

const AT_REST_IN: Record<string, string[]> = {
  cover: ['closed', 'closing'],
  device_tracker: ['not_home'],
  media_player: ['standby'],
  person: ['not_home'],
  plant: ['ok'],
  vacuum: ['idle', 'docked', 'paused'],
  valve: ['closed', 'closing'],
};

/** Mushroom's own rule, by which a locked lock and an idle timer have their colour, unlike on a tile. */
export function isColored({ entityId, state }: EntityState): boolean {
  const domain = domainOf(entityId);
  if (['button', 'input_button', 'scene'].includes(domain)) return state !== 'unavailable';
  return !hasNoValue(state) && state !== 'off' && !lookUp(AT_REST_IN, domain)?.includes(state);
}
