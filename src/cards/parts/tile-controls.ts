import { actionControl, oneTapControl, type Control } from '@/entities/actions';
import type { EntityState } from '@/home-assistant/entity';
import type { CardContext, RawConfig } from '../card';
import { isRecord } from '../fields';
import type { TileControls } from './tile-layout';

export interface TileActions {
  tap_action?: unknown;
  icon_tap_action?: unknown;
}

const MORE_INFO = { action: 'more-info' };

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

/**
 * A tile with a one-tap action is itself the control, since its icon is a small target on a home
 * screen. A `tap_action`, or the widget's own setting, leaves that action to the icon alone.
 */
export function tileControls(
  context: CardContext,
  entity: EntityState,
  actions: TileActions,
  { name, state }: { name: string; state?: string },
): TileControls {
  const { t } = context.locale;
  const withState = (label: string): string => (state ? t('entity.spoken', { name: label, state }) : label);
  const configured = (action: unknown): Control | undefined =>
    actionControl(context, action, entity.entityId, name);

  const iconKind = actionKind(actions.icon_tap_action);
  // An owner who guards the tile does not mean its icon to get round that.
  const confirmation = confirmationIn(actions.icon_tap_action) ?? confirmationIn(actions.tap_action);
  const iconControl = iconKind
    ? configured(actions.icon_tap_action)
    : oneTapControl(context, entity, name, confirmation);
  const bodyKind = actionKind(actions.tap_action);
  const chosen = configured(bodyKind ? actions.tap_action : MORE_INFO);
  // A toggle's label, "Turn off Kitchen", already tells the state.
  const body =
    chosen && bodyKind !== 'toggle'
      ? { ...chosen, label: withState(chosen.tap.kind === 'open' ? name : chosen.label) }
      : chosen;

  const rowActs = !bodyKind && !context.iconOnly && (iconKind ?? 'toggle') === 'toggle';
  return rowActs ? { body, row: iconControl } : { body, iconControl };
}
