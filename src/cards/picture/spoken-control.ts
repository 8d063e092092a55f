import { actionControl, type Control } from '@/entities/actions';
import type { Surroundings } from '@/entities/surroundings';

/** A card's `tap_action`. Where it only opens the server, a screen reader says what the card shows. */
export function spokenControl(
  s: Surroundings,
  action: unknown,
  { entityId, name, state }: { entityId?: string; name: string; state?: string },
): Control | undefined {
  const control = actionControl(s, action, entityId, name);
  if (control?.tap.kind !== 'open') return control;
  return { ...control, label: state ? s.locale.t('entity.spoken', { name, state }) : name };
}
