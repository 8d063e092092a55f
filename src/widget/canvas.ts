import { readDevice } from '@/platform/device';
import type { Size } from '@/scene/nodes';

/** Text is enlarged together with all around it, since Home Assistant's rows have no room to spare. */
export function canvasFor(size: Size, chosenScale: number = 1): Size & { scale: number } {
  const wanted = chosenScale * readDevice().fontScale;
  // One tile must always fit.
  const scale = Math.min(wanted, size.width / 110, size.height / 48);
  return { width: size.width / scale, height: size.height / scale, scale };
}
