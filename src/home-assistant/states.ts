import * as v from '@/libraries/valibot';
import type { EntityState } from './entity';
import { requireRunning } from './readiness';
import type { Command, Session } from './session';

// Checked without being copied key by key: a large server sends a hundred thousand attributes.
const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;
/** Seconds, within what a Date can hold. */
const isSeconds = (value: unknown): boolean => typeof value === 'number' && value >= 0 && value <= 1e11;

interface Compressed {
  s: string;
  a: Record<string, unknown>;
  lc: number;
  lu?: number;
}

/** A malformed entity fails alone. Its last state would be a guess, and its absence untrue. */
const unreadable = (): Compressed => ({ s: 'unavailable', a: {}, lc: Date.now() / 1000 });
/** Several times quicker than a schema, for the thousands of states of a first event. */
function isCompressed(value: unknown): value is Compressed {
  if (!isObject(value) || typeof value.s !== 'string' || !isObject(value.a)) return false;
  return isSeconds(value.lc) && (value.lu === undefined || isSeconds(value.lu));
}
const seconds = v.optional(v.custom<number>(isSeconds));
const attributes = v.optional(v.custom<Compressed['a']>(isObject));
const difference = v.object({
  '+': v.optional(v.object({ s: v.optional(v.string()), a: attributes, lc: seconds, lu: seconds })),
  '-': v.optional(v.object({ a: v.optional(v.array(v.string())) })),
});
const differences = v.record(
  v.string(),
  v.fallback(difference, () => ({ '+': unreadable() })),
);
const statesEvent = v.object({
  a: v.optional(v.custom<Record<string, unknown>>((value) => isObject(value) && !Array.isArray(value))),
  c: v.optional(differences),
  r: v.optional(v.array(v.string())),
});

/** States by entity id; null for one that the server does not have. */
export type States = Map<string, EntityState | null>;

/** The server reads an empty list as every entity, so callers must not pass one. */
export type EntitySelection = string[] | { domain: string } | 'all';

function subscription(selection: EntitySelection): Command {
  const type = 'subscribe_entities';
  if (selection === 'all') return { type };
  return Array.isArray(selection)
    ? { type, entity_ids: selection }
    : { type, include: { domains: [selection.domain] } };
}

export async function fetchStates(session: Session, selection: EntitySelection): Promise<States> {
  const [, event] = await Promise.all([
    requireRunning(session),
    session.firstEvent(subscription(selection), statesEvent),
  ]);
  return new Map([...absent(selection), ...changesIn(event, new Map())]);
}

/** Reports the present states first, and then each change. Resolves with the way to stop. */
export async function watchStates(
  session: Session,
  selection: EntitySelection,
  listener: (changes: States) => void,
): Promise<() => void> {
  const known: States = new Map();
  let unreported = absent(selection);
  const running = requireRunning(session);
  const watching = session.subscribe(subscription(selection), statesEvent, (event) => {
    const changes = new Map([...unreported, ...changesIn(event, known)]);
    unreported = [];
    changes.forEach((state, entityId) => known.set(entityId, state));
    running
      .then(
        () => listener(changes),
        () => undefined,
      )
      .catch((error: unknown) => console.warn('A change of state was not kept:', error));
  });
  try {
    return (await Promise.all([watching, running]))[0];
  } catch (error) {
    watching.then(
      (stop) => stop(),
      () => undefined,
    );
    throw error;
  }
}

function absent(selection: EntitySelection): [string, null][] {
  return Array.isArray(selection) ? selection.map((entityId) => [entityId, null]) : [];
}

function changesIn(event: v.InferOutput<typeof statesEvent>, known: States): States {
  const changes: States = new Map(absent(event.r ?? []));
  for (const [entityId, sent] of Object.entries(event.a ?? {})) {
    const { s, a, lc, lu } = isCompressed(sent) ? sent : unreadable();
    const lastChanged = iso(lc);
    changes.set(entityId, {
      entityId,
      state: s,
      attributes: a,
      lastChanged,
      lastUpdated: lu ? iso(lu) : lastChanged,
    });
  }
  for (const [entityId, { '+': added = {}, '-': removed }] of Object.entries(event.c ?? {})) {
    const before = known.get(entityId);
    if (!before) continue;
    const merged = { ...before.attributes, ...added.a };
    removed?.a?.forEach((name) => delete merged[name]);
    const updated = added.lu ?? added.lc;
    changes.set(entityId, {
      entityId,
      state: added.s ?? before.state,
      attributes: merged,
      lastChanged: added.lc ? iso(added.lc) : before.lastChanged,
      lastUpdated: updated ? iso(updated) : before.lastUpdated,
    });
  }
  return changes;
}

function iso(time: number): string {
  return new Date(time * 1000).toISOString();
}
