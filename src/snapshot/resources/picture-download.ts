import { requestServer, validatorsOf, type HttpReply, type Validators } from '@/home-assistant/http';
import { countsAsLocal } from '@/home-assistant/local-only';
import * as v from '@/libraries/valibot';
import { LIMITS } from '@/limits';
import { remembered } from '@/remembered';
import { accounts } from '@/storage/accounts';
import { readCredentials } from '@/storage/credentials';
import { DAY, HOUR } from '@/time';
import type { FetchSource } from '../resource';
import { isCameraPath, type PictureRequest, type StoredPicture } from './picture';
import { fitPicture } from './picture-fit';
import { isMediaSource, picturePath } from './picture-path';
import {
  forgetLostPictures,
  noteRejectedPath,
  rejectedPaths,
  reusePicture,
  storePicture,
} from './picture-store';
import { askTileHost } from './tile-host';

type Source = FetchSource<StoredPicture>;

interface Download {
  key: string;
  width: number;
  version?: string;
  /** It is asked for although the stored one is still good. */
  isDoubted?: boolean;
  request(unless: Validators | undefined): Promise<HttpReply>;
  keepMs(reply: HttpReply): number;
}

const DOWNLOAD = { timeoutMs: 8_000, maxBytes: LIMITS.pictureBytes };
/** A burst of taps refreshes the view each time, and should not wake the camera each time. */
const CAMERA_KEEP_MS = 5_000;
/** The least that OpenStreetMap's tile policy accepts. Refresh does not shorten it. */
const TILE_KEEP_MS = 7 * DAY;
const TILE_PIXELS = 512;
/** Everything else on a server is public. */
const NEEDS_TOKEN = /^\/(api|media)\//;
/** Such a path may lead out of those folders, to another app behind the same proxy. */
const CLIMBS = /(\.|%2e){2}([/\\]|%2f|%5c|$)/i;

const resolvedMedia = v.object({ url: v.string() });

const underWay = new Map<string, Promise<StoredPicture>>();

export function downloadPicture(
  key: string,
  request: PictureRequest,
  source: Source,
): Promise<StoredPicture> {
  const { path, width, version } = request;
  const keepMs = (): number => (isCameraPath(path) ? CAMERA_KEEP_MS : HOUR);
  const isDoubted = source.isForced && !isCameraPath(path);
  const ask: Download['request'] = (unless) => askServer(request, unless, source);
  return download({ key, width, version, keepMs, isDoubted, request: ask }, source);
}

export function downloadTile(key: string, url: string, source: Source): Promise<StoredPicture> {
  const keepMs = (reply: HttpReply): number =>
    Math.max(
      TILE_KEEP_MS,
      1000 * Number(/max-age=(\d+)/.exec(reply.header('cache-control') ?? '')?.[1] ?? 0),
    );
  return download({ key, width: TILE_PIXELS, keepMs, request: (unless) => askTileHost(url, unless) }, source);
}

/** Widgets in step ask for the same picture together, and a second download would delete the first one's file. */
function download(wanted: Download, source: Source): Promise<StoredPicture> {
  const key = `${source.account.id}/${wanted.key}`;
  return remembered(underWay, key, () => renew(wanted, source).finally(() => underWay.delete(key)));
}

async function renew(
  { key, width, version, isDoubted, request, keepMs }: Download,
  { account, previous, now }: Source,
): Promise<StoredPicture> {
  const isThere = previous && reusePicture(previous.uri);
  if (previous && !isThere) forgetLostPictures();
  const kept = isThere && previous.version === version ? previous : undefined;
  if (kept && !isDoubted && kept.fetchedAt <= now && now < kept.goodUntil) return kept;

  const reply = await request(kept?.validators);
  const times = { fetchedAt: now, goodUntil: now + keepMs(reply) };
  // The file may have been evicted meanwhile.
  if (reply.status === 304 && kept && reusePicture(kept.uri)) return { ...kept, ...times };
  if (reply.status !== 200) throw new Error(`The picture was refused with status ${reply.status}.`);
  const { bytes, ...size } = await fitPicture(reply.bytes, width);
  if (!accounts.get(account.id)) throw new Error('The account has been deleted.');
  const uri = storePicture(account.id, key, bytes);
  return { uri, ...size, version, validators: validatorsOf(reply), ...times };
}

async function askServer(
  { path: named, width }: PictureRequest,
  unless: Validators | undefined,
  source: Source,
): Promise<HttpReply> {
  const { account } = source;
  const path = isMediaSource(named) ? await resolveMedia(named, source) : named;
  const bare = path.replace(/\?.*/, '');
  const credentials = await readCredentials(account);
  if (!credentials) throw new Error('The account has no token.');
  // Some releases let a local-only user open a socket from anywhere, and refuse only the pictures.
  const isRejected =
    rejectedPaths(account.id, 'anywhere').includes(bare) ||
    (rejectedPaths(account.id, 'away').includes(bare) && !(await countsAsLocal(account, credentials)));
  if (isRejected) throw new Error('The server has rejected this request before.');
  const reply = await requestServer(account.baseUrl, sized(path, width), {
    ...DOWNLOAD,
    unless,
    headers: credentials.headers,
    token: NEEDS_TOKEN.test(path) && !CLIMBS.test(bare) ? credentials.token : undefined,
  });
  if (reply.status === 401)
    noteRejectedPath(
      account.id,
      (await countsAsLocal(account, credentials)) === false ? 'away' : 'anywhere',
      bare,
    );
  return reply;
}

async function resolveMedia(mediaId: string, { session, account }: Source): Promise<string> {
  const command = { type: 'media_source/resolve_media', media_content_id: mediaId };
  const path = picturePath((await session.command(command, resolvedMedia)).url, account.baseUrl);
  if (!path || isMediaSource(path)) throw new Error('The picture lies on another host.');
  // Cameras and image entities resolve to endless streams, beside which lies a still.
  return path.replace(/^(\/api\/(camera|image)_proxy)_stream\//, '$1/');
}

/** Asks for a small picture wherever the server can make one. A camera scales only if given both sides. */
function sized(path: string, width: number): string {
  if (isCameraPath(path) && !path.includes('?'))
    return `${path}?width=${width}&height=${Math.round((width * 9) / 16)}`;
  return width <= 256 ? path.replace(/^(\/api\/image\/serve\/\w+)\/512x512$/, '$1/256x256') : path;
}
