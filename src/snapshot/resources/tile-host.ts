import { originOf } from '@/home-assistant/address';
import { requestTile, type HttpReply, type Validators } from '@/home-assistant/http';
import * as v from '@/libraries/valibot';
import { cacheStore, readJson } from '@/storage/store';
import { DAY, HOUR } from '@/time';

const HOLD_KEY = 'tile-hold';
const TIMEOUT_MS = 8_000;
/** For a host that turns us away without saying for how long. */
const USUAL_HOLD_MS = HOUR;
const LONGEST_HOLD_MS = 7 * DAY;
const TURNS_AWAY = [403, 429];

const hold = v.object({ origin: v.string(), since: v.number(), ms: v.number() });

/** Asks for a tile, unless the host has told this phone to stay away. That holds for every widget and process. */
export async function askTileHost(url: string, unless: Validators | undefined): Promise<HttpReply> {
  const origin = originOf(url);
  const held = v.parsed(hold, readJson(cacheStore(), HOLD_KEY));
  // In both directions, so that a clock that is set back neither lifts it nor makes it last for ever.
  if (held && held.origin === origin && Math.abs(Date.now() - held.since) < held.ms)
    throw new Error('The tile host has asked for a pause.');
  const reply = await requestTile(url, { timeoutMs: TIMEOUT_MS, unless });
  const ms =
    reply.status >= 400 && (retryAfterMs(reply) ?? (TURNS_AWAY.includes(reply.status) && USUAL_HOLD_MS));
  if (ms) cacheStore().set(HOLD_KEY, JSON.stringify({ origin, since: Date.now(), ms }));
  return reply;
}

/** The header holds seconds or a date, which is by the host's clock. */
function retryAfterMs({ header }: HttpReply): number | undefined {
  const written = header('retry-after')?.trim() ?? '';
  const ms = /^\d+$/.test(written)
    ? 1000 * Number(written)
    : Date.parse(written) - (Date.parse(header('date') ?? '') || Date.now());
  return ms > 0 ? Math.min(ms, LONGEST_HOLD_MS) : undefined;
}
