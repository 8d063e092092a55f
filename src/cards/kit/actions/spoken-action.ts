import { actionControl, type Control } from '@/entities/actions';
import type { Environment } from '@/entities/environment';
import { withUsualKind } from '../tile/tile-controls';

export interface ActionSubject {
  entityId?: string;
  name: string;
  state?: string;
}

const UNSWITCHABLE =
  /^((binary_)?sensor|person|device_tracker|weather|sun|zone|calendar|(input_)?(number|select|text|datetime))\./;

/** A card that usually toggles opens the dialog of an entity that cannot be switched. */
function possibleKind({ home }: Environment, usual: string, entityId?: string): string {
  if (usual !== 'toggle' || !entityId) return usual;
  const cannotSwitch = UNSWITCHABLE.test(entityId) || home.state(entityId)?.state === 'unavailable';
  return cannotSwitch ? 'more-info' : usual;
}

/** A config's action, or else the card's usual kind of action, with a label that tells the state too. */
export function spokenAction(
  env: Environment,
  configured: unknown,
  usual: 'toggle' | 'more-info' | 'none',
  { entityId, name, state }: ActionSubject,
): Control | undefined {
  const action = withUsualKind(configured, possibleKind(env, usual, entityId));
  const control = actionControl(env, action, entityId, name || undefined);
  // A toggle's label, "Turn off Kitchen", already tells the state.
  if (!control || !state || action.action === 'toggle') return control;
  const subject = (control.tap.kind === 'open' && name) || control.label;
  return { ...control, label: env.locale.t('entity.spoken', { name: subject, state }) };
}

/** A card's `tap_action`. Where it only opens the server, a screen reader says what the card shows. */
export function spokenControl(
  env: Environment,
  action: unknown,
  { entityId, name, state }: { entityId?: string; name: string; state?: string },
): Control | undefined {
  const control = actionControl(env, action, entityId, name);
  if (control?.tap.kind !== 'open') return control;
  return { ...control, label: state ? env.locale.t('entity.spoken', { name, state }) : name };
}
