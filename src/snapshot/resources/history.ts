import * as v from '@/libraries/valibot';
import { floorTo, isoTime, MINUTE, SERIES_PATIENCE_MS, storedRange, type SeriesRange } from '@/time';
import type { FetchSource, Resource } from '../resource';
import { batched, rowsFor } from './series/batch';
import { attributeAt, columnsOf, rowsOf, type History, type HistoryRow } from './series/history-rows';
import { thinned } from './series/thin';

export type { History } from './series/history-rows';

interface SentRow {
  s?: unknown;
  a?: Record<string, unknown>;
  /** In seconds. */
  lu: number;
}

const timeOf = ({ lu }: SentRow): number => Math.round(lu * 1000);
const stateOf = ({ s }: SentRow): string => String(s ?? 'unknown');

// A reply can hold a hundred thousand rows, which a schema for each row would take seconds over.
const sentRows = v.custom<SentRow[]>(
  (rows) => Array.isArray(rows) && rows.every((row) => Number.isFinite(row?.lu)),
);
const reply = v.record(v.string(), sentRows);

/** Requests begin on multiples of this, so that those of one refresh can share a command. */
const GRID = 5 * MINUTE;
/** The recorder writes states some seconds after they happen. */
const RECORDER_LAG = MINUTE;

/**
 * An entity's states over a range such as `lastHours(now, 24)`, with the named attributes. A long
 * series is thinned by its first attribute, or by its state if it has none. The id must be valid.
 */
export function entityHistory(
  entityId: string,
  range: SeriesRange,
  attributes: string[] = [],
): Resource<History> {
  return {
    key: ['history', entityId, range.name, ...attributes].join('/'),
    request: ['history', entityId, storedRange(range), attributes],
    patienceMs: SERIES_PATIENCE_MS,
    fetch: (source) =>
      fetchHistory(
        source.isForced ? { ...source, previous: undefined } : source,
        entityId,
        range,
        attributes,
      ),
  };
}

async function fetchHistory(
  { session, previous, now }: Pick<FetchSource<History>, 'session' | 'previous' | 'now'>,
  entityId: string,
  range: SeriesRange,
  attributes: string[],
): Promise<History> {
  const from = floorTo(range.start, GRID);
  const end = range.end !== undefined && range.end < now ? range.end : undefined;
  const since = resumeTime(previous, from, end ?? now);
  const earlier = since > from ? previous : undefined;
  const isPlain = attributes.length === 0;
  const command = {
    type: 'history/history_during_period',
    // The server leaves out a state that was recorded at the very start.
    start_time: isoTime(since - 1),
    end_time: end && isoTime(end),
    minimal_response: isPlain,
    no_attributes: isPlain,
    // True by default, and a short command is sent uncompressed.
    significant_changes_only: isPlain ? undefined : false,
  };
  const sent = await batched(session, command, 'entity_ids', entityId, reply);

  const known = earlier ? rowsOf(earlier, attributes).filter((row) => row.time < since) : [];
  const fresh = rowsFor(entityId, sent);
  if (earlier && !continues(known, fresh, since))
    return fetchHistory({ session, now, previous: undefined }, entityId, range, attributes);
  const joined = withNewRows(known, fresh, since, attributes);
  const { rows, slot } = thinned(startingAt(joined, from), earlier?.thinned?.slot);
  const newest = Math.max(since, ...Object.values(sent).map((each) => (each.at(-1)?.lu ?? 0) * 1000));
  return {
    ...columnsOf(rows, attributes, slot),
    from,
    until: end ?? Math.max(now, rows.at(-1)?.time ?? now),
    completeUntil: Math.max(since, Math.round(newest) - RECORDER_LAG),
  };
}

/** Goes by the server's own timestamps, so that a phone whose clock is ahead skips nothing. */
function resumeTime(previous: History | undefined, from: number, until: number): number {
  if (!previous || previous.from > from) return from;
  const grid = Math.max(GRID, previous.thinned?.slot ?? 0);
  return Math.max(from, floorTo(Math.min(previous.completeUntil, until), grid));
}

/**
 * A reply opens with the state that was in force. If that is not the stored one, the server has another
 * past for this id: an entity was renamed to it, its history was purged, or a backup was restored.
 */
function continues(known: HistoryRow[], sent: SentRow[], since: number): boolean {
  const opening = sent.filter((row) => timeOf(row) < since).at(-1);
  return known.at(-1)?.state === (opening && stateOf(opening));
}

function withNewRows(
  known: HistoryRow[],
  sent: SentRow[],
  since: number,
  attributes: string[],
): HistoryRow[] {
  const rows = [...known];
  const noValues: unknown[] = [];
  for (const row of sent) {
    const time = timeOf(row);
    if (time < since && known.length > 0) continue;
    const state = stateOf(row);
    const values = attributes.length > 0 ? attributes.map((name) => attributeAt(row.a, name)) : noValues;
    const last = rows.at(-1);
    if (last?.state === state && values.every((value, at) => value === last.values[at])) continue;
    rows.push({ time, state, values, droppedCount: 0, droppedSum: 0 });
  }
  return rows;
}

function startingAt(rows: HistoryRow[], from: number): HistoryRow[] {
  const passed = rows.filter((row) => row.time <= from);
  const inForce = passed.at(-1);
  if (!inForce || inForce.time === from) return rows.slice(Math.max(0, passed.length - 1));
  return [{ ...inForce, time: from, droppedCount: 0, droppedSum: 0 }, ...rows.slice(passed.length)];
}
