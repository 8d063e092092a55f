import { actionControl, type Control } from '@/entities/actions';
import type { Surroundings } from '@/entities/surroundings';
import { actionKind } from './tile-controls';

export interface ActionSubject {
  entityId?: string;
  name: string;
  state?: string;
}

/** A config's action, or else the card's usual kind of action, with a label that tells the state too. */
export function spokenAction(
  s: Surroundings,
  configured: unknown,
  usual: 'toggle' | 'more-info' | 'none',
  { entityId, name, state }: ActionSubject,
): Control | undefined {
  const kind = actionKind(configured);
  const action = typeof configured === 'object' ? configured : undefined;
  const control = actionControl(s, { ...action, action: kind ?? usual }, entityId, name || undefined);
  // A toggle's label, "Turn off Kitchen", already tells the state.
  if (!control || !state || (kind ?? usual) === 'toggle') return control;
  const subject = (control.tap.kind === 'open' && name) || control.label;
  return { ...control, label: s.locale.t('entity.spoken', { name: subject, state }) };
}
