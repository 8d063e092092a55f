import { readDevice } from '@/platform/device';
import type { Size } from '@/scene/nodes';
import { LOWEST_WITH_FOOTER } from './frame/areas';

/** Text is enlarged together with all around it, since Home Assistant's rows have no room to spare. */
export function canvasFor(size: Size, chosenScale: number = 1): Size & { scale: number } {
  const wanted = chosenScale * readDevice().fontScale;
  // One tile must always fit, and in a low widget the button beside it too.
  const aboveFooter = Math.min(size.width / 110, size.height / (LOWEST_WITH_FOOTER + 0.01));
  const scale = Math.min(wanted, Math.max(aboveFooter, size.width / 150), size.height / 48);
  return { width: size.width / scale, height: size.height / scale, scale };
}
