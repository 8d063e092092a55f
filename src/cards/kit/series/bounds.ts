import type { ValueAxis } from '@/scene/chart/chart';
import { recordedNumber } from '@/snapshot/resources/series/history-rows';

function bound(config: unknown): Partial<Record<'fixed' | 'soft' | 'margin', number>> {
  const [, mark, digits] = /^([~|]?)(.*?)\|?$/.exec(String(config).trim()) ?? [];
  const kind = mark === '~' ? 'soft' : mark === '|' ? 'margin' : 'fixed';
  return { [kind]: recordedNumber(digits) ?? undefined };
}

/** The limits of custom cards: `5` is fixed, `~5` gives way to the data, and `|+5|` is added to it. */
export function axisBounds(lower: unknown, upper: unknown): ValueAxis {
  const [low, high] = [bound(lower), bound(upper)];
  return {
    min: low.fixed,
    max: high.fixed,
    softMin: low.soft,
    softMax: high.soft,
    marginBelow: low.margin && -low.margin,
    marginAbove: high.margin,
  };
}
