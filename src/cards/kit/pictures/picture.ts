import type { CardContext } from '@/cards/core/card';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, group, whole } from '@/scene/shapes';
import { accountOrigin, isCameraPath, picture, type StoredPicture } from '@/snapshot/resources/picture';
import { picturePath } from '@/snapshot/resources/picture-path';
import { MINUTE } from '@/time';

export type PictureFit = 'cover' | 'contain' | 'fill';

export interface PictureSource {
  /** As a config or an attribute gives it. */
  address: string;
  /** When this changes, the picture is fetched again. */
  version?: string;
}

export interface PictureStyle {
  radius?: number;
  /** `cover` unless it says otherwise. */
  fit?: PictureFit;
}

export interface PictureReading {
  /** The last good one. */
  picture?: StoredPicture;
  /** It shows one moment of something that moves. */
  isCamera: boolean;
  /** A camera's picture that could not be renewed, or has not been for long. */
  isStale: boolean;
  /** Why the picture is missing or old. Undefined while it is merely on its way. */
  problem?: 'elsewhere' | 'failed';
}

/** The entity's own picture, cropped to the area. Undefined until there is one, so show its icon meanwhile. */
export function entityPicture(
  context: CardContext,
  entity: EntityState,
  area: Rect,
  radius?: number,
): SceneNode[] | undefined {
  const source = pictureSourceOf(entity);
  return source && serverPicture(context, source, area, { radius });
}

/** A picture on the account's server. Undefined until it is fetched, and for any other host's. */
export function serverPicture(
  context: CardContext,
  path: string | PictureSource,
  area: Rect,
  style: PictureStyle = {},
): SceneNode[] | undefined {
  const source = typeof path === 'string' ? { address: path } : path;
  const { picture: stored, isStale } = readPicture(context, source, Math.max(area.width, area.height));
  if (!stored) return undefined;
  return [pictureNode(stored, area, style), ...(isStale ? [veil(area, style.radius)] : [])];
}

export function pictureSourceOf({ entityId, state, attributes }: EntityState): PictureSource | undefined {
  // A player's artwork may lie on another host, in which case the server offers a copy.
  const address = attributes.entity_picture_local || attributes.entity_picture;
  if (typeof address !== 'string' || !address) return undefined;
  return { address, version: domainOf(entityId) === 'image' ? state : undefined };
}

/** Longer than the usual refresh interval. */
const STALE_AFTER_MS = 20 * MINUTE;

/** Undefined for a picture that lies on another host. */
export function pathOnServer({ home }: CardContext, { address }: PictureSource): string | undefined {
  return picturePath(address, /^\s*http/i.test(address) ? home.read(accountOrigin) : undefined);
}

/** Declares the need for a picture that is shown at a width in dp. */
export function readPicture(context: CardContext, source: PictureSource, width: number): PictureReading {
  const { home, density, now } = context;
  const path = pathOnServer(context, source);
  if (!path) return { isCamera: false, isStale: false, problem: 'elsewhere' };
  const resource = picture({ path, width: width * density, version: source.version });
  const stored = home.read(resource);
  const problem = home.failure(resource) && 'failed';
  const isCamera = isCameraPath(path);
  const isStale = isCamera && !!stored && (!!problem || now - stored.fetchedAt > STALE_AFTER_MS);
  return { picture: stored, isCamera, isStale, problem };
}

/** Greys a picture out. A widget has no filters. */
export function veil(area: Rect, radius?: number): SceneNode {
  return box(area, { fill: '#70707099', radius });
}

export function pictureNode(stored: StoredPicture, area: Rect, style: PictureStyle = {}): SceneNode {
  const { radius = 0, fit = 'cover' } = style;
  const { width, height } = fit === 'fill' ? area : fitted(stored, area, fit);
  const image: SceneNode = { kind: 'image', ...centred(whole(area), width, height), uri: stored.uri };
  return group(area, [image], { clip: radius, leftToRight: true });
}

/** The part of the area that the picture covers. */
export function pictureArea(stored: StoredPicture, area: Rect, fit?: PictureFit): Rect {
  if (fit !== 'contain') return area;
  const { width, height } = fitted(stored, area, fit);
  return centred(area, width, height);
}

/** Android makes a bitmap of the whole stretched picture, so a sliver is squeezed sooner than blown up. */
const MOST_OVERHANG = 4;

function fitted(natural: Size, area: Size, fit: 'cover' | 'contain'): Size {
  const choose = fit === 'cover' ? Math.max : Math.min;
  const scale = choose(area.width / natural.width, area.height / natural.height);
  const longest = MOST_OVERHANG * Math.max(area.width, area.height);
  return {
    width: Math.min(natural.width * scale, longest),
    height: Math.min(natural.height * scale, longest),
  };
}
