import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';

/**
 * The `tap_action` of mini-graph-card, mini-media-player and mini-climate-card, which carry it out themselves
 * and know neither `toggle`, `perform-action`, `data` nor `target`. What would not act there opens the server.
 */
export function earlyAction(config: unknown): RawConfig | undefined {
  if (!isRecord(config)) return undefined;
  const { data, target, ...known } = config;
  const lacksItsData = !known.service_data && Boolean(data ?? target);
  const isUnknown =
    known.action === 'call-service'
      ? lacksItsData
      : ['toggle', 'perform-action'].includes(String(known.action));
  return isUnknown ? { action: 'more-info' } : { url_path: known.url, ...known };
}

/**
 * An action of a card that is built on custom-card-helpers, which knows neither `perform-action` nor `data`.
 * What would not act there opens the server.
 */
export function helperAction(config: unknown): unknown {
  if (!isRecord(config)) return config;
  const { data, ...known } = config;
  const isUnknown = known.action === 'perform-action' || (data && !known.service_data);
  return isUnknown ? { action: 'more-info' } : known;
}
