import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, listField, numberField, optional, textField } from '@/cards/core/fields';
import { shownDay } from '@/cards/kit/series/calendar-range';
import { emptyText } from '@/cards/kit/series/empty-text';
import { graphCard, standardHeight, titleHeader } from '@/cards/kit/series/graph-card';
import { graphAxis, graphOptions } from '@/cards/kit/series/graph-options';
import { statisticName } from '@/cards/kit/series/statistic-name';
import { actionControl } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { TimeSpan } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import { seriesColor } from '@/scene/chart/paint';
import {
  FIXED_LENGTHS,
  PERIODS,
  STATISTIC_TYPES,
  statistics,
  type Statistics,
  type StatisticsQuery,
} from '@/snapshot/resources/statistics';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';
import { floorTo, lastHours, MINUTE } from '@/time';
import { CHART_TYPES, statisticSeries } from './statistic-series';

const schema = v.object({
  ...graphOptions.entries,
  days_to_show: numberField,
  period: optional(v.picklist(PERIODS)),
  chart_type: optional(v.picklist(CHART_TYPES)),
  stat_types: listField(v.picklist(STATISTIC_TYPES)),
  unit: textField,
  hide_legend: flagField,
  energy_date_selection: flagField,
});

export const statisticsGraphCard: CardKind = defineCard(schema, (config, context) => {
  const { home, theme, now } = context;
  const { days_to_show: days = 0, chart_type: chartType = 'line', period = 'hour', entities } = config;
  const types = config.stat_types?.length ? config.stat_types : STATISTIC_TYPES;
  const range = config.energy_date_selection
    ? shownDay(context)
    : lastHours(now, 24 * (days > 0 ? days : 30) + 1);
  const query: StatisticsQuery = { range, period, types };

  const metadata = entities.map(({ entity }) => home.read(statisticMetadata(entity)));
  const leading = metadata.find((each) => config.unit && each?.unit === config.unit) ?? metadata[0];
  const resources = entities.map(({ entity }, at) => {
    const { unit, unitClass } = leading ?? {};
    const needsConverting =
      unit && unitClass && metadata[at]?.unitClass === unitClass && metadata[at].unit !== unit;
    return statistics(entity, needsConverting ? { ...query, units: { [unitClass]: unit } } : query);
  });

  let colorsTaken = 0;
  const shown = entities.flatMap((entry, at) => {
    const name = statisticName(context, entry.entity, entry.name);
    const stored = resources[at] && home.read(resources[at]);
    if (!stored?.starts.length) return [];
    return { name, stored, color: namedColor(theme, entry.color) ?? seriesColor(theme, colorsTaken++) };
  });
  const units = new Set(shown.map(({ stored }) => stored.unit));
  const only = entities.length === 1 ? entities[0]?.entity : undefined;
  return graphCard(context, {
    grid: { columns: 12, min_columns: 6, min_rows: 3 },
    masonrySize: 5 + (config.title ? 2 : 0) + (config.hide_legend ? 0 : entities.length),
    header: titleHeader(context, config.title),
    gist: { name: config.title },
    body: actionControl(context, undefined, isEntityId(only) ? only : undefined, config.title),
    series: resources,
    panels: [
      {
        height: standardHeight,
        legend: config.hide_legend ? [] : shown,
        draw: (area) =>
          drawChart(
            area,
            {
              ...spanOf(
                query,
                shown.map(({ stored }) => stored),
                chartType.startsWith('bar'),
                now,
              ),
              series: shown.flatMap(({ stored, color }) => statisticSeries(stored, types, chartType, color)),
              axes: [graphAxis(config, units.size === 1 ? [...units][0] : undefined)],
              emptyText: emptyText(context, resources),
            },
            context,
          ),
      },
    ],
  });
});

/** Whole periods, so that no bar is cut. */
function spanOf(
  { range, period }: StatisticsQuery,
  all: Statistics[],
  hasBars: boolean,
  now: number,
): TimeSpan {
  const length = FIXED_LENGTHS[period];
  const ends = all.map(({ starts, minutes }) => (starts.at(-1) ?? 0) + (minutes.at(-1) ?? 0) * MINUTE);
  if (length)
    return { start: Math.ceil(range.start / length) * length, end: range.end ?? floorTo(now, length) };
  return {
    start: Math.min(range.start, ...all.map(({ starts }) => starts[0] ?? now)),
    end: Math.max(range.end ?? now, ...(hasBars ? ends : [])),
  };
}
