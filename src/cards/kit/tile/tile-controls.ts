import type { CardContext, RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { actionControl, oneTapControl, type Control } from '@/entities/actions';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { TileControls } from './tile-layout';

export interface TileActions {
  tap_action?: unknown;
  hold_action?: unknown;
  double_tap_action?: unknown;
  icon_tap_action?: unknown;
  icon_hold_action?: unknown;
  icon_double_tap_action?: unknown;
}

const MORE_INFO = { action: 'more-info' };
const ICON_DOMAINS = new Set(
  'automation button fan group humidifier input_boolean input_button light scene switch valve'.split(' '),
);
const ACTING_KINDS = ['toggle', 'perform-action', 'call-service'];
/** What these do cannot be told, or taken back. */
const ASKED_DOMAINS = ['script', 'button', 'input_button'];

/** What a tile's icon does on the server, unless its config says otherwise. */
export function usualIconKind(entityId: string): 'toggle' | 'none' {
  return ICON_DOMAINS.has(domainOf(entityId)) ? 'toggle' : 'none';
}

/** The kind of a configured action, or undefined where the config leaves it to the card. */
export function actionKind(action: unknown): string | undefined {
  const kind = isRecord(action) ? action.action : action;
  return typeof kind === 'string' && kind !== 'default' ? kind : undefined;
}

/** An action that leaves its kind to the card keeps its other options, a confirmation above all. */
export function withUsualKind(action: unknown, usual: string): RawConfig {
  return { ...(isRecord(action) && action), action: actionKind(action) ?? usual };
}

function confirmationIn(action: unknown): unknown {
  return isRecord(action) ? action.confirmation : undefined;
}

/** The config says what a tap does, or keeps an action behind a gesture that is harder to make by chance. */
export function restrictsTaps(actions: TileActions): boolean {
  const { hold_action, double_tap_action, icon_hold_action, icon_double_tap_action } = actions;
  const gestures = [hold_action, double_tap_action, icon_hold_action, icon_double_tap_action];
  return (
    actionKind(actions.tap_action) !== undefined ||
    gestures.some((action) => ACTING_KINDS.includes(actionKind(action) ?? ''))
  );
}

function askingFirst(control: Control | undefined): Control | undefined {
  if (control?.tap.kind !== 'call' || control.tap.confirm) return control;
  return { ...control, tap: { ...control.tap, confirm: { isOurs: true } } };
}

/**
 * A tile with a one-tap action is itself the control, since its icon is a small target on a home
 * screen. A config that restricts taps gets only what the server gives it.
 */
export function tileControls(
  context: CardContext,
  entity: EntityState,
  actions: TileActions,
  { name, state }: { name: string; state?: string },
): TileControls {
  const { t } = context.locale;
  const { entityId } = entity;
  const withState = (label: string): string => (state ? t('entity.spoken', { name: label, state }) : label);
  const configured = (action: unknown): Control | undefined => actionControl(context, action, entityId, name);

  const bodyKind = actionKind(actions.tap_action);
  const chosen = configured(bodyKind ? actions.tap_action : MORE_INFO);
  // A toggle's label, "Turn off Kitchen", already tells the state.
  const body =
    chosen && bodyKind !== 'toggle'
      ? { ...chosen, label: withState(chosen.tap.kind === 'open' ? name : chosen.label) }
      : chosen;

  const iconKind = actionKind(actions.icon_tap_action);
  // An owner who guards the tile does not mean its icon to get round that.
  const confirmation = confirmationIn(actions.icon_tap_action) ?? confirmationIn(actions.tap_action);
  const control = iconKind
    ? configured(actions.icon_tap_action)
    : oneTapControl(context, entity, name, confirmation);
  const onServer = (iconKind ?? usualIconKind(entityId)) === 'none' ? undefined : control;
  if (restrictsTaps(actions) || (iconKind ?? 'toggle') !== 'toggle') return { body, iconControl: onServer };
  const asks = ASKED_DOMAINS.includes(domainOf(entityId));
  const ours = asks ? askingFirst(control) : control;
  if (context.iconOnly) return { body, iconControl: onServer ?? ours };
  return { body, row: ours, iconControl: asks ? onServer : undefined };
}
