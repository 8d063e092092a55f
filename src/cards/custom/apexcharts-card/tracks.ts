import type { CardContext } from '@/cards/core/card';
import { defaultColor, lineColor, thresholdsOf } from '@/cards/kit/series/custom-colors';
import { derived } from '@/cards/kit/series/history-points';
import { statisticName } from '@/cards/kit/series/statistic-name';
import { namedColor } from '@/entities/color';
import { splitDuration } from '@/entities/duration';
import { numberText, quantity, type Quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { formatNumber } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { lookUp } from '@/look-up';
import type { Thresholds } from '@/scene/chart/chart';
import type { Color } from '@/scene/nodes';
import type { Resource } from '@/snapshot/resource';
import { attributeAt } from '@/snapshot/resources/series/history-rows';
import { DAY, HOUR, MINUTE } from '@/time';
import { isRound, type ApexConfig, type ApexSeries } from './config';
import { NO_DATA, seriesData, type SeriesData } from './series-data';
import { lagOf, readSource, type Source } from './source';
import type { ApexSpan } from './span';
import { stateLabels, stateReader, valueReader } from './states';

/** One series of the card, with its data. */
export interface Track extends SeriesData {
  resource: Resource<unknown> | undefined;
  /** Some of its time has not been fetched, so its extremes are not known. */
  isPartial: boolean;
  series: ApexSeries;
  entity: EntityState | undefined;
  name: string;
  unit: string | undefined;
  /** The words for its numbers, if they stand for states. */
  states: Map<number, string> | undefined;
  color: Color;
  thresholds: Thresholds | undefined;
  /** The newest value, and those that the header and the legend show. */
  last: number | null;
  headline: number | null;
  inLegend: number | null;
  worded(value: number | null): Quantity;
}

const DURATIONS = {
  millisecond: 1,
  second: 1000,
  minute: MINUTE,
  hour: HOUR,
  day: DAY,
  week: 7 * DAY,
  month: 30.4375 * DAY,
  year: 365.25 * DAY,
};

export function readTracks(context: CardContext, config: ApexConfig, span: ApexSpan): Track[] {
  const { theme, locale } = context;
  const isPresentOnly = (series: ApexSeries): boolean =>
    isRound(config) && (series.group_by.func ?? 'raw') === 'raw' && !series.statistics && !series.offset;
  const entities = config.series.map(({ entity }) => readEntity(context, entity));
  const sources = config.series.map((each, at) =>
    isPresentOnly(each) ? undefined : readSource(context, each, entities[at], span),
  );
  const lag = span.rolls ? lagOf(sources, context.now) : 0;
  return config.series.map((series, at) => {
    const [entity, source] = [entities[at], sources[at]];
    const state = series.attribute ? attributeAt(entity?.attributes, series.attribute) : entity?.state;
    const present = stateReader(series)(state);
    const data = isPresentOnly(series) ? NO_DATA : seriesData(source, series, span, lag);
    const last = isPresentOnly(series) ? valueReader(series)(state) : (data.readings.at(-1)?.value ?? null);
    // A series from another day goes on past this time of day, so its last value may not be the one to compare.
    const moment = context.now + (source?.start ?? span.start) - span.start;
    function chosen(which: unknown): number | null {
      if (which === 'raw') return present;
      if (isRound(config) || (which !== 'before_now' && which !== 'after_now')) return last;
      const passed = data.readings.filter(({ time }) => time <= moment).length;
      return data.readings[which === 'before_now' ? passed - 1 : passed]?.value ?? null;
    }
    const color =
      lineColor(theme, config.apex_config.colors?.[at]) ??
      lineColor(theme, series.color ?? config.color_list?.[at % config.color_list.length], namedColor) ??
      defaultColor(theme, at);
    const blend = series.type !== 'column';
    const states = entity && stateLabels(context, series, entity, [state, ...recordedOf(source, series)]);
    const unit = series.unit || (entity ? textAttribute(entity, 'unit_of_measurement') : storedUnit(source));
    const name = statisticName(context, series.entity, series.name || undefined);
    const namesOffset = series.offset_words && series.show.offset_in_name !== false;
    return {
      ...data,
      resource: source?.resource,
      isPartial: Boolean(source?.stored && 'missing' in source.stored),
      series,
      entity,
      color,
      unit,
      states,
      last,
      name: namesOffset ? `${name} (${series.offset_words})` : name,
      thresholds: thresholdsOf(theme, series.color_threshold, { blend, fallback: color, read: namedColor }),
      headline: chosen(series.show.in_header),
      inLegend: chosen(series.show.legend_value),
      worded(value) {
        const label = value === null ? '–' : states?.get(value);
        return label === undefined ? worded(locale, series, value ?? 0, unit) : quantity(locale, label);
      },
    };
  });
}

function recordedOf(source: Source | undefined, { attribute }: ApexSeries): unknown[] {
  const stored = source?.stored;
  if (!stored || 'starts' in stored) return [];
  return derived(stored, 'distinct', () => [
    ...new Set(attribute ? stored.attributes[attribute] : stored.states),
  ]);
}

const storedUnit = (source: Source | undefined): string | undefined =>
  source?.stored && 'starts' in source.stored ? source.stored.unit : undefined;

function worded(locale: Locale, series: ApexSeries, value: number, unit: string | undefined): Quantity {
  const length = value * (lookUp(DURATIONS, series.show.as_duration) ?? NaN);
  const [size, name] = length >= DAY ? [DAY, 'd'] : length >= HOUR ? [HOUR, 'h'] : [MINUTE, 'min'];
  const duration = length >= 0 ? splitDuration(locale, length / size, name) : undefined;
  if (duration) return quantity(locale, duration);
  const { float_precision: precision, show } = series;
  const digits =
    precision === undefined
      ? formatNumber(locale, value, { maximumFractionDigits: 1 })
      : numberText(locale, value, value === 0 ? 0 : precision);
  if (show.unit === 'before_value' && unit) return quantity(locale, `${unit} ${digits}`);
  return quantity(locale, digits, show.unit === false ? undefined : unit);
}
