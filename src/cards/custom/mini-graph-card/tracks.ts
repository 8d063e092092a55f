import type { CardContext } from '@/cards/core/card';
import { aggregated, AGGREGATES, type Aggregate, type Bucket } from '@/cards/kit/series/aggregate';
import { defaultColor, lineColor, thresholdsOf } from '@/cards/kit/series/custom-colors';
import { derived, historySamples, orPresentState, type Sample } from '@/cards/kit/series/history-points';
import { entityName } from '@/entities/name';
import type { Quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import { max } from '@/libraries/d3-array';
import type { Thresholds } from '@/scene/chart/chart';
import { thresholdColor } from '@/scene/chart/paint';
import type { Color } from '@/scene/nodes';
import type { Resource } from '@/snapshot/resource';
import { entityHistory, type History } from '@/snapshot/resources/history';
import { lastHours } from '@/time';
import { aggregateOf, axisOf, isBar, type MiniGraphConfig, type MiniGraphEntry } from './config';
import { edgesAt, hoursFetched } from './edges';
import { wordingOf, type Wording } from './wording';

/** One entity of the card, with its data. */
export interface Track extends Wording {
  entry: MiniGraphEntry;
  entity: EntityState;
  name: string;
  /** At the present value, where thresholds decide. */
  color: Color;
  thresholds: Thresholds | undefined;
  /** What the card shows as the entity's state. */
  state: Quantity;
  resource: Resource<History> | undefined;
  samples: Sample[];
  buckets: Bucket[];
  /** The samples before this moment lie outside the graph. */
  start: number;
  until: number;
  missing: History['missing'];
}

export const NO_VALUE: Quantity = { value: '–', text: '–' };

/** One value for all of a track's time. */
export function overall(
  { samples, start, until, missing }: Pick<Track, 'samples' | 'start' | 'until' | 'missing'>,
  aggregate: Aggregate,
): number | null {
  return (
    aggregated(samples, { aggregate, edges: [start, until + 1], until, missing, fill: 'null' })[0]?.value ??
    null
  );
}

function overallAggregate(config: MiniGraphConfig, entry: MiniGraphEntry): Aggregate | undefined {
  const { state } = config.show;
  if (state === 'overall') return aggregateOf(config, entry);
  return AGGREGATES.find((name) => state === `overall_${name}`);
}

function needsHistory(config: MiniGraphConfig, entry: MiniGraphEntry, at: number): boolean {
  const showsState = at === 0 || entry.show_state || entry.show_legend_state;
  if (showsState && overallAggregate(config, entry)) return true;
  const hasFigures = at === 0 && Boolean(config.show.extrema || config.show.average);
  return entry.show_graph !== false && (hasFigures || !entry.fixed_value);
}

/** Whether the card draws only the course of a series, and writes no figure or time that is taken from it. */
function isOutline(config: MiniGraphConfig, entry: MiniGraphEntry): boolean {
  const { state, extrema, average, labels, labels_secondary } = config.show;
  const hasFigures =
    extrema || average || labels || labels_secondary || state === 'last' || overallAggregate(config, entry);
  const hasStates = entry.state_map ?? config.axes[axisOf(entry)].states;
  return !hasFigures && !hasStates && ['avg', 'min', 'max'].includes(aggregateOf(config, entry));
}

/** Undefined for an entity that the server lacks. */
export function readTracks(context: CardContext, config: MiniGraphConfig): (Track | undefined)[] {
  const { home, locale, now } = context;
  const resources = config.entities.map((entry, at) =>
    isEntityId(entry.entity) && needsHistory(config, entry, at)
      ? entityHistory(
          entry.entity,
          lastHours(now, hoursFetched(config)),
          entry.attribute ? [entry.attribute] : [],
          isOutline(config, entry),
        )
      : undefined,
  );
  // Another widget may have renewed one series, and bars of different buckets would lie on one another.
  const fetchedAt = max(resources, (resource) => resource && home.read(resource)?.until) ?? now;
  const edges = edgesAt(config, fetchedAt, locale.timeZone);
  return resources.map((resource, index) => readTrack(context, config, { index, resource, edges }));
}

function readTrack(
  context: CardContext,
  config: MiniGraphConfig,
  { index, resource, edges }: { index: number; resource: Track['resource']; edges: number[] },
): Track | undefined {
  const { home, theme, now } = context;
  const entry = config.entities[index];
  const entity = entry && readEntity(context, entry.entity);
  if (!entry || !entity) return undefined;

  const wording = wordingOf(context, config, entry, entity);
  const value = wording.plotted(wording.present);
  const stored = resource && home.read(resource);
  const history = stored && orPresentState(stored, entity);
  const [start = now, until] = [edges[0], history?.until ?? now];
  const [aggregate, missing] = [aggregateOf(config, entry), history?.missing];
  // A value that only stood is no part of a sum.
  const bucketsOf = (samples: Sample[]): Bucket[] =>
    aggregated(samples, { aggregate, edges, until, missing, fill: aggregate === 'sum' ? 'null' : 'last' });
  const variant = JSON.stringify(['mini', aggregate, start, edges[1], edges.length, wording.states]);
  const recorded = history
    ? derived(history, variant, () => {
        const samples = historySamples(history, entry.attribute, wording.plotted);
        return { samples, buckets: bucketsOf(samples) };
      })
    : { samples: [], buckets: [] };
  const buckets = entry.fixed_value ? bucketsOf([{ time: start, value }]) : recorded.buckets;
  const data = { samples: recorded.samples, buckets, start, until, missing };

  const own = lineColor(theme, entry.color);
  const fallback = own ?? lineColor(theme, config.line_color?.[index]) ?? defaultColor(theme, index);
  const blend = (entry.color_thresholds_transition ?? config.color_thresholds_transition) !== 'hard';
  const stops = entry.color_thresholds ?? config.color_thresholds;
  const thresholds = own ? undefined : thresholdsOf(theme, stops, { blend, fallback });
  return {
    ...wording,
    ...data,
    entry,
    entity,
    resource,
    thresholds,
    name: entityName(context, entity, entry.name),
    color: (thresholds && value !== null ? thresholdColor(thresholds, value) : undefined) ?? fallback,
    state: shownState(config, entry, { ...wording, ...data }),
  };
}

function shownState(
  config: MiniGraphConfig,
  entry: MiniGraphEntry,
  track: Wording & Pick<Track, 'samples' | 'buckets' | 'start' | 'until' | 'missing'>,
): Quantity {
  const aggregate = overallAggregate(config, entry);
  // The card takes the last value from its bars or points, and the present state where it has neither.
  const hasMarks = isBar(config, entry) || (config.show.points !== false && entry.show_points !== false);
  const isLast = config.show.state === 'last' && entry.show_graph !== false && hasMarks;
  if (!aggregate && !isLast) return track.worded(null);
  const value = aggregate ? overall(track, aggregate) : (track.buckets.at(-1)?.value ?? null);
  return value === null ? NO_VALUE : track.worded(value);
}
