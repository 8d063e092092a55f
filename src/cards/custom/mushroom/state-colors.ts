import { lightColor } from '@/entities/color';
import { lookUp } from '@/look-up';
import type { EntityState } from '@/home-assistant/entity';

// Mushroom has its own colour for each state, which differs from the frontend's.

const HVAC = {
  auto: 'green',
  cool: 'blue',
  dry: 'orange',
  fan_only: 'teal',
  heat: 'deep-orange',
  heat_cool: 'green',
};
const ALARM = { disarmed: 'blue', armed: 'green', triggered: 'red', arming: 'orange', pending: 'orange' };
const LOCK = {
  locked: 'green',
  unlocked: 'red',
  open: 'red',
  locking: 'orange',
  unlocking: 'orange',
  opening: 'orange',
};
const PERSON = { home: 'green', not_home: 'red', unknown: 'grey', unavailable: 'orange' };

export const hvacColor = ({ state }: EntityState): string | undefined => lookUp(HVAC, state);
export const alarmColor = ({ state }: EntityState): string | undefined => lookUp(ALARM, state.split('_')[0]);
export const lockColor = ({ state }: EntityState): string => lookUp(LOCK, state) ?? 'blue';
export const personColor = ({ state }: EntityState): string => lookUp(PERSON, state) ?? 'blue';

export function bulbColor(
  light: EntityState,
  options: { use_light_color?: boolean; icon_color?: string },
): string {
  return (options.use_light_color && lightColor(light)) || options.icon_color || 'orange';
}
