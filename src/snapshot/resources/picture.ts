import type { Validators } from '@/home-assistant/http';
import type { Resource } from '../resource';

export interface StoredPicture {
  /** A `file://` address. */
  uri: string;
  /** In pixels, upright. */
  width: number;
  height: number;
  fetchedAt: number;
  /** It is not asked for again before this time. */
  goodUntil: number;
  version?: string;
  /** What lets the server answer that the picture has not changed. */
  validators?: Validators;
}

export interface PictureRequest {
  /** From `picturePath`. */
  path: string;
  /** The width at which it is shown, in pixels. */
  width: number;
  /** When this changes the picture has, as with an image entity's state. */
  version?: string;
}

/** Few, so that a small change of size finds the picture that is already stored. */
const WIDTHS = [128, 256, 512, 768, 1152];

export function isCameraPath(path: string): boolean {
  return path.startsWith('/api/camera_proxy/') || path.startsWith('media-source://camera/');
}

/** The account's own origin, by which a full address is told from a stranger's. */
export const accountOrigin: Resource<string> = {
  key: 'account-origin',
  request: ['origin'],
  fetch: async ({ account }) => account.baseUrl,
};

export function picture({ path, width: shown, version }: PictureRequest): Resource<StoredPicture> {
  const width = WIDTHS.find((each) => each >= shown) ?? Math.max(...WIDTHS);
  const key = `picture/${width}/${path}`;
  return {
    key,
    request: ['picture', { path, width, version }],
    late: true,
    // Loaded only here, so that cards stay free of native modules.
    fetch: async (source) =>
      (await import('./picture-download')).downloadPicture(key, { path, width, version }, source),
  };
}
