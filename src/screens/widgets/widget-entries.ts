import type { LiveState, PlacedWidget, Surface } from '@/platform/widget-types';
import { accounts } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { hasSize } from '@/widget/life/placements';
import { isRemoved } from '@/widget/save-widget';

export type WidgetState =
  | 'working'
  | 'failing'
  /** It should be live, but Android refuses the service. */
  | 'notLive'
  /** It has a config, but the system no longer reports its id. */
  | 'stale'
  /** The system reports its id but no size, as after a placement that was broken off. */
  | 'ghost'
  | 'unconfigured'
  /** Removed in the app, but still on the launcher. */
  | 'removed';

export interface WidgetEntry {
  widgetId: number;
  surface: Surface;
  state: WidgetState;
  config?: WidgetConfig;
  placed?: PlacedWidget;
  /** When Android last refused to keep it live. Opening the app often ends a refusal, but only for now. */
  refusedAt?: number;
}

/** Every widget that the app or the system knows of. The system reports a removed ghost for ever. */
export function widgetEntries(placedWidgets: PlacedWidget[], live: LiveState): WidgetEntry[] {
  const reported = placedWidgets
    .filter((placed) => hasSize(placed) || !isRemoved(placed.widgetId))
    .map((placed): WidgetEntry => {
      const { widgetId, surface } = placed;
      const stored = widgetConfigs.get(widgetId);
      const config = stored && { ...stored, lastError: faultOf(stored) };
      const refusedAt = (config?.live && live.refusedAt) || undefined;
      return { widgetId, surface, state: stateOf(placed, config, live), config, placed, refusedAt };
    });
  const stale = widgetConfigs
    .all()
    .filter((config) => !placedWidgets.some(({ widgetId }) => widgetId === config.widgetId))
    .map((config): WidgetEntry => ({
      widgetId: config.widgetId,
      surface: config.surface,
      state: 'stale',
      config,
    }));
  return [...reported, ...stale].sort((one, other) => one.widgetId - other.widgetId);
}

/** A widget shows a fault of its account, though another widget or the app may have been the one to meet it. */
function faultOf({ accountId, lastError }: WidgetConfig): string | null {
  const status = accounts.get(accountId)?.lastStatus;
  if (status === 'unauthorized') return status;
  return lastError ?? (status === 'unreachable' ? status : null);
}

function stateOf(placed: PlacedWidget, config: WidgetConfig | undefined, live: LiveState): WidgetState {
  if (!hasSize(placed)) return 'ghost';
  if (config?.lastError) return 'failing';
  if (config) return config.live && live.service === 'refused' ? 'notLive' : 'working';
  return isRemoved(placed.widgetId) ? 'removed' : 'unconfigured';
}
