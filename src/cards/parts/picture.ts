import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { centred, group, whole } from '@/scene/shapes';
import { accountOrigin, isCameraPath, picture, type StoredPicture } from '@/snapshot/resources/picture';
import { picturePath } from '@/snapshot/resources/picture-path';
import type { CardContext } from '../card';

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
  const { picture: stored } = readPicture(context, source, Math.max(area.width, area.height));
  return stored && [pictureNode(stored, area, style)];
}

export function pictureSourceOf({ entityId, state, attributes }: EntityState): PictureSource | undefined {
  // A player's artwork may lie on another host, in which case the server offers a copy.
  const address = attributes.entity_picture_local || attributes.entity_picture;
  if (typeof address !== 'string' || !address) return undefined;
  return { address, version: domainOf(entityId) === 'image' ? state : undefined };
}

/** Declares the need for a picture that is shown at a width in dp. */
export function readPicture(
  { home, density }: CardContext,
  { address, version }: PictureSource,
  width: number,
): PictureReading {
  const path = picturePath(address, /^\s*http/i.test(address) ? home.read(accountOrigin) : undefined);
  if (!path) return { isCamera: false, problem: 'elsewhere' };
  const resource = picture({ path, width: width * density, version });
  return {
    picture: home.read(resource),
    isCamera: isCameraPath(path),
    problem: home.failure(resource) && 'failed',
  };
}

export function pictureNode(stored: StoredPicture, area: Rect, style: PictureStyle = {}): SceneNode {
  const { radius = 0, fit = 'cover' } = style;
  const { width, height } = fit === 'fill' ? area : fitted(stored, area, fit);
  const image: SceneNode = { kind: 'image', ...centred(whole(area), width, height), uri: stored.uri };
  return group(area, [image], { clip: radius, leftToRight: true });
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
