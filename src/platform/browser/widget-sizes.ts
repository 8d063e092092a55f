import type { Size } from './launcher';

const SCREEN_MARGINS = 32;
/** The tools and dock, and either a phone's date or a short window's frame and status bar. */
const HEIGHT_AROUND = 256;
const LIMITS = { minWidth: 180, minHeight: 110, maxWidth: 720, maxHeight: 900 };

/** Launcher cells on a common phone, and a width that only a tablet has. */
export const sizePresets = {
  small: { width: 184, height: 196 },
  strip: { width: 380, height: 196 },
  square: { width: 380, height: 400 },
  tall: { width: 380, height: 500 },
  full: { width: 380, height: 600 },
  tablet: { width: 720, height: 500 },
} satisfies Record<string, Size>;

/** A flip phone's cover screen, which its one tile fills. */
export const COVER_SIZE: Size = { width: 352, height: 339 };

/** The nearest size that a launcher would allow in this window. */
export function fitted({ width, height }: Size): Size {
  const within = (value: number, min: number, max: number): number =>
    Math.round(Math.max(min, Math.min(max, value)));
  return {
    width: within(width, LIMITS.minWidth, Math.min(LIMITS.maxWidth, window.innerWidth - SCREEN_MARGINS)),
    height: within(height, LIMITS.minHeight, LIMITS.maxHeight),
  };
}

/** As tall as leaves the widget's footer and tools in view in a short window. */
export function startingSize(): Size {
  const { width, height } = sizePresets.tall;
  return fitted({ width, height: Math.min(height, Math.max(300, window.innerHeight - HEIGHT_AROUND)) });
}
