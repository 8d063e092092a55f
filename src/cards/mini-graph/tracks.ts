import { attributeParts } from '@/entities/attribute-text';
import { entityName } from '@/entities/name';
import { numberText } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { isEntityId, textAttribute, type EntityState } from '@/home-assistant/entity';
import { max } from '@/libraries/d3-array';
import { startOfUnit } from '@/scene/chart/calendar';
import type { Thresholds, TimeSpan } from '@/scene/chart/chart';
import { thresholdColor } from '@/scene/chart/paint';
import type { Color } from '@/scene/nodes';
import type { Resource } from '@/snapshot/resource';
import { entityHistory, lastHours, type History } from '@/snapshot/resources/history';
import { attributeAt, recordedNumber } from '@/snapshot/resources/series/history-rows';
import { HOUR } from '@/snapshot/resources/series/range';
import type { CardContext } from '../card';
import { aggregated, dayEdges, evenEdges, type Bucket } from '../series/aggregate';
import { defaultColor, lineColor, thresholdsOf } from '../series/custom-colors';
import { derived, historySamples, type Sample } from '../series/history-points';
import type { MiniGraphConfig, MiniGraphEntry } from './config';

/** One entity of the card, with its data. */
export interface Track {
  entry: MiniGraphEntry;
  entity: EntityState;
  name: string;
  unit: string | undefined;
  /** At the present value, where thresholds decide. */
  color: Color;
  thresholds: Thresholds | undefined;
  /** The present value in words, and whether a unit belongs after it. */
  state: { text: string; hasUnit: boolean };
  resource: Resource<History> | undefined;
  samples: Sample[];
  buckets: Bucket[];
  until: number;
}

const MOST_BARS = 96;

/** The buckets' edges for a series that was fetched at a moment. */
export function edgesAt(config: MiniGraphConfig, moment: number, timeZone: string): number[] {
  const hours = config.hours_to_show;
  const endingAt = (end: number, length: number = hours): TimeSpan => ({ start: end - length * HOUR, end });
  if (config.group_by === 'date') {
    return dayEdges(
      endingAt(startOfUnit(moment, 'day', timeZone, 1), Math.ceil(hours / 24) * 24),
      1,
      timeZone,
    );
  }
  if (config.group_by === 'hour') return evenEdges(endingAt(startOfUnit(moment, 'hour', timeZone, 1)), HOUR);
  const most = config.show.graph === 'bar' ? MOST_BARS / config.entities.length : Infinity;
  const count = Math.ceil(Math.min(hours * config.points_per_hour, most));
  return evenEdges(endingAt(moment + 1), (hours * HOUR) / count);
}

/** A plotted number as the card words it. */
export function valueText({ locale }: CardContext, config: MiniGraphConfig, value: number): string {
  const mapped = config.state_map?.[value];
  if (mapped) return mapped.label ?? mapped.value;
  return numberText(locale, value * 10 ** (config.value_factor ?? 0), config.decimals);
}

function plotted({ state_map: states = [] }: MiniGraphConfig, recorded: unknown): number | null {
  const index = states.findIndex(({ value }) => value === String(recorded));
  return index >= 0 ? index : recordedNumber(recorded);
}

/** Undefined for an entity that the server lacks. */
export function readTracks(context: CardContext, config: MiniGraphConfig): (Track | undefined)[] {
  const { home, locale, now } = context;
  const hours =
    config.group_by === 'date'
      ? Math.ceil(config.hours_to_show / 24) * 24 + 1
      : Math.ceil(config.hours_to_show);
  const resources = config.entities.map(({ entity, attribute, ...entry }, at) =>
    isEntityId(entity) && !entry.fixed_value && (at === 0 || entry.show_graph !== false)
      ? entityHistory(entity, lastHours(now, hours), attribute ? [attribute] : [])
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
  if (!entry || !isEntityId(entry.entity)) return undefined;
  const { attribute } = entry;
  const history = resource && home.read(resource);
  const entity = readEntity(context, entry.entity);
  if (!entity) return undefined;

  const present = attribute ? attributeAt(entity.attributes, attribute) : entity.state;
  const value = plotted(config, present);
  const until = history?.until ?? now;
  const aggregate = entry.aggregate_func ?? config.aggregate_func ?? 'avg';
  const series = (samples: Sample[]): Pick<Track, 'samples' | 'buckets'> => ({
    samples,
    buckets: aggregated(samples, { aggregate, edges, until, fill: 'last' }),
  });
  const recipe = JSON.stringify(['mini', aggregate, edges[0], edges.length, config.state_map]);
  const data = history
    ? derived(history, recipe, () =>
        series(historySamples(history, attribute, (each) => plotted(config, each))),
      )
    : series(entry.fixed_value ? [{ time: edges[0] ?? now, value }] : []);

  const own = lineColor(theme, entry.color);
  const fallback = own ?? lineColor(theme, config.line_color?.[index]) ?? defaultColor(theme, index);
  const blend = config.color_thresholds_transition !== 'hard';
  const thresholds = own ? undefined : thresholdsOf(theme, config.color_thresholds, { blend, fallback });
  const shown = config.show.state === 'last' ? (data.buckets.at(-1)?.value ?? value) : value;
  const words = (): string =>
    attribute ? attributeParts(context, entity, attribute, present).text : stateText(context, entity);
  return {
    ...data,
    entry,
    entity,
    resource,
    until,
    thresholds,
    name: entityName(context, entity, entry.name),
    unit: entry.unit ?? config.unit ?? (attribute ? undefined : textAttribute(entity, 'unit_of_measurement')),
    color: (thresholds && value !== null ? thresholdColor(thresholds, value) : undefined) ?? fallback,
    state: { text: shown === null ? words() : valueText(context, config, shown), hasUnit: shown !== null },
  };
}
