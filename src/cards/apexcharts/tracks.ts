import { splitDuration } from '@/entities/duration';
import { lookUp } from '@/entities/lookup';
import { quantity, type Quantity } from '@/entities/quantity';
import { textAttribute } from '@/home-assistant/entity';
import { formatNumber } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import type { Thresholds } from '@/scene/chart/chart';
import type { Color } from '@/scene/nodes';
import type { Resource } from '@/snapshot/resource';
import { attributeAt, recordedNumber } from '@/snapshot/resources/series/history-rows';
import { DAY, HOUR, MINUTE } from '@/snapshot/resources/series/range';
import type { CardContext } from '../card';
import { defaultColor, lineColor, thresholdsOf } from '../series/custom-colors';
import { statisticName } from '../series/statistic-name';
import { isRound, type ApexConfig, type ApexSeries } from './config';
import { lagOf, readSource, seriesData, type SeriesData } from './series-data';
import type { ApexSpan } from './span';

/** One series of the card, with its data. */
export interface Track extends SeriesData {
  resource: Resource<unknown> | undefined;
  series: ApexSeries;
  name: string;
  color: Color;
  thresholds: Thresholds | undefined;
  /** The value that the header shows. */
  headline: number | null;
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
  const sources = config.series.map((each) =>
    isPresentOnly(each) ? undefined : readSource(context, each, span),
  );
  const timing = { span, lag: span.rolls ? lagOf(sources, context.now) : 0, timeZone: locale.timeZone };
  return config.series.map((series, at) => {
    const entity = context.home.state(series.entity);
    const present = recordedNumber(
      series.attribute ? attributeAt(entity?.attributes, series.attribute) : entity?.state,
    );
    const data = isPresentOnly(series)
      ? { points: [], bars: [], last: present }
      : seriesData(sources[at], series, timing);
    const color =
      [config.apex_config.colors?.[at], series.color, config.color_list?.[at]]
        .map((each) => lineColor(theme, each))
        .find(Boolean) ?? defaultColor(theme, at);
    const stops = config.experimental.color_threshold ? series.color_threshold : undefined;
    const unit = series.unit || (entity && textAttribute(entity, 'unit_of_measurement'));
    const name = statisticName(context, series.entity, series.name);
    const namesOffset = series.offset_words && series.show.offset_in_name !== false;
    return {
      ...data,
      resource: sources[at]?.resource,
      series,
      color,
      name: namesOffset ? `${name} (${series.offset_words})` : name,
      thresholds: thresholdsOf(theme, stops, { blend: series.type !== 'column', fallback: color }),
      headline:
        series.show.in_header === 'raw'
          ? present
          : isRound(config)
            ? data.last
            : headlineOf(series, data, context.now),
      worded: (value) => worded(locale, series, value, unit),
    };
  });
}

/** A series from another day goes on past this time of day, so its last value is not the one to compare. */
function headlineOf(series: ApexSeries, { points, last }: SeriesData, now: number): number | null {
  const { in_header: wanted } = series.show;
  if (wanted !== 'before_now' && wanted !== 'after_now') return last;
  const moment = now + (series.time_delta ?? 0);
  const point =
    wanted === 'after_now'
      ? points.find(({ time }) => time > moment)
      : points.filter(({ time }) => time <= moment).at(-1);
  const value = point?.value ?? null;
  return value && series.invert ? -value : value;
}

function worded(
  locale: Locale,
  series: ApexSeries,
  value: number | null,
  unit: string | undefined,
): Quantity {
  if (value === null) return quantity(locale, '–');
  const length = value * (lookUp(DURATIONS, series.show.as_duration) ?? NaN);
  const [size, name] = length >= DAY ? [DAY, 'd'] : length >= HOUR ? [HOUR, 'h'] : [MINUTE, 'min'];
  const duration = length >= 0 ? splitDuration(locale, length / size, name) : undefined;
  if (duration) return quantity(locale, duration);
  const maximumFractionDigits = Math.min(10, Math.max(0, Math.trunc(series.float_precision ?? 1)));
  return quantity(locale, formatNumber(locale, value, { maximumFractionDigits }), unit);
}
