import { imageMeta } from 'image-meta';
import { withTimeout } from '@/home-assistant/timeout';
import { LIMITS } from '@/limits';
import { shrinkPicture } from '@/platform/shrink-picture';

export interface FittedPicture {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** What every Android version's `BitmapFactory` reads. */
const DECODABLE = ['jpg', 'png', 'gif', 'webp', 'bmp'];
const LAST_BYTES: Record<string, number[]> = {
  jpg: [0xff, 0xd9],
  png: [0xae, 0x42, 0x60, 0x82],
  gif: [0x3b],
};
/** Every draw of a widget decodes each of its pictures whole, at four bytes a pixel. */
export const MOST_STORED_PIXELS = 2_000_000;
/** Small pictures are cropped to squares, which a wide one must still fill. */
const LARGEST_THUMBNAIL = 256;
/** Slightly too large is cheaper to keep than to shrink. */
const TOLERATED_SCALE = 0.7;
/** From a picture's own turn, so that neither a long queue nor one that hangs fails the others. */
const SHRINK_TIMEOUT_MS = 5_000;

let lastShrinking: Promise<unknown> = Promise.resolve();

/** The picture, upright and not much wider than it is shown. Throws if Android could not safely draw it. */
export async function fitPicture(bytes: Uint8Array, shownWidth: number): Promise<FittedPicture> {
  const { type = '', orientation = 1, ...stored } = imageMeta(bytes);
  if (!DECODABLE.includes(type)) throw new Error(`A widget cannot show a picture in ${type} format.`);
  const [width, height] = orientation > 4 ? [stored.height, stored.width] : [stored.width, stored.height];
  const pixels = width * height;
  if (!(pixels > 0 && pixels <= LIMITS.picturePixels))
    throw new Error(`A widget cannot show a picture of ${width} × ${height} pixels.`);

  const wanted = Math.max(shownWidth / width, Math.min(shownWidth, LARGEST_THUMBNAIL) / height);
  // The widget's decoder ignores a photo's orientation.
  if (wanted >= TOLERATED_SCALE && pixels <= MOST_STORED_PIXELS && orientation <= 1 && hasItsEnd(bytes, type))
    return { bytes, width, height };

  const scale = Math.min(1, wanted, Math.sqrt(MOST_STORED_PIXELS / pixels));
  const scaled = (side: number): number => Math.max(1, Math.floor(side * scale + 1e-6));
  const size = { width: scaled(width), height: scaled(height) };
  const shrinking = lastShrinking.then(() =>
    withTimeout(shrinkPicture(bytes, size, type === 'jpg' ? 'jpeg' : 'png'), SHRINK_TIMEOUT_MS),
  );
  lastShrinking = shrinking.catch(() => undefined);
  return { bytes: await shrinking, ...size };
}

/**
 * A snapshot can be served while it is being written. Some cameras end sound pictures oddly too, so it is
 * left to the decoder to tell them apart.
 */
function hasItsEnd(bytes: Uint8Array, type: string): boolean {
  const end = LAST_BYTES[type] ?? [];
  return end.every((byte, at) => bytes[bytes.length - end.length + at] === byte);
}
