import * as v from '@/libraries/valibot';
import {
  DAY,
  floorTo,
  HOUR,
  isoTime,
  MINUTE,
  SERIES_PATIENCE_MS,
  storedRange,
  type SeriesRange,
} from '@/time';
import type { FetchSource, Resource } from '../resource';
import { attributeAt, type History, type HistoryRow, type Span } from './series/history-rows';
import { batched, FEW_ROWS, inTurn, notingLateness, onSideLane, rowsFor, type Lane } from './series/lanes';
import { outlined, PERIOD } from './series/outline';
import {
  compacted,
  historyOf,
  isRepeat,
  patched,
  plainRow,
  rateOf,
  reopened,
  without,
  type Patchwork,
} from './series/patchwork';
import { fetchPeriods, PERIOD_ROWS } from './statistics';

export type { History } from './series/history-rows';

/** Slices begin on multiples of this, so that those of one refresh can share a command. */
const GRID = PERIOD;
/** The recorder writes states some seconds after they happen. */
const RECORDER_LAG = MINUTE;
const SLICE_ROWS = 6000;
/** From this length on, five minutes are narrower than the line of a chart. */
const SHORTEST_OUTLINED = 6 * HOUR;
/** Rows in a millisecond, from which statistics are much smaller than the history. */
const DENSE = 1 / 20_000;

/**
 * An entity's states over a range such as `lastHours(now, 24)`, with the named attributes. A long
 * series is thinned by its first attribute, or by its state if it has none. The id must be valid.
 *
 * With `isOutline` the card draws only the course and its extremes, so statistics may stand in for the
 * readings of a dense sensor. Their count, their order and their times within five minutes are then lost.
 */
export function entityHistory(
  entityId: string,
  range: SeriesRange,
  attributes: string[] = [],
  isOutline: boolean = false,
): Resource<History> {
  const mayOutline = isOutline && attributes.length === 0 && entityId.startsWith('sensor.');
  return {
    key: ['history', entityId, range.name, ...attributes, ...(mayOutline ? ['~'] : [])].join('/'),
    request: ['history', entityId, storedRange(range), attributes, mayOutline],
    patienceMs: SERIES_PATIENCE_MS,
    fetch: (source) => fetchHistory(source, { entityId, attributes, mayOutline }, range),
  };
}

interface Subject {
  entityId: string;
  attributes: string[];
  mayOutline: boolean;
}

/** The newest rows come in one round trip on the shared socket. What that leaves comes on the side. */
async function fetchHistory(
  source: FetchSource<History>,
  subject: Subject,
  range: SeriesRange,
): Promise<History> {
  const { previous, now, isForced } = source;
  const from = floorTo(range.start, GRID);
  const end = range.end !== undefined && range.end < now ? range.end : undefined;
  const until = end ?? now;
  const stored = previous && previous.from <= from ? reopened(previous, subject.attributes) : undefined;
  const seam = stored ? Math.max(from, resumeTime(stored, until)) : from;
  const rate = stored ? rateOf(stored) : 0;
  const isFew = (start: number): boolean => Boolean(stored) && rate * (until - start) <= FEW_ROWS;
  const lastMinutes = Math.max(seam, floorTo(until - RECORDER_LAG, GRID));
  const start =
    isForced && isFew(from) ? from : stored && isFew(Math.max(seam, stored.until)) ? seam : lastMinutes;

  const beforeSeam = (spans: Span[] = []): Span[] =>
    without(without(spans, [-Infinity, from]), [seam, Infinity]);
  const missing = beforeSeam(stored?.missing);
  let work: Patchwork = {
    ...{ from, until, completeUntil: seam, slot: stored?.slot },
    rows: seam > from ? (stored?.rows.filter(({ time }) => time < seam) ?? []) : [],
    missing: [...missing, [seam, Infinity]],
    doubted: isForced ? missing.reduce(without, beforeSeam([[from, seam]])) : beforeSeam(stored?.doubted),
  };
  function take(span: Span, { rows, newest }: Slice): void {
    const opening = rows.findLast(({ time }) => time < seam);
    // The server has another past for this id: an entity was renamed to it, it was purged, or a backup restored.
    if (
      span[0] === seam &&
      seam > from &&
      opening?.state !== work.rows.findLast(({ time }) => time < seam)?.state
    ) {
      const later = work.rows.filter(({ time }) => time >= seam);
      work = {
        ...work,
        rows: later,
        missing: [[from, seam], ...without(work.missing, [from, seam])],
        doubted: [],
      };
    }
    const completeUntil = Math.max(work.completeUntil, newest - RECORDER_LAG, Math.min(span[0], newest + 1));
    const known = Math.max(work.until, rows.at(-1)?.time ?? 0);
    work = { ...patched(work, span, rows), completeUntil, until: end ?? known };
  }
  function result(): History {
    work = compacted(work, floorTo(work.completeUntil, GRID));
    return historyOf(work, subject.attributes);
  }

  const asked = inTurn(source, rate * (until - start), () => fetchSlice(source, subject, start, end));
  const latest = await notingLateness(source, asked);
  take([start, Infinity], latest);
  const nextSpan = (): Span | undefined => work.missing.at(-1) ?? work.doubted.at(-1);
  if (!nextSpan()) return result();
  source.onProgress(result());

  await onSideLane(source, async (lane) => {
    let pace = latest.rows.length / Math.max(RECORDER_LAG, until - start);
    let [peak, fetched] = [Math.max(rate, pace), 0];
    let unsummarised: Span[] = subject.mayOutline && until - from >= SHORTEST_OUTLINED ? [[from, until]] : [];
    for (let span = nextSpan(); span; span = nextSpan()) {
      const [earliest, last] = span;
      if (peak >= DENSE && unsummarised.some((each) => each[0] < last && last <= each[1])) {
        const slice: Span = [Math.max(earliest, last - (SLICE_ROWS / PERIOD_ROWS) * PERIOD), last];
        const periods = await fetchSummaries(lane, subject.entityId, slice);
        work = outlined(work, slice, periods, peak);
        unsummarised = without(unsummarised, slice);
      } else {
        const length = sliceLength(pace, fetched);
        const first = Math.max(earliest, floorTo(last - length, gridFor(length, work.slot)));
        const slice = await inTurn(lane, pace * (last - first), () => fetchSlice(lane, subject, first, last));
        take([first, last], slice);
        // No state was in force, so the recording begins here and the rest is empty.
        const isFirst = latest.rows.length > 0 && (slice.rows[0]?.time ?? first) >= first;
        pace = isFirst ? 0 : slice.rows.length / (last - first);
        peak = Math.max(peak, pace);
        fetched += isFirst ? Math.max(DAY, until - from) : last - first;
      }
      if (nextSpan()) source.onProgress(result());
    }
  });
  return result();
}

/** Goes by the server's own timestamps, so that a phone whose clock is ahead skips nothing. */
function resumeTime({ completeUntil, slot = 0 }: Patchwork, until: number): number {
  return completeUntil <= until ? floorTo(completeUntil, GRID) : floorTo(until, Math.max(GRID, slot));
}

/**
 * A sensor that is quiet now may have been busy, as a solar panel's is at night. So slices start short, and
 * grow far only once a whole day is known. Lengths are powers of two, which lets like series share commands.
 */
function sliceLength(pace: number, fetched: number): number {
  const cautious = fetched === 0 ? 2 * HOUR : fetched < DAY ? 6 * HOUR : 4 * fetched;
  return GRID * 2 ** Math.max(0, Math.floor(Math.log2(Math.min(cautious, SLICE_ROWS / pace) / GRID)));
}

/** A slice that ended within a thinned slot would have that slot's dropped rows counted twice. */
const gridFor = (length: number, slot: number = 0): number => (slot <= length ? Math.max(GRID, slot) : GRID);

function fetchSummaries(lane: Lane, entityId: string, [start, end]: Span): ReturnType<typeof fetchPeriods> {
  const query = { period: '5minute', types: ['mean', 'min', 'max'] } as const;
  const rows = (PERIOD_ROWS * (end - start)) / PERIOD;
  return inTurn(lane, rows, () => fetchPeriods(lane, entityId, query, start - PERIOD, end + PERIOD));
}

interface SentRow {
  s?: unknown;
  a?: Record<string, unknown>;
  /** In seconds. */
  lu: number;
}

// A schema for each of thousands of rows would take too long.
const sentRows = v.custom<SentRow[]>(
  (rows) => Array.isArray(rows) && rows.every((row) => Number.isFinite(row?.lu)),
);
const reply = v.record(v.string(), sentRows);

interface Slice {
  /** The state in force at the start lies a millisecond before it. */
  rows: HistoryRow[];
  /** The latest time in the reply, which the server's clock has therefore reached. */
  newest: number;
}

async function fetchSlice(
  lane: Lane,
  { entityId, attributes }: Subject,
  start: number,
  end?: number,
): Promise<Slice> {
  const isPlain = attributes.length === 0;
  const command = {
    type: 'history/history_during_period',
    // The server leaves out a state that was recorded at the very start.
    start_time: isoTime(start - 1),
    end_time: end && isoTime(end),
    minimal_response: isPlain,
    no_attributes: isPlain,
    // True by default, and a short command is sent uncompressed.
    significant_changes_only: isPlain ? undefined : false,
  };
  const sent = await batched(lane, command, 'entity_ids', entityId, reply);
  const rows: HistoryRow[] = [];
  const noValues: unknown[] = [];
  for (const { s, a, lu } of rowsFor(entityId, sent)) {
    const values = isPlain ? noValues : attributes.map((name) => attributeAt(a, name));
    const row = plainRow(Math.max(start - 1, Math.round(lu * 1000)), String(s ?? 'unknown'), values);
    if (row.time < start) rows.length = 0;
    if (row.time < (end ?? Infinity) && !isRepeat(row, rows.at(-1))) rows.push(row);
  }
  const newest = Math.max(0, ...Object.values(sent).map((each) => each.at(-1)?.lu ?? 0));
  return { rows, newest: Math.round(newest * 1000) };
}
